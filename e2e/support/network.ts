/** Makes requests to `path` fail as an API 500 would. */
export function failRequests({ page, servers }, path, options = {}) {
  const headers = {
    'X-Server-Time': new Date().toISOString(),
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Expose-Headers': '*',
  };
  return page.route(
    servers.url + path,
    (route) =>
      route.fulfill({
        status: 500,
        headers,
        json: { error: { code: 'server_error' } },
      }),
    options,
  );
}

/** Unlike `setOffline`, this leaves the app's own files reachable, so the page can reload. */
export function blockApi({ page, servers }) {
  return page.route(`${servers.url}/**`, (route) => route.abort());
}
