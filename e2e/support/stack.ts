import type { AddressInfo } from 'node:net';
import { mergeConfig, type Plugin, preview } from 'vite';
import { type BackendUrls, createGatewayConfig } from '../../dev/preview/gateway';
import { forkServerScript } from '../../dev/serverProcess';

export interface Stack extends BackendUrls {
  previewUrl: string;
  stop: () => Promise<void>;
}

/** Every test downloads the bundle afresh, and compressing it takes longer than sending it. */
const disableCompression: Plugin = {
  name: 'disable-compression',
  configurePreviewServer: ({ middlewares }) => {
    middlewares.use('/assets', (request, _response, next) => {
      delete request.headers['accept-encoding'];
      next();
    });
  },
};

/** Starts one worker's server, stand-ins and preview on free ports. Workers share the database. */
export async function startStack(): Promise<Stack> {
  const backend = forkServerScript<BackendUrls>('e2e-backend.ts', {
    DATABASE_URL: process.env.E2E_DATABASE_URL,
    MEDIA_DIRECTORY: process.env.E2E_MEDIA_DIRECTORY,
  });
  const urls = await backend.readyMessage;
  const previewServer = await preview(
    mergeConfig(createGatewayConfig(urls), {
      plugins: [disableCompression],
      configFile: false,
      logLevel: 'silent',
      build: { outDir: process.env.E2E_PREVIEW_DIRECTORY },
      preview: { port: 0 },
    }),
  );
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
