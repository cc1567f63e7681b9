// Text in a CSV stays text in a spreadsheet.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { toCsv } from '../src/csv.js';

const cellOf = (value) =>
  parse(toCsv({ Value: () => value, End: () => 1 }, [{}]), { bom: true, columns: true })[0].Value;

it('marks as text what a spreadsheet would run, or turn into a number or a date', () => {
  for (const text of ['=1+1', ' @SUM(A1)', '+61491570006', '-2', '0042', '1E5', '3-4', '9-3']) {
    assert.equal(cellOf(text), `'${text}`);
  }
  const untouched = [-2, 18_000, 'CX-5', '3', '2027-03-14', null];
  assert.deepEqual(untouched.map(cellOf), ['-2', '18000', 'CX-5', '3', '2027-03-14', '']);
});

it('keeps any text whole, in its own cell, and never as a formula', () => {
  const unit = fc.constantFrom(...'=+-@",;\t\r\n a1Š');
  const check = (text) => {
    const cell = cellOf(text);
    assert.ok([text, `'${text}`].includes(cell));
    assert.doesNotMatch(cell, /^\s*[=+\-@]/);
  };
  fc.assert(fc.property(fc.string({ unit }), check), { seed: 2027, numRuns: 500 });
});
