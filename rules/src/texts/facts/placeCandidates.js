// Finds the runs of words that name a listed place, and weighs each against being a person's name.
import { placesNamed } from '../../places.js';
import { phrase, wordSet } from '../phrases.js';
import { isEveryday } from '../words/everydayWords.js';
import { GIVEN_NAMES, SURNAMES } from '../words/names.js';
import { canStartName, isUnfamiliar } from './name.js';

const LONGEST_PLACE_WORDS = 5;
export const CAPITALS = wordSet(
  'sydney melbourne melb brisbane brissy brissie perth adelaide hobart darwin canberra',
);
export const PREFIXES = wordSet(
  'north south east west upper lower mount mt port point lake western northern gold central',
);
export const SUFFIXES =
  wordSet(`north south east west heights park lakes waters coast hills hill rise central
  beach downs gardens grove springs vale valley creek bay ridge plains village fields views`);

export const LEAD_IN = phrase(
  'words that lead up to a place',
  `(?:in|from|frm|at|near|of|out|around|located|based|live|living|suburb|suburbs|town|location|area)(?: is| its| should be| to)?(?: actually)?(?: the| sunny)?$`,
  ['im in', 'suburb is'],
);
const NAME_LABEL = phrase(
  'a label that makes the next word a name',
  `(?:name|names|name is|im|i am|this is|mr|mrs|ms)$`,
  ['my name is'],
);

/** A place's span, lengthened by the state and postcode that follow it. */
export function withStateAndPostcode(message, span, states) {
  const within = {};
  let { to } = span;
  for (let step = 0; step < 3; step += 1) {
    const state = states.find(({ from }) => from === to);
    if (state) [within.state, to] = [state.code, state.to];
    else if (message.isUnclaimed(to) && /^\d{4}$/.test(message.plainAt(to)))
      [within.postcode, to] = [message.plainAt(to), to + 1];
    else if (message.isUnclaimed(to) && CAPITALS.has(message.plainAt(to))) to += 1;
  }
  return { within, to };
}

/** A span with the `places` that it names, or null. Its `end` is after any state and postcode, which pin it down. */
function candidateOf(message, span, states) {
  const plain = message.plainOf(span);
  // The table's spelling ignores other scripts, in which a word is the seller's name.
  const all = /^[a-z\d ]+$/.test(plain) ? placesNamed(plain) : [];
  const isPartOfLongerName =
    (message.continues(span.to) && SUFFIXES.has(message.plainAt(span.to))) ||
    (message.continues(span.from) && PREFIXES.has(message.plainAt(span.from - 1)));
  if (!all.length || isPartOfLongerName) return null;
  const { within, to } = withStateAndPostcode(message, span, states);
  const inState = all.filter(({ state }) => !within.state || state === within.state);
  const atPostcode = inState.filter(({ postcode }) => postcode === within.postcode);
  const places = atPostcode.length ? atPostcode : inState;
  return places.length
    ? { ...span, end: to, plain, places, isPinned: Boolean(within.state || atPostcode.length) }
    : null;
}

/** How likely it is that these words are the suburb, and not the seller's name or a plain word. */
export function scoreOf(message, candidate, { facts, wantsName }) {
  const { from, to, end, plain, places, isPinned } = candidate;
  const before = message.before(candidate, 4);
  const isLedUpTo = LEAD_IN.isIn(before);
  const isLast =
    !message.continues(end) || /^(?:near|thanks|cheers|mate|ta|area)$/.test(message.plainAt(end));
  const isWholeClause = !before && isLast;
  const followsName = message.continues(from) && canStartName(message.plainAt(from - 1));
  const home = places.find(({ state }) => state === facts.state);
  const { population } = home ?? places[0];
  const isEverydayWords = message.wordsIn(candidate).every((word) => isEveryday(word.plain));
  const endsAnswer = isLast && (isLedUpTo || followsName || before === 'its');
  if (isEverydayWords && !(isPinned || isWholeClause || endsAnswer)) return 0;
  if (NAME_LABEL.isIn(before) && to - from === 1 && wantsName && !isPinned) return 0;

  // A longer name is likelier, and of two that are otherwise equal the later one wins.
  let score = 2 * (to - from) + from / 100;
  if (isLedUpTo) score += /(?:near|of|around)$/.test(before) ? -2 : 5;
  if (isPinned) score += 5;
  if (isWholeClause) score += 3;
  if (isLast) score += 1;
  if (home) score += 2;
  if (population >= 1000) score += 1;
  if (CAPITALS.has(plain)) score -= isLedUpTo ? 5 : 2;
  if (!wantsName || isLedUpTo) return score + 2;

  // We asked for a name too, and many places are also names.
  const hasOtherName = message.words.some(
    (word, at) =>
      word.clause !== message.words[from].clause &&
      (GIVEN_NAMES.has(word.plain) || (at < from && isUnfamiliar(word.plain))),
  );
  const isBigSuburb = followsName && home && population > 5000 && !SURNAMES.has(plain);
  if (GIVEN_NAMES.has(plain)) score -= hasOtherName || isBigSuburb ? 2 : 6;
  else if (followsName && to - from === 1) {
    // A word that is taken for a surname by mistake is put right when we ask for the suburb.
    const followsFullName = message.continues(from - 1) && canStartName(message.plainAt(from - 2));
    if (followsFullName) score += SURNAMES.has(plain) ? 0 : 2;
    else if (SURNAMES.has(plain) || population < 200) score -= 3;
  }
  return score;
}

/** Each listed place whose name starts at a word, the longest first. */
export const candidatesAt = (message, at, states) =>
  message
    .spansFrom(at, LONGEST_PLACE_WORDS)
    .map((span) => candidateOf(message, span, states))
    .filter(Boolean);
