// Writes amounts that are spelt out ("eighty five thousand", "18 and a half grand") in digits.
import { NO_VALUE } from './figures.js';

const UNITS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

/** The value of each number word below a hundred. */
export const NUMBER_WORDS = new Map([
  ...UNITS.map((word, index) => [word, index]),
  ...TENS.map((word, index) => [word, (index + 2) * 10]),
  ['fourty', 40],
  ['ninty', 90],
]);

const SMALL = [...NUMBER_WORDS.keys()].join('|');
const SCALE = 'hundred|thousand|thou|grand|k';
const SPELT_AMOUNT = new RegExp(
  `\\b(?:${SMALL}|a(?= hundred| thousand)|hundred|(?<![\\d.,])\\d{1,3}(?= (?:hundred|thousand|and a half)))` +
    `(?:(?:[ -]|(?<=hundred|thousand) and |(?<=thousand), (?=\\w+ hundred))(?:${SMALL}|${SCALE}|and a half)\\b){1,12}`,
  'gi',
);

/** The value of up to two words below a hundred, or NaN: "eighteen five" is no number. */
function belowHundred(words) {
  const [first = 0, second, ...rest] = words.map((word) => NUMBER_WORDS.get(word) ?? Number(word));
  if (second === undefined) return first;
  return rest.length === 0 && first >= 20 && first % 10 === 0 && second < 10 ? first + second : NaN;
}

function belowThousand(words) {
  if (words.at(-1) === 'half') return belowThousand(words.slice(0, -1)) + 0.5;
  const at = words.indexOf('hundred');
  if (at < 0) return belowHundred(words);
  return (at ? belowHundred(words.slice(0, at)) : 1) * 100 + belowHundred(words.slice(at + 1));
}

function inDigits(phrase) {
  if (/thousand k$/i.test(phrase)) return `${inDigits(phrase.slice(0, -2))} km`;
  const words = phrase
    .toLowerCase()
    .split(/[ ,-]+/)
    .filter((word) => word !== 'and' && word !== 'a');
  const at = words.findIndex((word) => /^(?:thousand|thou|grand|k)$/.test(word));
  if (at < 0) return String(belowThousand(words) || phrase);
  const thousands = at ? belowThousand(words.slice(0, at)) : 1;
  const rest = belowThousand(words.slice(at + 1));
  // "Eighteen thousand five" may be 18,005 or 18,500.
  if (Number.isNaN(thousands + rest) || (rest > 0 && rest < 20)) return NO_VALUE;
  return words[at] === 'grand' ? `${thousands + rest / 1000} grand` : `${thousands * 1000 + rest}`;
}

/** The text with spelt amounts in digits. A garbled one becomes a figure that has no value. */
export const spellInDigits = (text) => text.replace(SPELT_AMOUNT, inDigits);
