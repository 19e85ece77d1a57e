import type { DataSource } from 'typeorm';
import { ApiError } from '../common/api-error.js';
import { formatUtcDate } from '../common/utc-date.js';
import { DailyUsage } from './daily-usage.entity.js';

export interface DailyQuota {
  feature: DailyUsage['feature'];
  requestCount: number;
}

interface QuotaStatus {
  remainingCount: number;
  resetsAt: string;
}

function getResetTime(usageDate: string): string {
  const resetTime = new Date(usageDate);
  resetTime.setUTCDate(resetTime.getUTCDate() + 1);
  return resetTime.toISOString();
}

export async function getQuotaStatus(
  dataSource: DataSource,
  quota: DailyQuota,
  userId: string,
): Promise<QuotaStatus> {
  const usageDate = formatUtcDate(new Date());
  const usage = await dataSource.manager.findOneBy(DailyUsage, {
    userId,
    feature: quota.feature,
    usageDate,
  });
  return {
    remainingCount: Math.max(0, quota.requestCount - (usage?.requestCount ?? 0)),
    resetsAt: getResetTime(usageDate),
  };
}

/**
 * Runs `operation` against the user's quota for the UTC day, or throws 429. One conditional upsert
 * reserves the request, so concurrent requests cannot exceed the quota. A failure releases it.
 */
export async function runWithinQuota<Result>(
  dataSource: DataSource,
  quota: DailyQuota,
  userId: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  const { feature, requestCount } = quota;
  const usageDate = formatUtcDate(new Date());
  const reservations = await dataSource.query<unknown[]>(
    `INSERT INTO daily_usage (user_id, feature, usage_date, request_count) VALUES ($1, $2, $3, 1)
     ON CONFLICT (user_id, feature, usage_date)
     DO UPDATE SET request_count = daily_usage.request_count + 1
     WHERE daily_usage.request_count < $4
     RETURNING request_count`,
    [userId, feature, usageDate, requestCount],
  );
  if (reservations.length === 0) {
    throw new ApiError(
      'daily_limit_reached',
      `The limit of ${requestCount} ${feature} requests per UTC day is reached.`,
      { retryAt: getResetTime(usageDate) },
    );
  }
  try {
    return await operation();
  } catch (error) {
    await dataSource.manager.decrement(
      DailyUsage,
      { userId, feature, usageDate },
      'requestCount',
      1,
    );
    throw error;
  }
}
