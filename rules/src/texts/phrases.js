// The reader's patterns. Each has a name and examples, and a test checks that it matches them and
// that it repeats nothing without a bound. They run over a message's words, one clause to a line.

/** Every pattern, as `{ name, regexp, examples }`. */
export const PHRASES = [];

/** The set of the words in a space-separated list. */
export const wordSet = (list) => new Set(list.trim().split(/\s+/));

/** A group that matches any of the comma-separated alternatives. */
export function anyOf(list) {
  const alternatives = list.trim().replace(/,\s+|\|\n */g, '|');
  return `(?:${alternatives.replace(/\s+/g, ' ')})`;
}

/** Up to `count` words of the same clause, each with its leading space, but no figure or plate. */
export const anyWords = (count) => `(?: [a-z]{1,30}(?!\\S)){0,${count}}`;

/** Words of any kind, and no more of them than it takes. */
export const fewWords = (count) => `(?: \\S{1,30}){0,${count}}?`;

/** A pattern of whole words. `^` and `$` are the ends of a clause, or of what is left of it. */
export function phrase(name, alternatives, examples) {
  const regexp = new RegExp(`(?<!\\S)${anyOf(alternatives)}(?!\\S)`, 'gm');
  const pattern = { name, regexp, examples, isIn: (plain) => plain.search(regexp) >= 0 };
  PHRASES.push(pattern);
  return pattern;
}
