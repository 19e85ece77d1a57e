import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { Server } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { middleware as createOpenApiValidator } from 'express-openapi-validator';
import supertest from 'supertest';
import { afterAll, afterEach, beforeAll, expect, inject } from 'vitest';
import { type MailInbox, startMailInbox } from '../dev/mail-inbox.js';
import openApiDocument from '../openapi.json' with { type: 'json' };
import { createApp } from '../src/app.js';
import { createLogger } from '../src/common/logger.js';
import { parseConfig } from '../src/config.js';
import { createDependencies, type Dependencies } from '../src/dependencies.js';

type Environment = Record<string, string | undefined>;

export interface TestServer {
  dependencies: Dependencies;
  url: string;
  inbox: MailInbox;
  logEntries: Record<string, unknown>[];
  /** Returns a supertest agent that sends the Bearer token of `user`, if one is given. */
  request: (user?: { token: string }) => ReturnType<typeof supertest.agent>;
}

const contractViolations: string[] = [];

/** Shared by a worker's servers, because it compiles the schemas of openapi.json. */
const responseValidator = createOpenApiValidator({
  apiSpec: structuredClone(openApiDocument),
  validateRequests: false,
  validateSecurity: false,
  ignoreUndocumented: true,
  fileUploader: false,
  validateResponses: {
    onError: (error, _body, request) =>
      contractViolations.push(`${request.method} ${request.originalUrl}: ${error.message}`),
  },
});

/**
 * Runs the app on loopback for the current test file or `describe` block, and fails a test
 * whose responses violate the committed openapi.json. Test files share one database, so each test
 * creates its own users and fleets.
 */
export function useTestServer(
  getEnvironment: () => Environment | Promise<Environment> = () => ({}),
): TestServer {
  let httpServer: Server;
  let mediaDirectory: string;
  const server = {
    logEntries: [],
    request: user =>
      supertest.agent(server.url).set(user ? { Authorization: `Bearer ${user.token}` } : {}),
  } as Partial<TestServer> as TestServer;

  beforeAll(async () => {
    mediaDirectory = await mkdtemp(path.join(tmpdir(), 'quayside-media-'));
    server.inbox = await startMailInbox();
    const config = parseConfig({
      DATABASE_URL: inject('databaseUrl'),
      SMTP_URL: server.inbox.smtpUrl,
      SMTP_REQUIRE_TLS: 'false',
      MAIL_FROM: 'Quayside <sign-in@example.com>',
      MEDIA_DIRECTORY: mediaDirectory,
      TRUST_PROXY_HOPS: '1',
      ...(await getEnvironment()),
    });
    const logger = createLogger('info', {
      write: line => server.logEntries.push(JSON.parse(line)),
    });
    server.dependencies = await createDependencies(config, logger);
    httpServer = express()
      .use(responseValidator, createApp(server.dependencies))
      .listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    server.url = `http://127.0.0.1:${(httpServer.address() as { port: number }).port}`;
  });

  afterEach(() => {
    expect(contractViolations.splice(0)).toEqual([]);
  });

  afterAll(async () => {
    httpServer.closeAllConnections();
    httpServer.close();
    await server.dependencies.dataSource.destroy();
    await server.inbox.close();
    await rm(mediaDirectory, { recursive: true, force: true });
  });

  return server;
}
