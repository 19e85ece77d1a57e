import { limits } from '../services/limits.generated';
import { getLengthError } from '../utils/text';

const { maxLength } = limits.UpdateUserRequest.displayName;

export const DISPLAY_NAME_FIELD = {
  label: 'Your name',
  autoCapitalize: 'words',
  autoComplete: 'name',
  autoCorrect: false,
  lengthLimit: maxLength,
} as const;

export function validateDisplayName(displayName: string): string | undefined {
  return displayName ? getLengthError(displayName, maxLength) : 'Enter your name.';
}
