import { ApiError } from '../../common/api-error.js';
import { throwRefusal } from './refusal.js';
import type { SubprocessResult } from './subprocess.js';
import { assertCompleteMediaData } from './truncation.js';

const [format, sourcePath = '', outputDirectory = ''] = process.argv.slice(2);
// Loading only the library in use shortens the start of every subprocess.
const processFile =
  format === 'video'
    ? (await import('./video.js')).processVideo
    : (await import('./heic.js')).processHeic;

function getRefusalBody(error: unknown): SubprocessResult {
  if (error instanceof ApiError) {
    return error.body;
  }
  throw error;
}

const result = await assertCompleteMediaData(sourcePath)
  .then(() => processFile(sourcePath, outputDirectory))
  .catch(throwRefusal)
  .catch(getRefusalBody);
process.send?.(result);
