import { createPrivateKey, type KeyObject } from 'node:crypto';
import { z } from 'zod';

/** Each group is set as a whole or not at all. */
const SETTING_GROUPS = [
  ['APPLE_BUNDLE_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
  ['APPLE_SERVICES_ID', 'APPLE_REDIRECT_URI'],
] as const;

/** Accepts `\n` for a line break, because Docker's env files cannot hold multi-line values. */
function parsePrivateKey(pem: string, context: z.RefinementCtx): KeyObject {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('Expected the PEM contents of a .p8 key file');
    return z.NEVER;
  }
}

export const identitySettings = z
  .object({
    APPLE_BUNDLE_ID: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: z.string().transform(parsePrivateKey).optional(),
    APPLE_SERVICES_ID: z.string().optional(),
    APPLE_REDIRECT_URI: z.url().optional(),
    APPLE_BASE_URL: z.url().default('https://appleid.apple.com'),
    GOOGLE_CLIENT_IDS: z
      .string()
      .transform(list => list.split(/[\s,]+/).filter(Boolean))
      .optional(),
    GOOGLE_KEYS_URL: z.url().default('https://www.googleapis.com/oauth2/v3/certs'),
  })
  .superRefine((settings, context) => {
    for (const group of SETTING_GROUPS) {
      const setName = group.find(name => settings[name]);
      const missingNames = setName ? group.filter(name => !settings[name]) : [];
      for (const name of missingNames) {
        context.addIssue({ code: 'custom', path: [name], message: `Required with ${setName}` });
      }
    }
  });

export type IdentitySettings = z.infer<typeof identitySettings>;
