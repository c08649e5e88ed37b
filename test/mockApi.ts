import { AxiosError } from 'axios';

class ErrorReply {
  constructor(status, data, headers) {
    Object.assign(this, { status, data, headers });
  }
}

export function createErrorReply(status, code, { details = undefined, headers = {} } = {}) {
  return new ErrorReply(status, { code, message: code, details }, headers);
}

export function createPage(items) {
  return { items, nextCursor: null };
}

/**
 * An axios adapter that answers from `replies`, keyed like 'GET /places' or 'PUT /routes/:id'.
 * A reply is a body, an error reply, or a function of the request that returns or promises either.
 * A request without a reply fails as a network error.
 */
export function createMockApi(replies = {}) {
  const replyByRoute = new Map(Object.entries(replies));
  const requests = [];

  function matchesRoute(route, { method, path }) {
    return new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(`${method} ${path}`);
  }

  async function httpAdapter(config) {
    const request = {
      method: config.method.toUpperCase(),
      path: new URL(config.url, 'http://localhost').pathname,
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.Authorization,
    };
    requests.push(request);
    const route = [...replyByRoute.keys()].find((key) => matchesRoute(key, request));
    if (!route) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const reply = replyByRoute.get(route);
    const result = typeof reply === 'function' ? await reply(request) : reply;
    if (result instanceof ErrorReply) {
      throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, {
        ...result,
        config,
      });
    }
    return { status: 200, statusText: 'OK', headers: {}, data: result, config };
  }

  return {
    httpAdapter,
    setReply: (route, reply) => replyByRoute.set(route, reply),
    getRequests: (route) => requests.filter((request) => matchesRoute(route, request)),
  };
}
