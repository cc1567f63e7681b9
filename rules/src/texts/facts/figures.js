// Finds the figures in a text, in digits or spelt out ("18 and a half grand"), each with its value and unit.
import { phrase } from '../phrases.js';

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

export const NUMBER_WORD = [...NUMBER_WORDS.keys()].join('|');

/** The source of a pattern for two or more words that spell an amount. */
const SPELT =
  `(?:${NUMBER_WORD}|a(?= hundred| thousand| grand)|(?<!couple |few )hundred|\\d{1,3}(?= (?:hundred|and a half|thousand (?:and )?\\w{1,5} hundred)))` +
  `(?:(?: |(?<=hundred|thousand) and )(?:${NUMBER_WORD}|hundred|thousand|thou|grand|k|and a half|\\d(?= hundred))\\b){1,12}`;

/** The value of up to two words below a hundred, or NaN: "eighteen five" is not a number. */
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

/** The value of words that SPELT matches, or NaN. */
export function valueOfSpelt(spelt) {
  const words = spelt
    .replace('thousand k', 'thousand')
    .split(' ')
    .filter((word) => word !== 'and' && word !== 'a');
  const at = words.findIndex((word) => /^(?:thousand|thou|grand|k)$/.test(word));
  if (at < 0) return belowThousand(words);
  const thousands = at ? belowThousand(words.slice(0, at)) : 1;
  const rest = belowThousand(words.slice(at + 1));
  // "Eighteen thousand five" may be 18,005 or 18,500.
  return rest >= 1 && rest < 20 ? NaN : thousands * 1000 + (rest === 0.5 ? 500 : rest);
}

export const isYear = (plain) => /^(?:19[5-9]|20[0-3])\d$/.test(plain);

/** 2000 may be a price, but 2016 is a year. */
export const isRoundSum = (value) => value % 50 === 0;

const DIGITS =
  '\\d{1,3}[ ,]?(?:xxx|ooo)|\\d{1,3} 000|\\d{1,3} \\d{3}(?! ?k\\b| thou| grand)|\\d[\\d.,]{0,11}';
const KM = 'kl?ms?|kls|kmz|kms{2}|ks|kays|[ck]licks|kilo ?m[a-z]{1,7}|kilos';

const FIGURE = phrase(
  'a figure, with any unit',
  `(?<sign>(?:aud? ?|a)?\\$ ?|aud ?)?(?:(?<spelt>${SPELT}|(?:${TENS.join('|')}|ten|two|three)(?= to | or ))|(?<digits>${DIGITS}))(?: odd| ?ish)?(?: ?(?<scale>k|thousand|thous?|thou|grand|gs?))?(?: ?ish| odd)?(?: ?(?:(?<km>${KM})|(?<money>\\$(?! ?\\d)|dollars?|bucks|bux|aud)))?(?<offers>ono|neg)?`,
  ['$18,500ono', '85 000 kms', '142xxx', '18.5k', 'eighty five thousand', '12 grand'],
);

/** The value of digits as people group them, or NaN for a slip such as "18,50". */
function valueOfDigits({ digits, scale, km }) {
  if (/^0\d/.test(digits)) return NaN;
  const isThousands = scale || km === 'ks' || km === 'kays';
  if (isThousands && /^\d{1,3}(?:\.\d{1,3})?$/.test(digits)) return Math.round(digits * 1000);
  const whole = digits.replace(/xxx|ooo/, '000').replace(/\.00?$|(?<=\d{5}|,\d{3})\.\d$/, '');
  return /^(?:\d+|\d{1,3}(?:[, .]\d{3})+)$/.test(whole) ? Number(whole.replace(/\D/g, '')) : NaN;
}

function unitOf({ sign, scale = '', km, money, offers, spelt = '', digits = '' }) {
  if (sign || money || offers) return km ? 'mixed' : 'dollars';
  if (km || digits.endsWith('xxx')) return 'km';
  return scale.startsWith('g') || spelt.includes('grand') ? 'grand' : null;
}

function figureFrom(groups) {
  const unit = unitOf(groups);
  return {
    value: groups.spelt ? valueOfSpelt(groups.spelt) : valueOfDigits(groups),
    unit,
    mayBeYear: !unit && !groups.scale && isYear(groups.digits),
  };
}

/** Each unclaimed figure, as its span with `{ value, unit, mayBeYear }`. */
export const figuresIn = (message) =>
  message.find(FIGURE).map((span) => ({ ...span, ...figureFrom(span.groups) }));

/** The figure that these words are, or null if they are anything more or less. */
export function figureOf(plain) {
  FIGURE.regexp.lastIndex = 0;
  const match = FIGURE.regexp.exec(plain);
  return match?.[0] === plain ? figureFrom(match.groups) : null;
}
