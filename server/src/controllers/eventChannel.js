// Writes server-sent events to one HTTP response.
import { finished } from 'node:stream';
import { writeHint, writeNotification } from '../presenters/notificationPresenter.js';

const MAX_UNREAD_BYTES = 256 * 1024;

const HEADERS = {
  'Content-Type': 'text/event-stream; charset=utf-8',
  // `no-transform` keeps a proxy's compression, which buffers, off the stream.
  'Cache-Control': 'no-store, no-transform',
  'X-Accel-Buffering': 'no',
  // The socket goes with the stream, so that a stopping server need not wait for it.
  Connection: 'close',
};

/** Nothing is sent until the first event, so the request can still be refused before that. */
export function openEventChannel(response) {
  const isOpen = () => !response.writableEnded && !response.destroyed;

  function write(text) {
    if (!isOpen()) return;
    if (!response.headersSent) response.writeHead(200, HEADERS);
    response.write(text);
    // A reader this far behind can catch up when it reconnects.
    if (response.writableLength > MAX_UNREAD_BYTES) response.destroy();
  }

  const send = (fields, json) => write(`${fields}data: ${json}\n\n`);
  const idField = (id) => (id === undefined ? '' : `id: ${id}\n`);

  return {
    isOpen,
    ended: new Promise((resolve) => finished(response, () => resolve())),
    notify: (announcement, ...more) =>
      send(idField(announcement.sequence), writeNotification(announcement, ...more)),
    hint: (hint, ...more) => send(`${idField(hint.id)}event: refresh\n`, writeHint(hint, ...more)),
    beat: () => write(':\n\n'),
    end() {
      write(':\n\n');
      if (isOpen()) response.end();
    },
  };
}
