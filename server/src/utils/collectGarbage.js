// Has V8 collect garbage now. Left alone, it lets hundreds of megabytes of large strings pile up.
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

let collect;

export function collectGarbage() {
  setFlagsFromString('--expose-gc');
  collect ??= runInNewContext('gc');
  collect();
}
