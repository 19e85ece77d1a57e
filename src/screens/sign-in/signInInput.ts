import { limits } from '../../services/limits.generated';

export const CODE_LENGTH = limits.CreateEmailSessionRequest.code.maxLength;
export const INVALID_EMAIL_MESSAGE = "That doesn't look like an email address.";

/** Catches slips only. The server has the full rule. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const WHOLE_CODE_PATTERN = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

export function validateEmail(email: string): string | undefined {
  if (!email) {
    return 'Enter your email address.';
  }
  return EMAIL_PATTERN.test(email) ? undefined : INVALID_EMAIL_MESSAGE;
}

/** Returns the digits of a code that is typed, or pasted with spaces or with words around it. */
export function extractCode(text: string): string {
  // A paste or an autofill lands after the digits that are already typed.
  return WHOLE_CODE_PATTERN.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(-CODE_LENGTH);
}
