import axios, { type AxiosAdapter, AxiosError } from 'axios';
import type { FakeNetwork } from './fakeNetwork';

/** Stands in for the phone's XMLHttpRequest, so that axios requests cross `network`. */
export function createAxiosAdapter(network: FakeNetwork): AxiosAdapter {
  return async config => {
    const { status, headers, body } = await network
      .send({
        method: String(config.method).toUpperCase(),
        url: axios.getUri(config),
        headers: Object.fromEntries(
          Object.entries(config.headers.toJSON()).map(([name, value]) => [name, String(value)]),
        ),
        body: config.data,
        timeoutMs: config.timeout,
        // axios declares only the part of AbortSignal that it uses.
        signal: config.signal as AbortSignal | undefined,
      })
      .catch((cause: unknown) => {
        throw AxiosError.from(cause, AxiosError.ERR_NETWORK, config);
      });
    const response = { status, statusText: '', headers, data: body.toString(), config };
    if (!config.validateStatus?.(status)) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };
}
