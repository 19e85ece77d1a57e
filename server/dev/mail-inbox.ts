import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: string;
}

export interface MailInbox {
  smtpUrl: string;
  /** Newest first. */
  messages: InboxMessage[];
  close: () => Promise<void>;
}

/** Starts an SMTP server on a free loopback port that stores messages in memory. */
export async function startMailInbox(): Promise<MailInbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, done) => {
      simpleParser(stream).then(mail => {
        messages.unshift({
          to: session.envelope.rcptTo.map(recipient => recipient.address).join(', '),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || '',
          receivedAt: new Date().toISOString(),
        });
        done();
      }, done);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
