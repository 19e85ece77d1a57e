import axios, { AxiosError, type AxiosInstance, type AxiosResponse } from 'axios';

/** Long enough for a satellite round trip, short enough to notice a dead link. */
export const DEFAULT_TIMEOUT_MS = 20_000;
/** For a large page or a file that the server processes before it answers. */
export const LONG_TIMEOUT_MS = 120_000;

export function createAuthorizationHeader(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** The API answers with JSON or nothing, so other text comes from a captive portal or a proxy. */
function rejectForeignResponse(response: AxiosResponse): AxiosResponse {
  if (typeof response.data === 'string' && response.data !== '') {
    throw new AxiosError(`The response to ${response.config.url} is not JSON.`);
  }
  return response;
}

export function createHttpClient(
  apiUrl: string,
  token: string | null,
  signal?: AbortSignal,
): AxiosInstance {
  const http = axios.create({
    baseURL: apiUrl,
    // The token must only ever travel to `apiUrl`.
    allowAbsoluteUrls: false,
    timeout: DEFAULT_TIMEOUT_MS,
    headers: token ? createAuthorizationHeader(token) : {},
    signal,
  });
  http.interceptors.response.use(rejectForeignResponse);
  return http;
}
