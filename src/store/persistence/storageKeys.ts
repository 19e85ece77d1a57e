/** Raising the version requires a tested migration: drafts and the outbox cannot be rebuilt. */
const FORMAT_VERSION = 'v1';

export const ACCOUNT_KEY = `${FORMAT_VERSION}/account`;
export const THEME_KEY = `${FORMAT_VERSION}/theme`;

export function getUserKeyPrefix(userId: string): string {
  return `${FORMAT_VERSION}/users/${userId}/`;
}

/** File paths are relative to the documents directory. */
export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

export function getMediaDirectory(userId: string): string {
  return `${getUserDirectory(userId)}/media`;
}

export function getMediaPath(userId: string, fileName: string): string {
  return `${getMediaDirectory(userId)}/${fileName}`;
}

export function getThumbnailDirectory(userId: string): string {
  return `${getUserDirectory(userId)}/thumbnails`;
}

export function getThumbnailPath(userId: string, mediaId: string): string {
  return `${getThumbnailDirectory(userId)}/${mediaId}.jpg`;
}
