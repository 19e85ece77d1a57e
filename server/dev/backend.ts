import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import { createApp } from '../src/app.js';
import { parseConfig } from '../src/config.js';
import { createDependencies, type Dependencies } from '../src/dependencies.js';
import { startAiStandIn } from './ai-stand-in/ai-stand-in.js';
import { createControlApi } from './control-api.js';
import { startIdentityStandIn } from './identity-stand-in.js';
import { startMailInbox } from './mail-inbox.js';

const LOOPBACK_ADDRESS = '127.0.0.1';

interface Backend {
  dependencies: Dependencies;
  urls: { apiUrl: string; controlUrl: string };
}

async function startListening(app: Express, port: number, host: string): Promise<string> {
  const server = app.listen(port, host);
  await once(server, 'listening');
  return `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`;
}

/**
 * Starts the production app against the mail, identity and AI stand-ins, and their control API.
 * With `AI_API_KEY` in `settings`, the real AI service replaces its stand-in.
 */
export async function startBackend(settings: Record<string, string | undefined>): Promise<Backend> {
  const [inbox, identity, ai] = await Promise.all([
    startMailInbox(),
    startIdentityStandIn(),
    settings.AI_API_KEY ? null : startAiStandIn(),
  ]);
  const config = parseConfig({
    ...settings,
    ...identity.environment,
    ...ai?.environment,
    SMTP_URL: inbox.smtpUrl,
    SMTP_REQUIRE_TLS: 'false',
    MAIL_FROM: 'Quayside <sign-in@example.com>',
  });
  const dependencies = await createDependencies(config);
  const controlApi = createControlApi({ dependencies, inbox, identity, ai });
  const urls = {
    apiUrl: await startListening(createApp(dependencies), config.PORT, config.HOST),
    controlUrl: await startListening(
      controlApi,
      Number(settings.CONTROL_PORT ?? 0),
      LOOPBACK_ADDRESS,
    ),
  };
  return { dependencies, urls };
}
