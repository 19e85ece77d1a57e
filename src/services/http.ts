import axios, { type AxiosInstance } from 'axios';

/** Long enough for a satellite round trip, short enough to notice a dead link. */
const DEFAULT_TIMEOUT_MS = 20_000;
/** For a large page or a file that the server processes before it answers. */
export const LONG_TIMEOUT_MS = 120_000;

export function createAuthorizationHeader(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function createHttpClient(
  apiUrl: string,
  token: string | null,
  signal?: AbortSignal,
): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    // The token must only ever travel to `apiUrl`.
    allowAbsoluteUrls: false,
    timeout: DEFAULT_TIMEOUT_MS,
    headers: token ? createAuthorizationHeader(token) : {},
    signal,
  });
}
