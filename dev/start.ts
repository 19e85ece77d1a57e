import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer as createTcpServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import getPort from 'get-port';
import { createServer as createViteServer, type ViteDevServer } from 'vite';
import { createGatewayConfig } from './preview/gateway';
import {
  forkServerScript,
  PROJECT_DIRECTORY,
  SERVER_DIRECTORY,
  VITE_CONFIG_PATH,
} from './serverProcess';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Each key is also the environment variable that overrides the port. */
const PORTS = {
  API_PORT: process.env.API_PORT || '4100',
  PREVIEW_PORT: process.env.PREVIEW_PORT || '8120',
  RCT_METRO_PORT: process.env.RCT_METRO_PORT || '8081',
};

function assertServerPackages(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules/tsx'))) {
    throw new Error('The server’s packages are missing: run `npm ci --prefix server`.');
  }
}

async function assertFreePort(variableName: string, port: string, host: string): Promise<void> {
  const probe = createTcpServer().listen(Number(port), host);
  await once(probe, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Port ${port} is not available (${error.code}): stop the program that uses it, or set ${variableName} to another port.`,
    );
  });
  await once(probe.close(), 'close');
}

/** Ends `child` with this process, and this process with `child`, which has printed its reason. */
function superviseChild(child: ChildProcess): void {
  process.once('exit', () => child.kill());
  child.once('exit', code => process.exit(code ?? 0));
}

async function startServer(host: string, controlPort: number): Promise<void> {
  const { child, readyMessage } = forkServerScript('main.ts', {
    API_HOST: host,
    API_PORT: PORTS.API_PORT,
    CONTROL_PORT: String(controlPort),
  });
  superviseChild(child);
  await readyMessage;
}

function startMetro(host: string): void {
  const cliPath = path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js');
  const options = ['--host', host, '--port', PORTS.RCT_METRO_PORT, '--no-interactive'];
  // Metro's banner would scroll the addresses out of sight. Its errors still appear.
  superviseChild(
    spawn(process.execPath, [cliPath, 'start', ...options], {
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
  );
}

/** Also starts bundling the dependencies, so that it overlaps with preparing the database. */
async function createPreview(controlPort: number): Promise<ViteDevServer> {
  const gatewayConfig = createGatewayConfig({
    apiUrl: `http://${LOOPBACK_ADDRESS}:${PORTS.API_PORT}`,
    controlUrl: `http://${LOOPBACK_ADDRESS}:${controlPort}`,
  });
  const viteServer = await createViteServer({
    ...gatewayConfig,
    configFile: VITE_CONFIG_PATH,
    logLevel: 'warn',
    clearScreen: false,
  });
  await viteServer.environments.client.depsOptimizer?.init();
  return viteServer;
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find(entry => entry?.family === 'IPv4' && !entry.internal)?.address ??
    LOOPBACK_ADDRESS
  );
}

function printInstructions(phoneHost: string): void {
  console.log(`
Quayside is running.

  Preview  http://${LOOPBACK_ADDRESS}:${PORTS.PREVIEW_PORT}
  API      http://${phoneHost}:${PORTS.API_PORT}
  Metro    http://${phoneHost}:${PORTS.RCT_METRO_PORT}

Open the preview, tap "Continue with Apple" and choose Alex Test.
Or ask for a code for alex@example.com: it arrives in the preview.
Press Ctrl-C to stop.
`);
}

async function startDevelopment(): Promise<void> {
  const { lan: isOnLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const host = isOnLan ? '0.0.0.0' : LOOPBACK_ADDRESS;
  assertServerPackages();
  for (const [variableName, port] of Object.entries(PORTS)) {
    await assertFreePort(variableName, port, host);
  }
  const controlPort = await getPort({ host: LOOPBACK_ADDRESS });
  const [preview] = await Promise.all([createPreview(controlPort), startServer(host, controlPort)]);
  await preview.listen(Number(PORTS.PREVIEW_PORT));
  await preview.environments.client.waitForRequestsIdle();
  startMetro(host);
  printInstructions(isOnLan ? getLanAddress() : LOOPBACK_ADDRESS);
}

// Without a handler, a signal would end this process before its exit listeners run.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.once(signal, () => process.exit());
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
