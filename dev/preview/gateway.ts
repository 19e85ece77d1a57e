import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Connect, InlineConfig } from 'vite';
import { API_PATH, CONTROL_PATH, NETWORK_COOKIE, type NetworkState } from './protocol';

const SLOW_LATENCY_MS = 1500;
const SLOW_BYTES_PER_MS = 64;
/** Above the app's 20 s timeout. A browser has only six connections for each origin. */
const UNRESPONSIVE_HOLD_MS = 25_000;

export interface BackendUrls {
  apiUrl: string;
  controlUrl: string;
}

function hasNetworkState(request: IncomingMessage, state: NetworkState): boolean {
  return request.headers.cookie?.split('; ').includes(`${NETWORK_COOKIE}=${state}`) ?? false;
}

function runUnlessClosed(response: ServerResponse, delayMs: number, action: () => void): void {
  const timer = setTimeout(action, delayMs);
  response.once('close', () => clearTimeout(timer));
}

/** The state arrives in a cookie, so each browser profile has a network of its own. */
const simulateNetwork: Connect.NextHandleFunction = (request, response, next) => {
  if (hasNetworkState(request, 'airplane') || hasNetworkState(request, 'unreachable')) {
    response.destroy();
  } else if (hasNetworkState(request, 'unresponsive')) {
    runUnlessClosed(response, UNRESPONSIVE_HOLD_MS, () => response.destroy());
  } else if (hasNetworkState(request, 'slow')) {
    const byteCount = Number(request.headers['content-length'] ?? 0);
    runUnlessClosed(response, SLOW_LATENCY_MS + byteCount / SLOW_BYTES_PER_MS, next);
  } else {
    next();
  }
};

/** Returns the Vite settings that serve the API and the control API under the preview's origin. */
export function createGatewayConfig({ apiUrl, controlUrl }: BackendUrls): InlineConfig {
  const addNetwork = ({ middlewares }: { middlewares: Connect.Server }): void => {
    middlewares.use(`${API_PATH}/`, simulateNetwork);
  };
  return {
    plugins: [{ name: 'network', configureServer: addNetwork, configurePreviewServer: addNetwork }],
    server: {
      host: '127.0.0.1',
      strictPort: true,
      cors: false,
      proxy: {
        [`${API_PATH}/`]: { target: apiUrl, rewrite: path => path.slice(API_PATH.length) },
        [`${CONTROL_PATH}/`]: {
          target: controlUrl,
          rewrite: path => path.slice(CONTROL_PATH.length),
        },
      },
    },
  };
}
