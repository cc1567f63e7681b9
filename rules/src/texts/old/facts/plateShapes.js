// What a number plate looks like, and what only looks like one.
import { exactly } from '../words/wordList.js';

// The general issues of every state, past and present: A is a letter and N a digit.
const STANDARD_SHAPES = new Set(
  'AANNAA AAANNA AAANNN NAANAA NNNAAA NNNAAN NAAANNN ANNNAAA ANNAA AANNNN NAANNN'.split(' '),
);

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
const DATE_OR_MEASURE = exactly(`
  \\d{1,2}(?:st|nd|rd|th)?${MONTH}[a-z]*\\d*, ${MONTH}(?:\\d{1,2}|20\\d\\d),
  (?:january|february|march|april|june|july|august|sept|september|october|november|december)\\d+,
  \\d+(?:k|ks|kms?|klms?|kgs?|kw|kwh|hp|cc|ltr?|mths?|months?|m|yrs?|years?|wks?|weeks?|days?|hrs|
  mins?|am|pm|st|nd|rd|th|ono|neg|aud|ish|kph|mph|grand|wd|cyl|dr|door|seats?|seater),
  (?:aud|exp)\\d+, [a-z]{2}\\d\\d[ap]m, 2(?:day|moro|morrow|nite|night), 4sale`);

/** Whether a lower-case word has the shape of a general-issue plate. */
export const hasStandardShape = (word) =>
  STANDARD_SHAPES.has(word.replace(/[a-z]/g, 'A').replace(/\d/g, 'N'));

/** Whether a lower-case word could be on a plate at all. Personalised ones run to 9 characters. */
export const canBePlate = (word) => /^[a-z\d]{2,9}$/.test(word) && !DATE_OR_MEASURE.test(word);
