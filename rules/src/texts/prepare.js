// A pattern is compiled when it is first used, which would make the first text a slow one.
import { PHRASES } from './phrases.js';
import { readText } from './readText.js';

/** Gets the reader ready in many short steps, between which a server can do other work. */
export function* stepsToPrepare() {
  for (const { examples, isIn } of PHRASES) yield [isIn(examples[0]), isIn(examples[0])];
  yield readText('ABC123 VIC, 2016 Amarok', { question: 'registration' });
  yield readText('Sam, Geelong', { question: 'name' });
}
