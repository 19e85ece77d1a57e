import { createHash } from 'node:crypto';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { DataSource } from 'typeorm';
import { ApiError } from './api-error.js';

/** The 16-bit groups of a /64 prefix. */
const IPV6_NETWORK_GROUP_COUNT = 4;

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

/**
 * Returns the client's IPv4 address, or its /64 network, within which an IPv6 client can choose any
 * address. A ship's whole crew shares one, so limits by IP must be far above limits by user.
 */
export function getClientNetwork({ ip = '' }: Request): string {
  // Express has no address for a closed socket, and a proxy can forward any text.
  if (!ipaddr.IPv6.isValid(ip)) {
    return ip;
  }
  const address = ipaddr.IPv6.parse(ip);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : address.parts.slice(0, IPV6_NETWORK_GROUP_COUNT).join(':');
}
