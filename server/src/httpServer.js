// The listening socket, and a stop that lets requests in flight finish.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { classesFor } from './tuning/expressClasses.js';
import { OperatorError } from './utils/errors.js';

const GRACE_MS = 15_000;
const SWEEP_MS = 20;
// Longer than a proxy keeps an idle connection, so that it never reuses one that is closing.
const KEEP_ALIVE_MS = 75_000;

// Every open app connects again within a second or two of a restart.
const BACKLOG = 4096;

const LISTEN_PROBLEMS = {
  EADDRINUSE: 'another program is using that port. Stop it, or set PORT',
  EACCES: 'this user may not use that port. Set PORT to 1024 or more',
};

export function urlOf({ address, port }) {
  if (['0.0.0.0', '::'].includes(address)) return `http://localhost:${port}`;
  return `http://${address.includes(':') ? `[${address}]` : address}:${port}`;
}

/** The address in links, for a server that listens at `url`. */
export const publicUrlOf = ({ PUBLIC_URL }, url) => (PUBLIC_URL ?? url).replace(/\/{1,9}$/, '');

/** Resolves to `{ url, close }` once `app` is being served. */
export async function listen(app, { HOST, PORT }) {
  // Each open connection, with how many of its requests are still being answered.
  const connections = new Map();
  const options = { ...classesFor(app), keepAliveTimeout: KEEP_ALIVE_MS };
  const server = createServer(options, (request, response) => {
    const { socket } = request;
    const count = (step) =>
      connections.has(socket) && connections.set(socket, connections.get(socket) + step);
    count(1);
    response.once('finish', () => count(-1));
    app(request, response);
  });
  server.on('connection', (socket) => {
    connections.set(socket, 0);
    socket.once('close', () => connections.delete(socket));
  });
  await once(server.listen(PORT, HOST, BACKLOG), 'listening').catch((error) => {
    const problem = LISTEN_PROBLEMS[error.code] ?? `${error.message}. Check HOST`;
    throw new OperatorError(`Cannot listen on ${HOST}:${PORT}: ${problem}.`);
  });

  // Node's own sweep spares a connection that has sent nothing yet, as browsers open ahead.
  function dropIdle() {
    for (const [socket, unanswered] of connections) if (!unanswered) socket.destroy();
  }

  async function close() {
    const closed = once(server.close(), 'close');
    const sweep = setInterval(dropIdle, SWEEP_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
    await closed;
    clearInterval(sweep);
    clearTimeout(deadline);
  }
  return { url: urlOf(server.address()), close };
}
