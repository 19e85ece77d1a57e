import { z } from 'zod';
import { normalizeTypedCode } from '../common/typed-code.js';
import { userSchema } from '../users/users.schemas.js';

export const SIGN_IN_CODE_LENGTH = 6;
/** RFC 5321's limit on a forward path. */
const EMAIL_MAX_LENGTH = 254;

export const emailSchema = z.string().trim().toLowerCase().max(EMAIL_MAX_LENGTH).pipe(z.email());

const providerSchema = z.enum(['apple', 'google']).meta({ id: 'IdentityProvider' });

export const providerListSchema = z.object({ providers: z.array(providerSchema) });

export const createEmailCodeSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'CreateEmailCodeRequest' });

export const createEmailSessionSchema = z
  .object({
    email: emailSchema,
    code: z.string().overwrite(normalizeTypedCode).length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/),
  })
  .meta({ id: 'CreateEmailSessionRequest' });

export const createSocialSessionSchema = z
  .object({
    provider: providerSchema,
    idToken: z.string().min(1),
    nonce: z.string().optional().meta({ description: 'The unhashed nonce. Apple requires it.' }),
    authorizationCode: z.string().optional(),
    displayName: z.string().optional().meta({ description: 'Used for a new account only.' }),
  })
  .meta({ id: 'CreateSocialSessionRequest' });

export const signInResultSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'SignInResult' });

export type Provider = z.infer<typeof providerSchema>;
export type SocialCredential = z.infer<typeof createSocialSessionSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;
