import { QueryFailedError, QueryRunnerAlreadyReleasedError } from 'typeorm';

const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

/**
 * SQLSTATE classes 08 (connection, except 08P01, a malformed query), 53 (resources) and
 * 57P (shutdown and start-up), plus 40P01 (deadlock) and 25006 (read-only after a failover).
 */
const TRANSIENT_SQL_STATE = /^(080..|53...|57P..|40P01|25006)$/;

/** node-postgres gives these connection failures no code. */
const CONNECTION_FAILURE_MESSAGE =
  /^(Connection terminated|timeout expired|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Returns whether `error` comes from an outage, so that the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  // TypeORM releases a transaction's connection as soon as it breaks.
  if (error instanceof QueryRunnerAlreadyReleasedError) {
    return true;
  }
  const cause: unknown = error instanceof QueryFailedError ? error.driverError : error;
  if (!(cause instanceof Error)) {
    return false;
  }
  const code = 'code' in cause ? String(cause.code) : '';
  return (
    NETWORK_ERROR_CODES.has(code) ||
    TRANSIENT_SQL_STATE.test(code) ||
    CONNECTION_FAILURE_MESSAGE.test(cause.message)
  );
}
