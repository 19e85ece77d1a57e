import { createTransport, type Transporter } from 'nodemailer';
import type { MailSettings } from './mail.config.js';

export type Mailer = Transporter;

export function createMailer(settings: MailSettings): Mailer {
  return createTransport(
    { url: settings.SMTP_URL, requireTLS: settings.SMTP_REQUIRE_TLS },
    { from: settings.MAIL_FROM },
  );
}
