import { z } from 'zod';

export const mailSettings = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  SMTP_REQUIRE_TLS: z.stringbool().default(true),
  MAIL_FROM: z.string(),
  SUPPORT_EMAIL: z.email().optional(),
});

export type MailSettings = z.infer<typeof mailSettings>;
