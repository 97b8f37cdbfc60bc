export function createErrorResponse(status, code, details = {}) {
  return Response.json({ code, message: code, details }, { status });
}

/**
 * Returns a `fetch` that serves `routes`, keyed like "GET /children". A value is a JSON body, a
 * Response, or a function from the Request to either. Any other request fails like a lost connection.
 */
export function createFakeFetch(routes) {
  return jest.fn(async (request) => {
    const routeKey = `${request.method} ${new URL(request.url).pathname}`;
    if (!(routeKey in routes)) {
      throw new TypeError(`no fake route for ${routeKey}`);
    }
    const route = routes[routeKey];
    const result = typeof route === 'function' ? await route(request) : route;
    return result instanceof Response ? result.clone() : Response.json(result);
  });
}
