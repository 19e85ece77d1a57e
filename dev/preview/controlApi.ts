import axios from 'axios';
import { useEffect, useState } from 'react';
import { CONTROL_PATH } from './protocol';

const INBOX_POLL_INTERVAL_MS = 1000;

/** The client of server/dev/control-api.ts. The simulated network does not affect it. */
export const controlApi = axios.create({ baseURL: CONTROL_PATH });

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: string;
}

/** Returns the inbox, newest first. */
export function useInbox(): InboxMessage[] {
  const [messages, setMessages] = useState<InboxMessage[]>([]);
  useEffect(() => {
    const readInbox = (): Promise<void> =>
      controlApi.get<InboxMessage[]>('/inbox').then(
        ({ data }) => setMessages(data),
        // The inbox lives in the server's memory, so a stopped server has none.
        () => setMessages([]),
      );
    void readInbox();
    const timer = setInterval(readInbox, INBOX_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return messages;
}
