// The linter cannot see into patterns that are put together from parts, so they are checked here.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { Message } from '../../src/texts/Message.js';
import { PHRASES } from '../../src/texts/phrases.js';
import { stepsToPrepare } from '../../src/texts/readText.js';
import { tidyText } from '../../src/texts/tokens.js';

it('matches each pattern with its own examples', () => {
  assert.ok([...stepsToPrepare()].length > PHRASES.length);
  for (const pattern of PHRASES) {
    assert.ok(pattern.examples.length > 0, pattern.name);
    for (const example of pattern.examples) {
      assert.ok(new Message(tidyText(example)).has(pattern), `${pattern.name}: ${example}`);
    }
  }
});

it('repeats nothing without a bound', () => {
  for (const { name, regexp } of PHRASES) assert.doesNotMatch(regexp.source, /[*+]|,\}/, name);
});
