import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { NotFound, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import type { S3Settings } from '../storage.config.js';
import type { MediaStorage } from './file-storage.js';

const CONNECTION_TIMEOUT_MS = 5000;
const IDLE_SOCKET_TIMEOUT_MS = 60_000;
/** A download to a slow link holds a socket for minutes, which would exhaust the default 50. */
const AGENT_OPTIONS = { maxSockets: 1000 };

function createClient(settings: S3Settings): S3 {
  return new S3({
    region: settings.S3_REGION,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
    endpoint: settings.S3_ENDPOINT,
    forcePathStyle: settings.S3_ENDPOINT !== undefined,
    // These two keep the machine's own AWS profile from choosing where requests go.
    ignoreConfiguredEndpointUrls: true,
    defaultsMode: 'standard',
    // Several S3-compatible services reject the SDK's default trailing checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: IDLE_SOCKET_TIMEOUT_MS,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });
}

export function createS3Storage(settings: S3Settings): MediaStorage {
  const client = createClient(settings);
  const Bucket = settings.S3_BUCKET;
  return {
    async write(key, sourcePath) {
      const { size } = await stat(sourcePath);
      const Body = createReadStream(sourcePath);
      try {
        await client.putObject({ Bucket, Key: key, Body, ContentLength: size });
      } finally {
        Body.destroy();
      }
    },

    async read(key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      const { Body } = await client.getObject({ Bucket, Key: key, Range });
      if (!(Body instanceof Readable)) {
        throw new Error(`GetObject returned no body stream for key ${key}.`);
      }
      return Body;
    },

    async getByteSize(key) {
      try {
        return (await client.headObject({ Bucket, Key: key })).ContentLength ?? null;
      } catch (error) {
        if (error instanceof NotFound) {
          return null;
        }
        throw error;
      }
    },

    async deletePrefix(prefix) {
      for await (const page of paginateListObjectsV2(
        { client },
        { Bucket, Prefix: `${prefix}/` },
      )) {
        for (const { Key } of page.Contents ?? []) {
          await client.deleteObject({ Bucket, Key });
        }
      }
    },
  };
}
