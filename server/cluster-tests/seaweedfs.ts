import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import getPort from 'get-port';
import type { TestProject } from 'vitest/node';
import { startServerProcess } from '../test-utils/server-process.js';

const SERVICES = ['master', 'volume', 'filer', 's3'];

/** Every listener gets a free loopback port; by default `weed` binds the machine's own address. */
async function createPortFlags(s3Port) {
  const flags = [];
  for (const service of SERVICES) {
    const port = service === 's3' ? s3Port : await getPort({ host: '127.0.0.1' });
    const grpcPort = await getPort({ host: '127.0.0.1' });
    flags.push(`-${service}.port=${port}`, `-${service}.port.grpc=${grpcPort}`);
  }
  return ['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-s3.port.iceberg=0', ...flags];
}

async function startWeed(directory, accessKey, secretKey) {
  const identity = {
    name: 'quayside',
    credentials: [{ accessKey, secretKey }],
    actions: ['Admin'],
  };
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({ identities: [identity] }));
  const port = await getPort({ host: '127.0.0.1' });
  const flags = [
    ...(await createPortFlags(port)),
    `-dir=${directory}`,
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=256',
    '-volume.max=20',
    '-filer.localSocket=filer.sock',
    '-s3',
    '-s3.config=s3.json',
    '-s3.localSocket=s3.sock',
  ];
  return startServerProcess(['weed', 'server', ...flags], port, { TMPDIR: directory }, directory);
}

/** Starts SeaweedFS, whose `weed` binary must be on PATH, and provides an empty bucket. */
export default async function startSeaweedFs(project: TestProject) {
  const directory = await mkdtemp(path.join(tmpdir(), 'quayside-seaweedfs-'));
  const credentials = { accessKeyId: 'quayside', secretAccessKey: randomUUID() };
  const weed = await startWeed(directory, credentials.accessKeyId, credentials.secretAccessKey);
  const stopSeaweedFs = async () => {
    await weed.kill();
    await rm(directory, { recursive: true, force: true });
  };

  const [region, bucket] = ['us-east-1', 'media'];
  const client = new S3({ endpoint: weed.url, region, credentials, forcePathStyle: true });
  await client.createBucket({ Bucket: bucket }).catch(async error => {
    await stopSeaweedFs();
    throw error;
  });
  project.provide('s3Settings', {
    S3_ENDPOINT: weed.url,
    S3_REGION: region,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  });
  return stopSeaweedFs;
}
