import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import express, { type Response } from 'express';
import { z } from 'zod';
import type { AiSettings } from '../../src/ai/ai.config.js';
import { findAnalysisFixture } from './analysis-fixtures.js';
import { type AiStandInMode, createCompletion, ERROR_BY_MODE } from './modes.js';
import { findSubstituteFixture } from './substitute-fixtures.js';

export { AI_STAND_IN_MODES, type AiStandInMode } from './modes.js';

const MODEL_NAME = 'development-stand-in';
const SLOW_DELAY_MS = 4000;

const messageRequestSchema = z.looseObject({
  model: z.string(),
  system: z.string(),
  messages: z.tuple([
    z.object({
      role: z.literal('user'),
      content: z.array(
        z.object({
          text: z.string().optional(),
          source: z.object({ media_type: z.string(), data: z.base64() }).optional(),
        }),
      ),
    }),
  ]),
});

type MessageRequest = z.infer<typeof messageRequestSchema>;

interface RecordedRequest {
  headers: IncomingHttpHeaders;
  body: MessageRequest;
  /** Whether the caller disconnected before the reply. */
  isAborted: boolean;
}

export interface AiStandIn {
  environment: Required<AiSettings>;
  setMode: (mode: AiStandInMode) => void;
  /** Oldest first. Each retry is a request of its own. */
  requests: RecordedRequest[];
  close: () => Promise<void>;
}

async function findFixture({ messages: [{ content }] }: MessageRequest): Promise<object> {
  const [firstBlock] = content;
  return firstBlock?.source
    ? findAnalysisFixture(Buffer.from(firstBlock.source.data, 'base64'))
    : findSubstituteFixture(JSON.parse(firstBlock?.text ?? ''));
}

async function sendReply(
  response: Response,
  mode: AiStandInMode,
  body: MessageRequest,
): Promise<void> {
  const error = ERROR_BY_MODE[mode];
  if (error) {
    response
      .status(error.status)
      .set(error.retryAfterSeconds ? { 'Retry-After': String(error.retryAfterSeconds) } : {})
      .json({ type: 'error', error: { type: error.type, message: `Stand-in mode: ${mode}` } });
    return;
  }
  if (mode === 'slow') {
    await delay(SLOW_DELAY_MS);
  }
  const { text, stopReason } = createCompletion(mode, await findFixture(body));
  response.json({
    id: `msg_${randomUUID()}`,
    type: 'message',
    role: 'assistant',
    model: MODEL_NAME,
    content: [
      { type: 'thinking', thinking: '', signature: '' },
      { type: 'text', text },
    ],
    stop_reason: stopReason,
    stop_sequence: null,
    usage: { input_tokens: 0, output_tokens: 0 },
  });
}

/** Starts a Messages API on a free loopback port that answers from fixtures. */
export async function startAiStandIn(): Promise<AiStandIn> {
  const apiKey = `stand-in-${randomUUID()}`;
  const requests: RecordedRequest[] = [];
  let currentMode: AiStandInMode = 'normal';

  const app = express().use(express.json({ limit: '32mb' }));
  app.post('/v1/messages', async (request, response) => {
    const body = messageRequestSchema.parse(request.body);
    const recordedRequest = { headers: request.headers, body, isAborted: false };
    requests.push(recordedRequest);
    response.once('close', () => {
      recordedRequest.isAborted = !response.writableEnded;
    });
    const mode = request.headers.authorization === `Bearer ${apiKey}` ? currentMode : 'bad_key';
    if (mode !== 'timeout') {
      await sendReply(response, mode, body);
    }
  });
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    environment: {
      AI_API_KEY: apiKey,
      AI_BASE_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      AI_MODEL: MODEL_NAME,
    },
    setMode: mode => {
      currentMode = mode;
    },
    requests,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
