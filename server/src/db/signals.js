// Tells every server process, right after a commit, that something changed.
// Signals only save waiting: what must not be lost is a row, which a job also polls for.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import pg from 'pg';

const CHANNEL = 'signals';
const RECONNECT_MS = 1000;
// A NOTIFY payload holds 8,000 bytes.
const SIGNALS_PER_NOTIFY = 30;

/** Carries signals between processes over PostgreSQL's LISTEN and NOTIFY. */
function openRelay(connectionString, onSignal, log) {
  const origin = randomUUID();
  const unsent = [];
  let client;
  let isListening = false;
  let isSending = false;
  let isClosed = false;
  let retry;

  async function sendUnsent() {
    isSending = true;
    while (unsent.length) {
      const payload = JSON.stringify({ origin, signals: unsent.splice(0, SIGNALS_PER_NOTIFY) });
      await client.query('select pg_notify($1, $2)', [CHANNEL, payload]).catch(() => {});
    }
    isSending = false;
  }

  async function listen() {
    client = new pg.Client({ connectionString, keepAlive: true, connectionTimeoutMillis: 5000 });
    client.on('error', (error) => log.warn({ err: error }, 'the signal connection dropped'));
    client.on('notification', ({ payload }) => {
      const message = JSON.parse(payload);
      if (message.origin !== origin) message.signals.forEach(onSignal);
    });
    client.once('end', () => {
      isListening = false;
      if (!isClosed) retry = setTimeout(listen, RECONNECT_MS);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      isListening = true;
    } catch {
      await client.end();
    }
  }

  return {
    ready: listen(),
    send(signal) {
      if (!isListening) return;
      unsent.push(signal);
      if (!isSending) sendUnsent();
    },
    close() {
      isClosed = true;
      clearTimeout(retry);
      return client.end();
    },
  };
}

/** A signal is `{ topic, ...ids }`. `on(topic, listener)` gives a function that stops listening. */
export async function openSignals(databaseUrl, log) {
  const emitter = new EventEmitter().setMaxListeners(0);
  const deliver = (signal) => emitter.emit(signal.topic, signal);
  const relay = databaseUrl ? openRelay(databaseUrl, deliver, log) : null;
  await relay?.ready;
  return {
    emit(signal) {
      deliver(signal);
      relay?.send(signal);
    },
    on(topic, listener) {
      emitter.on(topic, listener);
      return () => emitter.off(topic, listener);
    },
    close: async () => relay?.close(),
  };
}
