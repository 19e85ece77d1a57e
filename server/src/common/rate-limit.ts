import { createHash } from 'node:crypto';
import type { Request } from 'express';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { DataSource } from 'typeorm';
import { ApiError } from './api-error.js';

export interface RateLimit {
  name: string;
  requestCount: number;
  windowSeconds: number;
}

/** Counts one request by `subject` (an address, IP or user id) and throws 429 past the limit. */
export async function consumeRateLimit(
  dataSource: DataSource,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: dataSource,
    storeType: 'typeorm',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.requestCount,
    duration: limit.windowSeconds,
  });
  try {
    await limiter.consume(createHash('sha256').update(subject).digest('base64url'));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    throw new ApiError('rate_limited', `Rate limit "${limit.name}" exceeded.`, {
      retryAt: new Date(Date.now() + rejection.msBeforeNext).toISOString(),
    });
  }
}

/** A ship's whole crew shares one address, so limits by IP must be far above limits by user. */
export function getClientAddress(request: Request): string {
  // Express has no address for a socket that is already closed.
  return request.ip ?? 'disconnected';
}
