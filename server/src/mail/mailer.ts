import { createTransport, type SendMailOptions, type Transporter } from 'nodemailer';
import { ApiError } from '../common/api-error.js';
import type { MailSettings } from './mail.config.js';

/** Nodemailer's own timeouts add up to more than ten minutes, and a user is waiting. */
const SEND_TIMEOUT_MS = 15_000;

export type Mailer = Transporter;

export function createMailer(settings: MailSettings): Mailer {
  return createTransport(
    { url: settings.SMTP_URL, requireTLS: settings.SMTP_REQUIRE_TLS },
    { from: settings.MAIL_FROM },
  );
}

export async function sendMail(mailer: Mailer, message: SendMailOptions): Promise<void> {
  try {
    await mailer.sendMail({ ...message, signal: AbortSignal.timeout(SEND_TIMEOUT_MS) });
  } catch (cause) {
    throw new ApiError('mail_failed', 'The SMTP server did not accept the message.', { cause });
  }
}
