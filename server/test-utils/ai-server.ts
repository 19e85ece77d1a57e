import { readFile } from 'node:fs/promises';
import { afterAll, beforeEach } from 'vitest';
import { type AiStandIn, startAiStandIn } from '../dev/ai-stand-in/ai-stand-in.js';
import { createAiClient } from '../src/ai/ai-client.js';
import { DailyUsage } from '../src/ai/daily-usage.entity.js';
import { formatUtcDate } from '../src/common/utc-date.js';
import { type TestServer, useTestServer } from './test-server.js';

/** Runs the app against its own stand-in, which each test starts in normal mode with no requests. */
export async function useAiServer(): Promise<{ server: TestServer; standIn: AiStandIn }> {
  const standIn = await startAiStandIn();
  const server = useTestServer(() => standIn.environment);
  beforeEach(() => {
    standIn.setMode('normal');
    standIn.requests.length = 0;
    server.logEntries.length = 0;
    server.dependencies.aiClient = createAiClient(standIn.environment);
  });
  afterAll(() => standIn.close());
  return { server, standIn };
}

export function readSampleImage(fileName: string) {
  return readFile(new URL(`../dev/sample-images/${fileName}`, import.meta.url));
}

export function insertUsage(server: TestServer, usage: Omit<DailyUsage, 'usageDate'>, daysAgo = 0) {
  const date = new Date();
  date.setUTCDate(date.getUTCDate() - daysAgo);
  const usageDate = formatUtcDate(date);
  return server.dependencies.dataSource.manager.insert(DailyUsage, { ...usage, usageDate });
}
