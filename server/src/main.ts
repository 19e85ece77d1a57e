import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import closeWithGrace from 'close-with-grace';
import { createApp } from './app.js';
import { exitWithError } from './common/startup-failure.js';
import { parseConfig } from './config.js';
import { createDependencies } from './dependencies.js';
import { startPurgeSchedule } from './maintenance/purge-schedule.js';

/** Above the 60 s idle timeout of common proxies, which would otherwise reuse a closed socket. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Above the 20 s that an AI request may take. */
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CONNECTION_POLL_MS = 100;

/** Stops accepting connections and resolves when the requests in progress have finished. */
async function drainServer(server: Server): Promise<void> {
  server.close();
  // close() ends only the connections that are idle at that moment.
  const timer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
  await once(server, 'close');
  clearInterval(timer);
}

async function startServer(): Promise<void> {
  const dependencies = await createDependencies(parseConfig(process.env));
  const { config, dataSource, logger } = dependencies;
  const hasPendingMigrations = await dataSource.showMigrations();
  if (hasPendingMigrations) {
    throw new Error('The database has pending migrations. Run `npm run db:migrate` first.');
  }

  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(dependencies));
  await once(server.listen(config.PORT, config.HOST), 'listening');
  const purgeSchedule = startPurgeSchedule(dependencies);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
    logger[err ? 'error' : 'info']({ signal, err }, 'Shutting down');
    purgeSchedule.stop();
    await drainServer(server);
    await dataSource.destroy();
  });
  logger.info({ address: server.address() }, 'Listening');
}

await startServer().catch(exitWithError);
