// Finds the figures in a clause, with the unit of each and the words on either side.
import { wordsOf } from './clauses.js';
import { MAKE_WORDS } from './words/carWords.js';

/** A figure whose value cannot be read. */
export const NO_VALUE = '0,0';

const DIGITS = '\\d{1,3} \\d{3}(?![\\d,]| ?k\\b)|\\d{1,3} 000|\\d+(?:[.,]\\d+)*';
const KM = "kl?m'?s|kl?m|kls|kmz|k's|ks|kays|clicks|kilo ?m[a-z]+|kilos|klicks";
const FIGURE = new RegExp(
  `(?<![\\p{L}\\d.,$])(?<sign>(?:au?|aud ?)?\\$ ?|aud ?)?(?<digits>${DIGITS})` +
    `(?: ?(?<scale>k|thousand|thous?|grand|gs?)(?!'s))?` +
    `(?: ?(?:(?<km>${KM})|(?<money>\\$(?!\\d)|dollars?|bucks|bux|aud)))?` +
    `(?=ono\\b|neg\\b|ish\\b|[^\\p{L}\\d]|$)(?![.,]\\d)`,
  'giu',
);
const DATE_OR_TIME = /\b\d{1,2}(?:[/.-]\d{1,2}[/.-]\d{2,4}|\/\d{4}|\/\d\d(?![\dk,])|:\d\d)\b/gi;
const MODEL_NUMBER = /\b([a-z]+) (?:\d{1,3}|[1-5]500|[2-5]00[78])\b(?![,.]\d| 000| ?k)/gi;

const END = '\\$?\\d[\\d,.]{0,9}(?: ?(?:k|grand|thousand|000)\\b)?';
const RANGE = new RegExp(
  `(?<![\\w,.])(?:between ${END} (?:and|&) |${END}(?:[-/]| ?kms? (?:to|or) | (?:to|or) | - (?=\\$?\\d+ ?k\\b)))${END}`,
  'gi',
);

/** The text with each range or pair ("80-90k", "18 or 19 grand") as one figure that has no value. */
export const maskRanges = (text) =>
  text.replace(RANGE, (range) => (/k|\d{3}|\$|grand/i.test(range) ? NO_VALUE : range));

/** The value of digits as people group them, or NaN for a slip such as "18,50". */
function valueOf(digits, scale) {
  if (/^0\d/.test(digits)) return NaN;
  if (/^\d{1,3}(?:\.\d{1,3})?$/.test(digits) && scale) return Math.round(Number(digits) * 1000);
  const whole = digits.replace(/\.00?$|(?<=\d{5}|,\d{3})\.\d$/, '');
  return /^(?:\d+|\d{1,3}(?:[, .]\d{3})+)$/.test(whole) ? Number(whole.replace(/\D/g, '')) : NaN;
}

function unitOf({ sign, scale = '', km, money }) {
  if (sign || money) return km ? 'mixed' : 'dollars';
  if (km) return 'km';
  return /^g/i.test(scale) ? 'grand' : null;
}

const isYear = ({ digits, scale }, unit) =>
  !unit && !scale && /^(?:19[5-9]|20[0-3])\d$/.test(digits);

/** Each figure in a clause's text, as `{ value, unit, mayBeYear, before, after }`. */
export function figuresIn(clauseText) {
  const text = clauseText
    .replace(DATE_OR_TIME, 'date')
    .replace(MODEL_NUMBER, (model, make) => (MAKE_WORDS.has(make.toLowerCase()) ? make : model));
  const matches = [...text.matchAll(FIGURE)];
  const endOf = (match) => (match ? match.index + match[0].length : 0);
  const wordsIn = (start, end) =>
    wordsOf(
      text
        .slice(start, end)
        .replace(/[<>+%€£]/g, ' symbol ')
        .replace(/\$/g, ' price '),
    );
  return matches.map((match, index) => {
    const unit = unitOf(match.groups);
    return {
      value: valueOf(match.groups.digits, match.groups.scale),
      unit,
      mayBeYear: isYear(match.groups, unit),
      before: wordsIn(endOf(matches[index - 1]), match.index),
      after: wordsIn(endOf(match), matches[index + 1]?.index),
    };
  });
}
