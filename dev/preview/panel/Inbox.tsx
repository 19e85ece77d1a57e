import type { ReactElement } from 'react';
import { useInbox } from '../controlApi';

export function Inbox(): ReactElement {
  const messages = useInbox();

  if (messages.length === 0) {
    return <p>Sign-in codes and reports arrive here, for any address.</p>;
  }
  return (
    <>
      {messages.map(({ to, subject, html, text, receivedAt }) => (
        <details key={receivedAt + to}>
          <summary>
            <strong>{subject}</strong>
            <p>
              {to} · {new Date(receivedAt).toLocaleTimeString('en-GB')}
            </p>
          </summary>
          {html ? <iframe title={subject} sandbox="" srcDoc={html} /> : <pre>{text}</pre>}
        </details>
      ))}
    </>
  );
}
