import axios from 'axios';
import { useEffect, useState } from 'react';
import { CONTROL_PATH } from './protocol';

/** The client of server/dev/control-api.ts. The simulated network does not affect it. */
export const controlApi = axios.create({ baseURL: CONTROL_PATH });

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: string;
}

/** Returns the messages that have arrived since the component mounted, newest first. */
export function useIncomingMail(): InboxMessage[] {
  const [messages, setMessages] = useState<InboxMessage[]>([]);
  useEffect(() => {
    const source = new EventSource(`${CONTROL_PATH}/inbox/events`);
    source.onmessage = event => setMessages(previous => [JSON.parse(event.data), ...previous]);
    return () => source.close();
  }, []);
  return messages;
}
