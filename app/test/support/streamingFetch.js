// Stands in for expo/fetch, whose native side is missing here, with a real streamed request.
import { get } from 'node:http';
import { Readable } from 'node:stream';
import { overNetwork } from './network';

export const fetch = (url, { headers, signal }) =>
  new Promise((resolve, reject) => {
    const call = get(url, { headers }, (reply) =>
      resolve({ ok: reply.statusCode === 200, body: Readable.toWeb(reply) }),
    );
    call.on('error', reject);
    overNetwork(call);
    signal.addEventListener('abort', () => call.destroy());
  });
