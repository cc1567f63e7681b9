// The server's address as the app sees it. Each test file points it at the server that it started.
export const address = { SERVER_URL: null };

export function pointAppAt(url) {
  address.SERVER_URL = url;
}
