import { limits } from '../../services/limits.generated';
import { getLengthError } from '../../utils/text';

const NAME_LIMITS = limits.CreateFleetRequest.name;

export const INVITE_CODE_LENGTH = 8;

export const FLEET_NAME_FIELD = {
  label: 'Fleet name',
  autoCapitalize: 'words',
  autoComplete: 'off',
  lengthLimit: NAME_LIMITS.maxLength,
} as const;

export function validateFleetName(name: string): string | undefined {
  return name.length < NAME_LIMITS.minLength
    ? `Enter a name of at least ${NAME_LIMITS.minLength} characters.`
    : getLengthError(name, NAME_LIMITS.maxLength);
}

const INVITATION_CODE_PATTERN = /invite code: (\w+)/i;

export function createInvitation(fleetName: string, inviteCode: string): string {
  return `Join ${fleetName} on Quayside. Choose "Join fleet" and enter the invite code: ${inviteCode}`;
}

/** Accepts a whole pasted invitation. The server ignores case, spaces and dashes. */
export function extractInviteCode(text: string): string {
  return INVITATION_CODE_PATTERN.exec(text)?.[1] ?? text;
}

export function validateInviteCode(text: string): string | undefined {
  return text ? undefined : `Enter the ${INVITE_CODE_LENGTH}-character code.`;
}
