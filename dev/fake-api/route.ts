import type { Request, Response } from 'express';
import type { paths } from '../../src/services/api.generated';
import type { Schemas, User } from '../../src/services/apiTypes';
import type { Database } from './database';

type Method = 'get' | 'head' | 'post' | 'put' | 'patch' | 'delete';
type JsonBody<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : never;
type SuccessBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonBody<Responses[keyof Responses & (200 | 201)]>
  : never;
type Result<Operation> = [SuccessBody<Operation>] extends [never]
  ? unknown
  : SuccessBody<Operation>;

interface Exchange {
  database: Database;
  request: Request;
  response: Response;
}

interface RouteContext<Operation> extends Exchange {
  params: Operation extends { parameters: { path: infer Params } } ? Params : never;
  query: Operation extends { parameters: { query?: infer Query } }
    ? { [Name in keyof NonNullable<Query>]: string }
    : never;
  body: Operation extends { requestBody?: infer Message } ? JsonBody<Message> : never;
}

export interface Route {
  method: Method;
  /** As openapi.json writes it. */
  path: string;
  handle: (exchange: Exchange) => unknown;
}

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ApiError']['code'],
  ) {
    super(code);
  }
}

export function requireRecord<Item>(record: Item | undefined): Item {
  if (!record) {
    throw new ApiError(404, 'not_found');
  }
  return record;
}

function authenticateRequest({ database, request }: Exchange): User {
  const session = database.sessions.find(
    ({ token }) => request.get('Authorization') === `Bearer ${token}`,
  );
  const user = database.users.find(({ id }) => id === session?.userId);
  if (!user) {
    throw new ApiError(401, 'unauthenticated');
  }
  return user;
}

/** A handler that returns nothing answers 204, unless it has sent its own response. */
export function definePublicRoute<Path extends keyof paths, Verb extends Method>(
  method: Verb,
  path: Path,
  handle: (context: RouteContext<paths[Path][Verb]>) => Result<paths[Path][Verb]>,
): Route {
  return {
    method,
    path,
    handle: exchange => {
      const { params, query, body } = exchange.request;
      // The stand-in trusts its client: validation is tested on the real server.
      return handle({ ...exchange, params, query, body } as RouteContext<paths[Path][Verb]>);
    },
  };
}

export function defineRoute<Path extends keyof paths, Verb extends Method>(
  method: Verb,
  path: Path,
  handle: (context: RouteContext<paths[Path][Verb]> & { user: User }) => Result<paths[Path][Verb]>,
): Route {
  return definePublicRoute(method, path, context =>
    handle({ ...context, user: authenticateRequest(context) }),
  );
}
