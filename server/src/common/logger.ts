import type { IncomingMessage, ServerResponse } from 'node:http';
import { type DestinationStream, type Logger, pino, stdSerializers } from 'pino';
import { type HttpLogger, pinoHttp } from 'pino-http';

/** Database errors carry query parameters, which can hold codes and user text. */
function serializeError(error: Error): object {
  const { type, message, stack, code } = stdSerializers.err(error);
  return { type, message, stack, code };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Logs method, path and status only: headers hold tokens, and queries hold positions. */
export function createRequestLogger(logger: Logger): HttpLogger {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    customLogLevel: (_request, response) => (response.err ? 'error' : 'info'),
    serializers: {
      req: (request: IncomingMessage) => ({
        method: request.method,
        path: request.url?.split('?')[0],
      }),
      res: (response: ServerResponse) => ({ status: response.statusCode }),
      err: serializeError,
    },
  });
}
