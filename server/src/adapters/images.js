// Turns a picture into upright JPEGs with no metadata. A tiny file can ask for gigabytes, so none is
// opened in the server's process: a few decoder processes take them in turn.
import pLimit from 'p-limit';
import { OutageError } from '../utils/outages.js';
import { startDecoder } from './decoder/startDecoder.js';

const DECODERS = 2;

/** A `picture` is its bytes, or the path of a file that holds them. A bad one is a Refusal. */
export function createImages(limits) {
  const inTurn = pLimit(DECODERS);
  const decoders = new Set();
  let isClosed = false;

  function findDecoder() {
    if (isClosed) throw new OutageError('The server is stopping');
    const idle = [...decoders].find((decoder) => decoder.isIdle());
    if (idle) return idle;
    const decoder = startDecoder(limits);
    decoders.add(decoder);
    decoder.ended.then(() => decoders.delete(decoder));
    return decoder;
  }

  const run = (task) => (picture) => inTurn(() => findDecoder().run(task, picture));
  return {
    /** Resolves to `{ large, card, width, height }`, the size being the large one's. */
    makeSizes: run('makeSizes'),
    /** Resolves to a JPEG that is small enough to keep in the database until its sizes are made. */
    shrink: run('shrink'),
    async close() {
      isClosed = true;
      await Promise.all([...decoders].map((decoder) => decoder.stop()));
    },
  };
}
