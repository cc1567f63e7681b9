// Reads the year in which a car was built.
import { phrase } from '../phrases.js';
import { NUMBER_WORD, isRoundSum, isYear, valueOfSpelt } from './figures.js';

const MOST_YEARS = 12;

const YEAR = phrase('a year', `(?:my)?(?:19[5-9]|20[0-3])\\d, (?:my)?[0-29]\\d`, ['2016', '08']);
const LABEL = phrase(
  'a label before a year',
  `(?:year|yr|built|build|made|manufactured|model)(?: is| in| date| its| should be| to| actually){0,3}(?: an?)?$,
  (?:its|it is|is|cars)(?: actually)? an?$`,
  ['year is', 'its a'],
);
const ANOTHER_DATE = phrase(
  'words before a year that is not the build year',
  `(?:since|until|till?|(?<!built |made |manufactured |new )in|from(?<!its from)|expires?|rego|due|bought|of|not|or|
  [a-z]{3,7}(?:ber|ary)|march|april|may|june|july|august)$`,
  ['had it since', 'rego until March'],
);

const SPOKEN_YEAR = phrase(
  'a year as dictation spells it',
  `(?<century>two thousand(?: and)?|twenty(?= (?:ten|eleven|twelve|twenty|[a-z]{3,5}teen)\\b)|nineteen(?= [a-z]{3,5}ty\\b)) (?<rest>(?:${NUMBER_WORD})(?:(?<=ty) (?:${NUMBER_WORD}))?)(?! (?:hundred|thousand|grand|k)\\b)`,
  ['two thousand and four', 'twenty sixteen', 'nineteen ninety eight'],
);

export const readSpokenYears = (message) =>
  message.take(SPOKEN_YEAR, 'fact').map((span) => ({
    name: 'year',
    value: (span.groups.century === 'nineteen' ? 1900 : 2000) + valueOfSpelt(span.groups.rest),
    span,
  }));

export const isYearAt = (message, at) => isYear(message.plainAt(at));

/** Read after the make and model, beside which even "08" is a year. */
export function readYears(message, { expects, question }, namesCar) {
  const isExpected = expects('year') || question === 'confirm';

  function isBuildYear(span, digits) {
    const [before, after] = [message.before(span), message.after(span)];
    const isFigure =
      /^(?:or|to|k|kms?|ono|dollars|bucks|thousand|grand|months?|years?)\b|^\d{3}$/.test(after);
    if (ANOTHER_DATE.isIn(before) || isFigure) return false;
    const isLabelled = LABEL.isIn(before) || /^(?:model|build)\b/.test(after);
    const isBesideCar = message.isBeside(span, 'make', 'vehicle');
    const mayBePrice = isRoundSum(digits);
    if (digits.length === 4)
      return isLabelled || isBesideCar || isExpected || (namesCar && !mayBePrice);
    // Two digits could be any count, so they need more beside them.
    const leadsToCar = ['make', 'vehicle'].includes(message.roleAt(span.to));
    if (leadsToCar && !message.startsClause(span.to)) return true;
    const endsAnswer = !after && (isLabelled || isBesideCar || message.words.length === 1);
    return isExpected && (after === 'model' || endsAnswer);
  }

  return message
    .find(YEAR)
    .slice(0, MOST_YEARS)
    .flatMap((span) => {
      const digits = span.plain.replace('my', '');
      if (!isBuildYear(span, digits)) return [];
      message.claim(span, 'fact');
      return [{ name: 'year', value: Number(digits.padStart(4, digits < 40 ? '20' : '19')), span }];
    });
}
