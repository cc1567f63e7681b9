// Reads one connection to the server's event stream, until it ends or falls silent.
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { ENDPOINTS } from '../../config/endpoints';
import { bearer, REQUEST_TIMEOUT_MS, SERVER_URL, VERSION_HEADER } from '../../config/server';

// The server sends a heartbeat every 20 s, so this is two missed in a row.
const SILENCE_MS = 45_000;

/** Calls `onEvent({ ...data, id })` for each event. Only some events have an id. */
export async function readEventStream({ token, pushToken, lastEventId, signal, onEvent }) {
  const connection = new AbortController();
  const hangUp = () => connection.abort();
  let watchdog = setTimeout(hangUp, REQUEST_TIMEOUT_MS);
  signal.addEventListener('abort', hangUp);

  const decoder = new TextDecoder();
  const parser = createParser({ onEvent: ({ id, data }) => onEvent({ ...JSON.parse(data), id }) });
  const query = new URLSearchParams({ pushToken, acknowledge: 'true' });

  try {
    const reply = await fetch(`${SERVER_URL}${ENDPOINTS.notifications}?${query}`, {
      signal: connection.signal,
      headers: {
        ...bearer(token),
        ...VERSION_HEADER,
        ...(lastEventId && { 'Last-Event-ID': lastEventId }),
      },
    });
    if (!reply.ok) return;

    const reader = reply.body.getReader();
    for (;;) {
      const { done, value } = await reader.read();
      if (done || signal.aborted) return;
      clearTimeout(watchdog);
      watchdog = setTimeout(hangUp, SILENCE_MS);
      parser.feed(decoder.decode(value, { stream: true }));
    }
  } finally {
    clearTimeout(watchdog);
    signal.removeEventListener('abort', hangUp);
    hangUp();
  }
}
