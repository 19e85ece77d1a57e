import type { AddressInfo } from 'node:net';
import { preview } from 'vite';
import { type BackendUrls, createGatewayConfig } from '../../dev/preview/gateway';
import { forkServerScript } from '../../dev/serverProcess';

export interface Stack extends BackendUrls {
  previewUrl: string;
  stop: () => Promise<void>;
}

/** Starts one worker's server, stand-ins and preview on free ports. Workers share the database. */
export async function startStack(): Promise<Stack> {
  const backend = forkServerScript<BackendUrls>('e2e-backend.ts', {
    DATABASE_URL: process.env.E2E_DATABASE_URL,
    MEDIA_DIRECTORY: process.env.E2E_MEDIA_DIRECTORY,
  });
  const urls = await backend.readyMessage;
  const previewServer = await preview({
    ...createGatewayConfig(urls),
    configFile: false,
    logLevel: 'silent',
    build: { outDir: process.env.E2E_PREVIEW_DIRECTORY },
    preview: { port: 0 },
  });
  const { port } = previewServer.httpServer.address() as AddressInfo;
  return {
    ...urls,
    previewUrl: `http://127.0.0.1:${port}`,
    stop: async () => {
      await previewServer.close();
      backend.child.disconnect();
    },
  };
}
