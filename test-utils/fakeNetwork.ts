import { setMaxListeners } from 'node:events';
import type { Schemas } from '../src/services/apiTypes';

export interface NetworkRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string | Buffer;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface NetworkResponse {
  status: number;
  headers: Record<string, string>;
  body: Buffer;
}

interface RequestRecord {
  /** For example "POST /finds". */
  route: string;
  query: Record<string, string>;
  body: unknown;
}

/** `forward` passes the request, or a changed one, on to the API. */
type Interceptor = (
  forward: (changes?: Partial<NetworkRequest>) => Promise<NetworkResponse>,
  request: NetworkRequest,
) => Promise<NetworkResponse>;

interface Rule {
  pattern: RegExp;
  interceptor: Interceptor;
  remainingCount: number;
}

interface RuleOptions {
  /** The number of requests that the rule applies to. The default is all of them. */
  count?: number;
}

/** In a route pattern such as "PATCH /finds/*", `*` matches any text. */
function compilePattern(routePattern: string): RegExp {
  return new RegExp(`^${routePattern.replaceAll('*', '.*')}$`);
}

function createJsonResponse(status: number, body: unknown): NetworkResponse {
  return { status, headers: {}, body: Buffer.from(JSON.stringify(body) ?? '') };
}

/** Settles like `response`, unless the request times out or is aborted first. */
function applyDeadline(
  { signal, timeoutMs }: NetworkRequest,
  response: Promise<NetworkResponse>,
): Promise<NetworkResponse> {
  if (signal) {
    // A session's workers and requests share one signal, and Node warns from 11 listeners on.
    setMaxListeners(Infinity, signal);
  }
  return new Promise((resolve, reject) => {
    const stopWaiting = (): void => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', cancelRequest);
    };
    const cancelRequest = (): void => {
      stopWaiting();
      reject(new Error('The request timed out or was aborted.'));
    };
    const timer = timeoutMs ? setTimeout(cancelRequest, timeoutMs) : undefined;
    signal?.addEventListener('abort', cancelRequest);
    void response.then(resolve, reject).finally(stopWaiting);
  });
}

/** The link between the app and the fake API. Every rule returns the function that removes it. */
export class FakeNetwork {
  isConnected = true;
  /** The number of requests that the API is answering. */
  activeRequestCount = 0;
  private rules: Rule[] = [];
  private readonly requests: RequestRecord[] = [];

  /** Returns the requests that the app has attempted, oldest first. */
  getRequests(routePattern = '*'): RequestRecord[] {
    return this.requests.filter(({ route }) => compilePattern(routePattern).test(route));
  }

  /** The newest matching rule applies. */
  intercept(
    routePattern: string,
    interceptor: Interceptor,
    { count = Infinity }: RuleOptions = {},
  ): () => void {
    const rule = { pattern: compilePattern(routePattern), interceptor, remainingCount: count };
    this.rules.unshift(rule);
    return () => {
      this.rules = this.rules.filter(other => other !== rule);
    };
  }

  respond(routePattern: string, status: number, body?: unknown, options?: RuleOptions): () => void {
    return this.intercept(routePattern, async () => createJsonResponse(status, body), options);
  }

  respondWithError(
    routePattern: string,
    status: number,
    code: Schemas['ApiError']['code'],
    options?: RuleOptions,
  ): () => void {
    return this.respond(routePattern, status, { code, message: code }, options);
  }

  /** The connection fails before the API sees the request. */
  dropRequests(routePattern: string, options?: RuleOptions): () => void {
    return this.intercept(routePattern, () => Promise.reject(new Error('Dropped.')), options);
  }

  /** The API handles the request, and the connection fails before the response arrives. */
  dropResponses(routePattern: string, options?: RuleOptions): () => void {
    return this.intercept(
      routePattern,
      forward => forward().then(() => Promise.reject(new Error('Dropped.'))),
      options,
    );
  }

  /** Requests get no answer until the returned function is called, or they time out. */
  holdRequests(routePattern: string, options?: RuleOptions): () => void {
    const heldRequests: (() => void)[] = [];
    const removeRule = this.intercept(
      routePattern,
      (forward, { signal }) =>
        new Promise(resolve => heldRequests.push(() => signal?.aborted || resolve(forward()))),
      options,
    );
    return () => {
      removeRule();
      heldRequests.splice(0).forEach(release => release());
    };
  }

  async send(request: NetworkRequest): Promise<NetworkResponse> {
    const { pathname, searchParams } = new URL(request.url);
    const route = `${request.method} ${pathname}`;
    const body = typeof request.body === 'string' ? JSON.parse(request.body) : request.body;
    this.requests.push({ route, query: Object.fromEntries(searchParams), body });
    if (!this.isConnected || request.signal?.aborted) {
      throw new Error(`${route} could not be sent.`);
    }
    const forwardRequest = (changes?: Partial<NetworkRequest>): Promise<NetworkResponse> =>
      this.fetchFromApi({ ...request, ...changes });
    const rule = this.rules.find(other => other.remainingCount > 0 && other.pattern.test(route));
    if (rule) {
      rule.remainingCount -= 1;
    }
    return applyDeadline(
      request,
      rule ? rule.interceptor(forwardRequest, request) : forwardRequest(),
    );
  }

  private async fetchFromApi(request: NetworkRequest): Promise<NetworkResponse> {
    const { url, method, headers, body } = request;
    this.activeRequestCount += 1;
    try {
      const response = await fetch(url, { method, headers, body });
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: Buffer.from(await response.arrayBuffer()),
      };
    } finally {
      this.activeRequestCount -= 1;
    }
  }
}
