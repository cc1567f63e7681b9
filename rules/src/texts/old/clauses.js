// Cuts a text into clauses and words. Each reading is judged by the clause that it stands in.
import { UNKNOWN_EMOJI } from './tidyText.js';
import { startingWith } from './words/wordList.js';

// Commas and full stops between digits belong to the number.
const CLAUSE_END = new RegExp(
  `([\\n;!?|()${UNKNOWN_EMOJI}]+|[.,](?!\\d)|(?<!\\d)[.,]| -+ |` +
    ` (?=(?:and|but|so|because|cos|coz|though) ))`,
  'i',
);
const WORD = /[\p{L}\p{M}\d$]+(?:(?:'|(?<=\d)[.,](?=\d))[\p{L}\p{M}\d$]+)*/gu;
const DOTTED_LETTERS = /\b[a-z]\.[a-z]\b(?:\.[a-z]\b)?/gi;
const MARK_IN_A_PLATE =
  /(?<=\b[a-z]{3})(?: - |\.)(?=\d{3}(?![\w,]))|(?<=(?<![\w,])\d{3})(?: - |\.)(?=[a-z]{3}\b)/gi;
const DOTTED_ABBREVIATION = /\b(approx|no|reg|mr|mrs|ms|dr|mt)\.(?= ?\w)/gi;

const OPENS_A_QUESTION = startingWith(`
  (?:is|are|would|will|does|do|can|could|should|did) (?:it|that|this|you|u|they|i|we|anyone|
  \\S*\\d\\S*),
  why, what if, how come`);

/** The words of a text as they were typed. */
export const typedWordsOf = (text) => text.match(WORD) ?? [];

const plainWord = (word) =>
  word
    .normalize('NFD')
    .replace(/['\p{M}]/gu, '')
    .toLowerCase();

/** The words of a text in lower case, without apostrophes or accents. */
export const wordsOf = (text) => typedWordsOf(text).map(plainWord);

/**
 * The clauses of a tidied text: `text` and `typed` as written, `words` and `plain` in lower case.
 * A question mark covers only the clause that it ends.
 */
export function clausesOf(tidy) {
  const pieces = tidy
    .replace(DOTTED_LETTERS, (letters) => letters.replaceAll('.', ''))
    .replace(DOTTED_ABBREVIATION, '$1 ')
    .replace(MARK_IN_A_PLATE, ' ')
    .split(CLAUSE_END);
  const clauses = [];
  for (let index = 0; index < pieces.length; index += 2) {
    const text = pieces[index].trim();
    const words = wordsOf(text);
    const plain = words.join(' ');
    if (plain) {
      const isQuestion = OPENS_A_QUESTION.test(plain);
      clauses.push({ text, typed: typedWordsOf(text), words, plain, isQuestion });
    }
    if (pieces[index + 1]?.includes('?') && clauses.length) clauses.at(-1).isQuestion = true;
  }
  return clauses;
}
