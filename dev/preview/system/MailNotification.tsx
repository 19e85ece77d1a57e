import { type ReactElement, useState } from 'react';
import { useInbox } from '../controlApi';
import { useDeviceState } from '../deviceState';
import './system.css';

const DISPLAY_DURATION_MS = 12_000;

/** Each poll of the inbox renders this again, which is what makes it expire. */
function NewestMessage(): ReactElement | null {
  const [message] = useInbox();
  const [dismissedUntil, setDismissedUntil] = useState(Date.now);
  const visibleSince = Math.max(dismissedUntil, Date.now() - DISPLAY_DURATION_MS);

  if (!message || Date.parse(message.receivedAt) < visibleSince) {
    return null;
  }
  return (
    <button
      className="system-surface system-row system-notification"
      onClick={() => setDismissedUntil(Date.now())}
    >
      <span>Mail · {message.to}</span>
      <strong>{message.subject}</strong>
    </button>
  );
}

/** Shows arriving mail as a phone would, so that a sign-in code is readable without the panel. */
export function MailNotification(): ReactElement | null {
  return useDeviceState().hasMailNotifications ? <NewestMessage /> : null;
}
