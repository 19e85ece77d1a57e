import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

interface TcpProxy {
  /** The target's URL with the proxy's host and port. */
  url: string;
  /** Drops every connection and refuses new ones. */
  stop: () => Promise<void>;
  /** Listens on the same port again, unless it already does. */
  resume: () => Promise<void>;
}

/** Starts a loopback proxy to `targetUrl`, so that a test can cut off a shared service. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number): Promise<TcpProxy> {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || defaultPort) };
  const sockets = new Set<Socket>();
  const proxy = createServer(socket => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address() as AddressInfo;
  url.host = `127.0.0.1:${port}`;

  return {
    url: url.href,
    stop: async () => {
      const closed = once(proxy.close(), 'close');
      sockets.forEach(socket => socket.destroy());
      await closed;
    },
    resume: async () => {
      if (!proxy.listening) {
        await once(proxy.listen(port, '127.0.0.1'), 'listening');
      }
    },
  };
}
