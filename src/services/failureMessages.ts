import { type ApiFailure, toApiFailure } from './apiFailure';

export const STORAGE_FAILURE_MESSAGE = "Couldn't save on this phone. Free up some space.";
const GENERAL_MESSAGE = 'Something went wrong on our side. Try again in a moment.';

const MESSAGES: Record<ApiFailure['code'], string> = {
  unreachable: "Can't reach Quayside. Check your connection and try again.",
  unexpected: GENERAL_MESSAGE,
  internal_error: GENERAL_MESSAGE,
  service_unavailable: 'Quayside is unavailable just now. Try again in a moment.',
  validation_failed: "Some of the details weren't accepted. Check them and try again.",
  code_incorrect: "That code isn't right. Check the email and try again.",
  code_expired: 'That code has expired. Send yourself a new one.',
  code_attempts_exhausted: 'Too many wrong codes. Send yourself a new one.',
  identity_token_invalid: "That sign-in couldn't be verified. Try again, or use your email.",
  provider_not_configured: "That sign-in isn't available. Use your email instead.",
  mail_failed: "The email couldn't be sent. Try again in a moment.",
  unauthenticated: 'You have been signed out. Sign in again to carry on.',
  not_author: 'Refused: only the chef who logged this can change it.',
  not_owner: "Refused: only the fleet's owner can do that.",
  not_found: 'It is no longer there.',
  fleet_not_found: 'You are no longer in this fleet.',
  invite_code_not_found: 'No fleet with that code',
  already_in_fleet: 'You are already in a fleet. Leave it before joining another.',
  owner_must_transfer: 'Hand the fleet to another chef, or delete it, first.',
  id_conflict: 'It clashes with something that is already saved.',
  already_confirmed_today: 'Already confirmed today',
  find_deleted: 'This find has been deleted.',
  upload_incomplete: "The file didn't arrive whole.",
  payload_too_large: 'That is too large to send.',
  file_too_large: 'The file is too large. Photos can be 25 MB and videos 150 MB.',
  file_type_unsupported: "That kind of file can't be used. Choose a photo or a video.",
  file_unreadable: 'The photo or video is damaged. Remove it and add it again.',
  video_too_long: 'The video is longer than 30 seconds.',
  too_many_media_items: 'A find can have up to 6 photos and videos.',
  photo_unreadable: "Couldn't read this photo",
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  daily_limit_reached: "You have reached today's limit.",
  ai_not_configured: "This feature isn't set up on your Quayside server.",
  ai_failed: "The suggestions didn't come through.",
};

/** Returns the sentence that explains `error` to the user. */
export function getFailureMessage(error: unknown): string {
  // A newer server can send a code that this build does not know.
  return MESSAGES[toApiFailure(error).code] ?? GENERAL_MESSAGE;
}
