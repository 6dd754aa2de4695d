import { AxiosError, type AxiosAdapter } from 'axios';

export class FakeResponse {
  constructor(
    readonly status: number,
    readonly body?: unknown,
    readonly headers: Record<string, string> = {},
  ) {}
}

export function createErrorResponse(status: number, code: string, message = code) {
  return new FakeResponse(status, { code, message });
}

/** Handlers for a request that gets no response. */
export const failWithNetworkError = () =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
export const failWithTimeout = () => Promise.reject(new AxiosError('Timeout', AxiosError.ETIMEDOUT));
export const neverRespond = () => new Promise(() => undefined);

function matchRoute(route: string, methodAndPath: string) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(methodAndPath);
  return match && { ...match.groups };
}

/** Replaces the network under axios. A route has the form 'PUT /v1/alerts/:id'; one without a handler answers 404. */
export function createFakeApi() {
  const handlers = [];
  const requests = [];

  const api = {
    isReachable: true,

    /** `handler` is a body, a FakeResponse, or a function of the request that returns either. It replaces an earlier handler of the route. */
    on(route: string, handler) {
      handlers.unshift({ route, handler });
    },

    getRequests: (route: string) => requests.filter((request) => matchRoute(route, request.methodAndPath)),

    adapter: (async (config) => {
      if (!api.isReachable) return failWithNetworkError();
      const methodAndPath = `${config.method.toUpperCase()} ${config.url}`;
      const match = handlers.find(({ route }) => matchRoute(route, methodAndPath));
      const request = {
        methodAndPath,
        params: match && matchRoute(match.route, methodAndPath),
        query: config.params ?? {},
        body: config.data && JSON.parse(config.data),
        headers: config.headers.toJSON(),
        timeoutMs: config.timeout,
      };
      requests.push(request);

      const handler = match ? match.handler : createErrorResponse(404, 'not_found');
      const result = typeof handler === 'function' ? await handler(request) : handler;
      const { status, body, headers } =
        result instanceof FakeResponse ? result : new FakeResponse(200, result);
      return { status, statusText: '', headers, config, data: JSON.stringify(body) ?? '' };
    }) satisfies AxiosAdapter,
  };
  return api;
}
