import { randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import type { DataSource, EntityManager } from 'typeorm';
import { ApiError } from '../common/api-error.js';
import type { Dependencies } from '../dependencies.js';
import { sendMail } from '../mail/mailer.js';
import { renderSignInCodeMail } from '../mail/sign-in-code.template.js';
import { SIGN_IN_CODE_LENGTH, type SignInResult } from './auth.schemas.js';
import { EmailCode } from './email-code.entity.js';
import { findOrCreateUser, startSession } from './sign-in.service.js';

const CODE_LIFETIME_MINUTES = 10;
const MILLISECONDS_PER_MINUTE = 60_000;
const MAX_ATTEMPT_COUNT = 5;
const HASH_BYTE_COUNT = 32;

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** A million candidates are searched in a second under a fast hash, hence scrypt. */
async function hashCode(email: string, code: string): Promise<string> {
  return (await deriveKey(code, email, HASH_BYTE_COUNT)).toString('base64url');
}

export async function sendSignInCode(dependencies: Dependencies, email: string): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await dependencies.dataSource.manager.upsert(
    EmailCode,
    {
      email,
      codeHash: await hashCode(email, code),
      attemptCount: 0,
      expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * MILLISECONDS_PER_MINUTE),
    },
    ['email'],
  );
  await sendMail(dependencies.mailer, {
    to: email,
    ...renderSignInCodeMail({ code, lifetimeMinutes: CODE_LIFETIME_MINUTES }),
  });
}

/** Returns a rejection instead of throwing it, because a wrong attempt must be committed. */
async function redeemCode(
  manager: EntityManager,
  email: string,
  codeHash: string,
): Promise<ApiError | null> {
  const storedCode = await manager.findOne(EmailCode, {
    where: { email },
    lock: { mode: 'pessimistic_write' },
  });
  if (!storedCode || storedCode.expiresAt <= new Date()) {
    return new ApiError('code_expired', 'The code has expired or was already used.');
  }
  if (storedCode.attemptCount >= MAX_ATTEMPT_COUNT) {
    return new ApiError(
      'code_attempts_exhausted',
      `The code had ${MAX_ATTEMPT_COUNT} wrong attempts.`,
    );
  }
  if (storedCode.codeHash !== codeHash) {
    await manager.increment(EmailCode, { email }, 'attemptCount', 1);
    return new ApiError('code_incorrect', 'The code is incorrect.');
  }
  await manager.delete(EmailCode, { email });
  return null;
}

export async function signInWithCode(
  dataSource: DataSource,
  email: string,
  code: string,
): Promise<SignInResult> {
  const codeHash = await hashCode(email, code);
  const outcome = await dataSource.transaction(async manager => {
    const rejection = await redeemCode(manager, email, codeHash);
    if (rejection) {
      return rejection;
    }
    const userId = await findOrCreateUser(manager, { authSubject: `email:${email}`, email });
    return startSession(manager, userId);
  });
  if (outcome instanceof ApiError) {
    throw outcome;
  }
  return outcome;
}
