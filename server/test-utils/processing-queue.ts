import { onTestFinished } from 'vitest';
import { queueConversion } from '../src/media/processing/processing-queue.js';

/** Queues `conversionCount` conversions that run until `release` is called or the test ends. */
export function holdConversions(kind, conversionCount) {
  let finishConversions;
  const finished = new Promise(resolve => (finishConversions = resolve));
  let startedCount = 0;
  const conversions = Array.from({ length: conversionCount }, () =>
    queueConversion(kind, () => {
      startedCount += 1;
      return finished;
    }),
  );
  const release = async () => {
    finishConversions();
    await Promise.all(conversions);
  };
  onTestFinished(release);
  return { release, getStartedCount: () => startedCount };
}
