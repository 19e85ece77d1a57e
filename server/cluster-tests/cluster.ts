import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import getPort from 'get-port';
import supertest from 'supertest';
import { afterAll, beforeAll, inject } from 'vitest';
import { startMailInbox } from '../dev/mail-inbox.js';
import { parseConfig } from '../src/config.js';
import { createDependencies } from '../src/dependencies.js';
import { startNodeServer } from '../test-utils/server-process.js';
import { startTcpProxy } from '../test-utils/tcp-proxy.js';

/** Returns the members of a `TestServer` that the request helpers use. */
function createClient(url) {
  const request = user =>
    supertest.agent(url).set(user ? { Authorization: `Bearer ${user.token}` } : {});
  return { url, request };
}

async function startInstance(environment) {
  const port = await getPort({ host: '127.0.0.1' });
  let child = await startNodeServer('src/main.ts', port, environment);
  return {
    ...createClient(child.url),
    port,
    kill: () => child.kill(),
    killAndRestart: async () => {
      await child.kill();
      child = await startNodeServer('src/main.ts', port, environment);
    },
  };
}

/** Sends each connection to the next port. supertest opens one connection per request. */
async function startRoundRobinProxy(ports) {
  let connectionCount = 0;
  const proxy = createServer({ allowHalfOpen: true }, socket => {
    const upstream = connect(ports[connectionCount++ % ports.length], '127.0.0.1');
    pipeline(socket, upstream, socket, () => socket.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return proxy;
}

/**
 * Runs two server processes on one database and bucket. The result sends requests through a
 * round-robin proxy; `instances` address one process each, and `storageProxy` can cut off S3.
 */
export function useCluster() {
  const cluster = {};
  let proxy;

  beforeAll(async () => {
    cluster.inbox = await startMailInbox();
    cluster.storageProxy = await startTcpProxy(inject('s3Settings').S3_ENDPOINT);
    const environment = {
      ...inject('s3Settings'),
      S3_ENDPOINT: cluster.storageProxy.url,
      DATABASE_URL: inject('databaseUrl'),
      SMTP_URL: cluster.inbox.smtpUrl,
      SMTP_REQUIRE_TLS: 'false',
      MAIL_FROM: 'Quayside <sign-in@example.com>',
    };
    cluster.dependencies = await createDependencies(parseConfig(environment));
    cluster.instances = [await startInstance(environment), await startInstance(environment)];
    proxy = await startRoundRobinProxy(cluster.instances.map(instance => instance.port));
    Object.assign(cluster, createClient(`http://127.0.0.1:${proxy.address().port}`));
  });

  afterAll(async () => {
    await Promise.all(cluster.instances.map(instance => instance.kill()));
    proxy.close();
    await cluster.storageProxy.stop();
    await cluster.dependencies.dataSource.destroy();
    await cluster.inbox.close();
  });

  return cluster;
}
