// Turns the word lists of this folder into sets and patterns.

/** The set of the words in a space-separated list. */
export const wordSet = (list) => new Set(list.trim().split(/\s+/));

/** A group that matches any of the comma-separated phrases, each of which may be a pattern. */
export const anyOf = (list) => {
  const phrases = list.trim().replace(/,\s+|\|\n\s*/g, '|');
  return `(?:${phrases.replace(/\s+/g, ' ')})`;
};

/** Finds any of the phrases, as whole words. */
export const containing = (list) => new RegExp(`\\b${anyOf(list)}\\b`);

/** Finds any of the phrases at the very start. */
export const startingWith = (list) => new RegExp(`^${anyOf(list)}\\b`);

/** Finds any of the phrases at the very end. */
export const endingWith = (list) => new RegExp(`\\b${anyOf(list)}$`);

/** Matches one of the phrases and nothing more. */
export const exactly = (list) => new RegExp(`^${anyOf(list)}$`);
