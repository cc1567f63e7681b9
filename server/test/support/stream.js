// Reads a member's event stream as a device would.
import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { get } from 'node:http';
import { createParser } from 'eventsource-parser';

const PATIENCE_MS = 20_000;

/**
 * Resolves, once the stream's first event is in, to:
 * - `events`: all so far, each its data with the event's `id`; `notifications()` and `hints()` split them
 * - `next(match)`: the first event that fits and has not been taken yet, waiting if need be.
 *   `match` is a kind, an object of fields or a function
 * - `ended`: resolves when the stream ends; `close()` ends it
 * `onEvent` is called as each event arrives.
 */
export async function openStream(target, { token }, options = {}) {
  const { lastEventId, onEvent, ...query } = options;
  const request = get(`${target.url}/me/notifications?${new URLSearchParams(query)}`, {
    agent: false,
    headers: {
      authorization: `Bearer ${token}`,
      'accept-encoding': 'gzip',
      ...(lastEventId !== undefined && { 'last-event-id': lastEventId }),
    },
  });
  const [response] = await once(request, 'response');
  assert.equal(response.statusCode, 200, 'the event stream was refused');

  const events = [];
  const taken = new Set();
  const arrivals = new EventEmitter();
  const parser = createParser({
    onEvent({ id, data }) {
      events.push({ ...JSON.parse(data), id });
      onEvent?.(events.at(-1));
      arrivals.emit('event');
    },
  });
  request.on('error', () => {});
  response.setEncoding('utf8').on('data', (text) => parser.feed(text));

  async function next(match) {
    const fields = typeof match === 'string' ? { kind: match } : match;
    const fits = (event) =>
      typeof match === 'function'
        ? match(event)
        : Object.entries(fields).every(([name, value]) => event[name] === value);
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const event = events.find((each) => !taken.has(each) && fits(each));
      if (event) {
        taken.add(event);
        return event;
      }
      await once(arrivals, 'event', { signal }).catch(() =>
        assert.fail(`no event fits ${JSON.stringify(fields)} in ${JSON.stringify(events)}`),
      );
    }
  }

  const ended = new Promise((resolve) => response.on('close', resolve));
  return {
    connected: await next({ topic: 'connected' }),
    headers: response.headers,
    events,
    notifications: () => events.filter(({ kind }) => kind !== 'refresh'),
    hints: () => events.filter(({ kind, topic }) => kind === 'refresh' && topic !== 'connected'),
    next,
    ended,
    close() {
      request.destroy();
      return ended;
    },
  };
}
