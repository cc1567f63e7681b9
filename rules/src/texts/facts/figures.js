// Finds the figures in a text, each with its value and unit.
import { phrase } from '../phrases.js';
import { SPELT, TENS, valueOfSpelt } from './numberWords.js';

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
    mayBeYear: !unit && !groups.scale && /^(?:19[5-9]|20[0-3])\d$/.test(groups.digits),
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
