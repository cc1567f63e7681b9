// Every text in fixtures/ is invented and model-labelled, and the reader has been tuned on them.
// An empty label means that nothing may be read.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { describe, it } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { gistOf, loadTexts, summaryOf } from './labelledTexts.js';

const FOLDERS = { alone: gistOf, midConversation: summaryOf };

for (const [folder, read] of Object.entries(FOLDERS)) {
  describe(folder, () => {
    for (const file of readdirSync(new URL(`fixtures/${folder}`, import.meta.url))) {
      it(file, () => {
        const misread = loadTexts(`${folder}/${file}`)
          .map((labelled) => ({ ...labelled, read: read(labelled) }))
          .filter((each) => !isDeepStrictEqual(each.read, each.expect));
        assert.deepEqual(misread, []);
      });
    }
  });
}

it('reads the samples, in which only the answer to each stage is labelled', () => {
  const STAGES = {
    opening: ['registration', 'state'],
    odometer: ['odometerKm'],
    price: ['askingPrice'],
    menu: ['offer', 'offerNumber'],
  };
  for (const { stage, text, expect } of loadTexts('samples.jsonl')) {
    const read = gistOf({ question: STAGES[stage][0], text });
    const answer = Object.entries(read).filter(([name]) =>
      [...STAGES[stage], 'intent'].includes(name),
    );
    const expected = expect.intent === 'cancel' ? { intent: 'withdraw' } : expect;
    assert.deepEqual(Object.fromEntries(answer), expected, text);
  }
});
