import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { holdConversions } from '../../../test-utils/processing-queue.js';
import { MAX_RUNNING_COUNT, MAX_WAITING_COUNT, queueConversion } from './processing-queue.js';

it.each(['photo', 'video'])('runs two %s conversions at a time', async kind => {
  const conversions = holdConversions(kind, 5);

  await flushMicrotasks();

  expect(conversions.getStartedCount()).toBe(2);
});

it('converts a photo while the video queue is full', async () => {
  holdConversions('video', MAX_RUNNING_COUNT + MAX_WAITING_COUNT);

  expect(await queueConversion('photo', async () => 'converted')).toBe('converted');
});
