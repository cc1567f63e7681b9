// Reads the seller's name: the answer when it was asked for, or else a plain introduction.
import { wordsOf } from '../clauses.js';
import { CONTACT } from '../contactDetails.js';
import { canBeName, capitalise, isSurelyName, nameWordsOf } from '../properNouns.js';
import { statesIn } from '../words/stateWords.js';
import { onlyValue } from './doubt.js';
import { isSmallTalk, withoutOpener, withoutThanks } from './smallTalk.js';

const SAYS_NAME = /(?:\bmy (?:full |first )?|^(?:the |full |first )?)name(?:'?s| is|:| -)? (.+)/i;
const INTRODUCES = /^(?:it'?s|it is|this is|i'?m|i am) (.+)|^(.+) (?:here|speaking)\b/i;
const ANSWERS = /^(?:(?:you can |u can |just )?call me|just|put|ask for) (.+)/i;
const AFTER_A_NAME = new RegExp(
  ` (?:from|in|here|speaking|is fine|by the way|btw|i|i'?m|rego|${CONTACT})\\b.*`,
  'i',
);

const nameIn = (text) => nameWordsOf(withoutThanks(text.replace(AFTER_A_NAME, '')));

/** The name that a clause introduces in so many words. */
function introducedIn(said, isAsked) {
  const named = SAYS_NAME.exec(said);
  const introduced = INTRODUCES.exec(said) ?? (isAsked ? ANSWERS.exec(said) : null);
  const match = named ?? introduced;
  if (!match) return null;
  const name = nameIn(match[1] ?? match[2]);
  // "I'm keen" and "it's spotless" are no names, so a lower-case one has to be a name we know.
  const mayBeAnyName = named || (isAsked && /^\p{Lu}/u.test(name[0] ?? ''));
  return (mayBeAnyName ? canBeName(name) : isSurelyName(name)) ? name : null;
}

/** A name given with no introduction: the first thing said, with nothing like it after. */
function bareName(clauses) {
  const [first, ...rest] = clauses.filter((clause) => !isSmallTalk(clause));
  if (!first || first.isQuestion) return null;
  const name = nameIn(withoutOpener(first.text));
  const isState = statesIn(wordsOf(name.join(' '))).some(
    ({ code, start }) => start > 0 || code !== 'VIC',
  );
  // "Smith, John" and "Dave and Sue" leave it open what to call them.
  const hasRival =
    name.length === 1 &&
    rest.some(({ text }) => canBeName(nameWordsOf(text.replace(/^and /i, ''))));
  return canBeName(name) && !isState && !hasRival ? name : null;
}

/** The seller's name, capitalised. */
export function readSellerName(clauses, question) {
  const isAsked = question === 'name';
  const names = clauses
    .filter(({ isQuestion }) => !isQuestion)
    .map(({ text }) => introducedIn(withoutOpener(text), isAsked))
    .filter(Boolean);
  if (names.length) return onlyValue(names.map(capitalise));
  const name = isAsked && bareName(clauses);
  return name ? capitalise(name) : undefined;
}
