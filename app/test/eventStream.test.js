// The real push channel against a server that goes silent, which the real one cannot be made to do.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createServerPushChannel } from '../src/services/push/serverPushChannel';
import { pointAppAt } from './support/serverAddress';

const pause = (
  (realSetTimeout) => () =>
    new Promise((resolve) => realSetTimeout(resolve, 20))
)(setTimeout);

test('missed heartbeats end a connection, and the next resumes from the last event', async () => {
  const resumedFrom = [];
  const server = createServer((request, response) => {
    if (request.method === 'PUT') return response.end('{}');
    resumedFrom.push(request.headers['last-event-id']);
    return response.write(`id: ${resumedFrom.length}\ndata: {"title":"Škoda"}\n\n`);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  pointAppAt(`http://127.0.0.1:${server.address().port}`);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

  const events = [];
  const channel = createServerPushChannel({ token: 'sample', memberId: 'sample' });
  const stop = channel.onReceive((event) => events.push(event));
  while (events.length < 1) await pause();
  jest.advanceTimersByTime(40_000);
  await pause();
  expect(resumedFrom).toEqual([undefined]);

  jest.advanceTimersByTime(5000);
  while (jest.getTimerCount() === 0) await pause();
  jest.advanceTimersToNextTimer();
  while (events.length < 2) await pause();
  stop();
  server.close();
  expect(resumedFrom).toEqual([undefined, '1']);
  expect(events[1]).toEqual({ id: '2', title: 'Škoda' });
});
