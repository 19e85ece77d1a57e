import { type ReactElement, useEffect, useState } from 'react';
import { type InboxMessage, useIncomingMail } from '../controlApi';
import { useDeviceState } from '../deviceState';
import './system.css';

const DISPLAY_DURATION_MS = 15_000;

/** Shows arriving mail as a phone would, so that a sign-in code is readable without the panel. */
export function MailNotification(): ReactElement | null {
  const { hasMailNotifications } = useDeviceState();
  const [message] = useIncomingMail();
  const [dismissedMessage, setDismissedMessage] = useState<InboxMessage>();

  useEffect(() => {
    const timer = setTimeout(() => setDismissedMessage(message), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!hasMailNotifications || !message || message === dismissedMessage) {
    return null;
  }
  return (
    <button
      className="system-surface system-row system-notification"
      onClick={() => setDismissedMessage(message)}
    >
      <span>Mail · {message.to}</span>
      <strong>{message.subject}</strong>
    </button>
  );
}
