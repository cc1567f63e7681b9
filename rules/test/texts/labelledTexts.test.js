// Every text in fixtures/ is invented and model-labelled, with all that it states clearly.
// An empty label means that nothing may be read. The reader has been tuned on these texts.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { describe, it } from 'node:test';
import { loadTexts, score } from './labelledTexts.js';

const FIXTURES = new URL('fixtures/', import.meta.url);

for (const file of readdirSync(FIXTURES)) {
  describe(file, () => {
    const { readable, wrong, missed } = score(loadTexts(new URL(file, FIXTURES)));

    it('has no wrong reading', () => assert.deepEqual(wrong, []));

    it('has at least 90% of its readable texts read in full', () => {
      assert.ok(missed.length <= readable * 0.1, JSON.stringify(missed, null, 1));
    });
  });
}
