// Faults of the network between a page and the server.

/** Keeps the page from hearing the server's events, as a dropped connection would. */
export const deafen = (page) => page.route('**/me/notifications*', (route) => route.abort());

/** Hands `handle` the next change sent to a path that fits `pattern`. All else goes through. */
export function catchNextChange(page, pattern, handle) {
  let isCaught = false;
  return page.route(pattern, (route) => {
    if (isCaught || route.request().method() === 'GET') return route.fallback();
    isCaught = true;
    return handle(route);
  });
}

/** The next such change reaches the server, but its reply is lost. */
export const loseNextReply = (page, pattern) =>
  catchNextChange(page, pattern, (route) => route.fetch().then(() => route.abort()));

/** The next such change never reaches the server. */
export const loseNextRequest = (page, pattern) =>
  catchNextChange(page, pattern, (route) => route.abort());

/** The next such change is neither sent on nor refused. */
export const stallNextRequest = (page, pattern) => catchNextChange(page, pattern, () => {});
