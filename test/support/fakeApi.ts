import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

export interface FakeRequest {
  parameters: unknown;
  body: unknown;
}

export interface FakeResponse {
  status?: number;
  data?: unknown;
  headers?: Record<string, string>;
}

/** Handlers by method and path, such as `GET /sightings`. */
export type FakeRoutes = Record<string, (request: FakeRequest) => FakeResponse | Promise<FakeResponse>>;

/** Answers the requests of every axios client created from now on. A request without a handler fails as if offline. */
export function installFakeApi(routes: FakeRoutes): void {
  axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const handleRequest = routes[`${config.method?.toUpperCase()} ${config.url}`];
    if (!handleRequest) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : undefined;
    const { status = 200, data, headers = {} } = await handleRequest({ parameters: config.params, body });
    const response = { status, statusText: '', data, headers, config };
    if (status >= 400) throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    return response;
  };
}
