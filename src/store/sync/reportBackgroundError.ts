import { isRequestError } from '../../services/apiFailure';
import { StorageError } from '../persistence/createStorageWriter';

/** Logs `error`, unless it is a request or storage failure, which the app shows to the user. */
export function reportBackgroundError(error: unknown): void {
  if (!isRequestError(error) && !(error instanceof StorageError)) {
    console.error('Background work failed unexpectedly.', error);
  }
}
