// Values that a careless or broken client might send.
import * as fc from 'fast-check';
import { encodeCursor } from '../../../src/utils/schemas.js';
import { sampleJpeg } from '../../support/market.js';

const SAMPLING = { seed: 7, numRuns: 3 };
const NO_SUCH_ID = '00000000-0000-4000-8000-000000000000';

export const BAD_STRINGS = [
  ...['', ' ', '\0', 'a\0b', '🚗', `'"%_\\`, '__proto__', 'constructor', 'x'.repeat(3000)],
  ...['-1', '1e999', '9'.repeat(30), '+275760-09-13T00:00:00Z', '0000-00-00', NO_SUCH_ID],
  ...fc.sample(fc.string({ unit: 'grapheme', minLength: 1 }), SAMPLING),
];

export const BAD_CURSORS = [
  [2 ** 53 - 1, NO_SUCH_ID],
  [-1.5, NO_SUCH_ID],
  ['\0', NO_SUCH_ID],
  [1, '\0'],
  [1, 'text'],
  [null, null],
  { length: 2 },
].map(encodeCursor);

export const BAD_JSON_VALUES = [
  ...BAD_STRINGS,
  ...['\ud800', null, true, 0, -1, 1.5, 2 ** 31, 2 ** 53 - 1, 1e308],
  ...[[], [null], ['\0'], [['VIC']], {}, { toString: 1 }],
  ...fc.sample(fc.jsonValue(), SAMPLING),
];

export const BAD_BODIES = [
  ...['', '{', 'null', '[]', '"text"', '{"amount":1e999}', '{"__proto__":{"a":1}}', '\0'],
  '['.repeat(30_000) + ']'.repeat(30_000),
  `{"a":"${'x'.repeat(200_000)}"}`,
  Buffer.from([0xff, 0xfe, 0xfd]),
];

export const BAD_HEADERS = [
  { 'content-type': 'application/json; charset=klingon' },
  { 'content-type': 'multipart/form-data' },
  { 'content-type': 'multipart/form-data; boundary=x' },
  { 'content-encoding': 'gzip' },
  { 'content-encoding': 'unheard-of' },
];

const jpeg = await sampleJpeg();

export const BAD_IMAGES = [
  Buffer.alloc(0),
  Buffer.from('not a picture'),
  jpeg.subarray(0, jpeg.length / 2),
  Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
  Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="99999" height="99999"/>'),
];
