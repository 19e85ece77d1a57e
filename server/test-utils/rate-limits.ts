import { consumeRateLimit } from '../src/common/rate-limit.js';

/** Records `requestCount` earlier requests under the limit `name`, without sending them. */
export async function recordRequests(server, name, subject, requestCount) {
  const limit = { name, requestCount, windowSeconds: 3600 };
  for (let index = 0; index < requestCount; index++) {
    await consumeRateLimit(server.dependencies.dataSource, limit, subject);
  }
}
