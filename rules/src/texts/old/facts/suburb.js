// Reads the suburb: the answer when it was asked for, or else a plain "I live in Geelong".
import { wordsOf } from '../clauses.js';
import {
  capitalise,
  isCapitalised,
  isGivenName,
  isUnfamiliar,
  nameWordsOf,
} from '../properNouns.js';
import { statesIn } from '../words/stateWords.js';
import { anyOf, containing, exactly, wordSet } from '../words/wordList.js';
import { isDoubted, isNegated, onlyValue } from './doubt.js';
import { isSmallTalk, withoutOpener, withoutThanks } from './smallTalk.js';

const LONGEST_SUBURB_WORDS = 4;
const SAYS_HOME = new RegExp(
  `${anyOf(`(?:^|\\bi |\\bwe )live in, \\b(?:located|based|garaged) (?:in|at), \\bsuburb(?: is|:)?`)} (.+)`,
  'i',
);
const SAYS_WHERE = new RegExp(
  `\\b${anyOf(`i'?m, i am, we'?re, we are, car'?s, car is`)} (?:out |up |down |over )?(?:in|from) (.+)`,
  'i',
);
const LEADS_AN_ANSWER =
  /^(?:(?:it'?s|it is|i'?m|we'?re|car is|car'?s) )?(?:(?:out |up |down |over )?(?:in|at|from) )?/i;
const NAME_THEN_PLACE = /^(?:(?:it'?s|this is|i'?m) )?(\w+)(?: \w+)? (?:from|in) (.+)/i;
const STREET =
  /^(?:unit )?\d.* (?:st|street|rd|road|ave|avenue|dr|drive|ct|court|cres|crescent|pl|place|way|pde|parade|lane|close|hwy)\b ?/i;
const ENDS_IN_A_STREET = / (?:st|street|rd|road|ave|avenue|crescent|hwy)$/;
const AWAY = containing(
  'back, until, till, holidays?, away, visiting, this week, at the moment, atm, for work',
);
// Everyday words that are also parts of place names, as in The Gap, Mt Isa and Safety Bay.
const PLACE_WORDS = wordSet(`
  the st mt pt nth sth new old top long white black blue red grey silver town city centre junction
  why mile happy airport liberty of little high main green golden waters banks wells hope rest`);
const EVERYDAY_TOWNS = exactly('sale, the (?:gap|entrance|rocks|oaks)');
const TOO_WIDE = exactly(`
  (?:the )?(?:north|south|east|west|bush|coast|hills|sticks|outback)(?:ern| side|side)?,
  (?:north|south|east|west)ern (?:suburbs|sydney|melbourne), the \\w+s of \\w+`);
const NO_SUBURB_UNASKED = exactly(`
  sydney, melbourne, melb, brisbane, brissy, perth, adelaide, canberra, hobart, darwin, tassie, oz,
  bali, nz, new zealand, europe, asia, london, japan, china, india, thailand, america, fiji,
  singapore, vietnam, canada, (?:the )?(?:uk|usa|us)`);

/** The suburb in "Geelong VIC 3220 thanks", as typed words, or null. */
function placeIn(text) {
  const typed = nameWordsOf(
    withoutThanks(text)
      .replace(/ (?:near|area)\b.*/i, '')
      .replace(/^\d{4} | \d{4}(?=$| [a-z]{2,3}$)/i, ''),
  );
  const state = statesIn(typed.map((word) => wordsOf(word).join(''))).find(
    ({ end }) => end === typed.length,
  );
  const place = typed.slice(0, state?.start);
  const plain = place.join(' ').toLowerCase();
  const isPlace =
    place.length <= LONGEST_SUBURB_WORDS &&
    place.some(isUnfamiliar) &&
    place.every((word) => isUnfamiliar(word) || PLACE_WORDS.has(word.toLowerCase())) &&
    !TOO_WIDE.test(plain) &&
    !ENDS_IN_A_STREET.test(plain);
  return isPlace || EVERYDAY_TOWNS.test(plain) ? place : null;
}

function statedIn({ text }, isAsked, isAway) {
  const said = withoutOpener(text);
  const home = SAYS_HOME.exec(said);
  const introduction = NAME_THEN_PLACE.exec(said);
  const where =
    SAYS_WHERE.exec(said)?.[1] ?? (introduction && isGivenName(introduction[1]) && introduction[2]);
  const place = (home || where) && placeIn(home?.[1] ?? where);
  if (!place || (isAway && !home)) return null;
  if (isAsked) return place;
  // Unasked, only capitals tell "I'm in Orange" from "I'm in strife".
  const isProper = home || place.every(isCapitalised);
  return isProper && !NO_SUBURB_UNASKED.test(place.join(' ').toLowerCase()) ? place : null;
}

/** A suburb given with no introduction: the first thing said, after any street address. */
function bareSuburb(clauses) {
  const [first, second] = clauses
    .filter((clause) => !isSmallTalk(clause))
    .map(({ text }) => withoutOpener(text).replace(STREET, ''))
    .filter(Boolean);
  return first && !/^or /i.test(second ?? '') ? placeIn(first.replace(LEADS_AN_ANSWER, '')) : null;
}

/** The suburb, capitalised, without its state or postcode. */
export function readSuburb(clauses, question) {
  const isAsked = question === 'suburb';
  const isAway = clauses.some(({ plain }) => AWAY.test(plain));
  const sure = clauses.filter(
    (clause, index) =>
      !clause.isQuestion && !isNegated(clause.plain) && !isDoubted(clauses, index, 'suburb'),
  );
  const places = sure.map((clause) => statedIn(clause, isAsked, isAway)).filter(Boolean);
  const bare =
    isAsked &&
    !isAway &&
    (sure[0] === clauses[0] || /^not \S+$/.test(clauses[0].plain)) &&
    bareSuburb(sure);
  return onlyValue([...places, ...(bare ? [bare] : [])].map(capitalise));
}
