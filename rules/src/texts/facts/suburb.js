// Reads the suburb, which sellers give before, after or without their name.
import { placeMisspeltAs } from '../../places.js';
import { spellingKey } from '../../typed.js';
import { phrase, wordSet } from '../phrases.js';
import { isEveryday } from '../words/everydayWords.js';
import { GIVEN_NAMES, SURNAMES } from '../words/names.js';
import { capitaliseName, foundName, isCapitalised, isUnfamiliar, nameAt } from './name.js';
import {
  CAPITALS,
  LEAD_IN,
  PREFIXES,
  SUFFIXES,
  candidatesAt,
  scoreOf,
  withStateAndPostcode,
} from './placeCandidates.js';
import { statesIn } from './state.js';

const MOST_WORDS_SEARCHED = 30;
const BEFORE_A_PLACE = wordSet('and its it is the but actually just near');
const SAYS_WHERE = phrase(
  'words that say, unasked, where the car or its seller is',
  `(?:im|i am|we are|were|live|living|lives|staying|located|based|its|cars|car is|it is|kept|garaged|parked|pick ?up)(?: out| up| down| over| here| now| actually)? (?:in|at|from), located, location(?: is)?, (?<label>suburb(?: is| should be)?(?: actually)?), ^(?:from|in)`,
  ['car is in', 'suburb is'],
);
const STREET = phrase(
  'a street address, or whose house it is',
  `(?:unit )?\\d{1,4}[a-z]?(?: \\d{1,4})?(?: [a-z]{2,15}){1,2}? (?:st|street|rd|road|ave|avenue|dr|drive|ct|court|cres|crescent|pl|lane|pde|parade|way|cl|close|hwy),
  at (?:my |our )?(?:mums|dads|parents|sisters|brothers|sons|daughters|mates|partners)(?: place| house)?`,
  ['12 Smith St', 'at my mums place'],
);

/** The least score at which a place is taken as the answer. */
const LIKELY = 4;

/** Claims a suburb. `places` are those that it could be, and `isKnown` says that it was spelt as they are. */
function foundSuburb(message, span, value, places, { facts }, isKnown = true) {
  message.claim({ from: span.from, to: span.end ?? span.to }, 'place');
  const near = places.length > 1 ? places.filter(({ state }) => state === facts.state) : places;
  const place = near.length === 1 ? near[0] : null;
  const finding = { name: 'suburb', value, span, place, isKnown };
  // "Kyle Karratha" was a name and a suburb, if the suburb then turns out to be Karratha.
  const [, name] = /^(.+) (?=\S)/.exec(facts.name ?? '') ?? [];
  const wasSurname =
    name && spellingKey(facts.name.slice(name.length)) === message.plainOf(span, '');
  return wasSurname && !facts.suburb ? [finding, { name: 'name', value: name, span }] : [finding];
}

function foundListed(message, candidate, setting) {
  const home = candidate.places.find(({ state }) => state === setting.facts.state);
  const { name } = home ?? candidate.places[0];
  // The table has only Ballarat Central for someone who says Ballarat.
  const value = / (?:central|city)$/.test(candidate.plain)
    ? name
    : name.replace(/ (?:Central|City)$/, '');
  return foundSuburb(message, candidate, value, candidate.places, setting);
}

/** The listed place that answers our question. It is read first, since it may hold any word at all. */
export function readAskedSuburb(message, setting) {
  const { asksFor, deniedFacts, facts, mayCorrect } = setting;
  if (!setting.expects('suburb') || (deniedFacts.length && !deniedFacts.includes('suburb')))
    return [];
  const wantsName = setting.expects('name') && !deniedFacts.includes('suburb');
  const needsOnlyName = asksFor('name') && facts.suburb && !mayCorrect;
  message.take(STREET, 'smallTalk');
  const states = statesIn(message);
  const [best] = message
    .positions(MOST_WORDS_SEARCHED)
    .flatMap((at) => candidatesAt(message, at, states))
    .filter((each) => !states.some(({ from, to }) => from <= each.from && to >= each.to))
    .filter(
      (each) =>
        !needsOnlyName ||
        spellingKey(each.plain) === spellingKey(facts.suburb) ||
        LEAD_IN.isIn(message.before(each, 4)),
    )
    .map((each) => ({ ...each, score: scoreOf(message, each, { facts, wantsName }) }))
    .sort((one, other) => other.score - one.score);
  return best?.score >= LIKELY ? foundListed(message, best, setting) : [];
}

/** A suburb that is misspelt, or newer than the table. */
function readUnlistedAt(message, from, states, setting) {
  const isPlaceWord = (plain) =>
    isUnfamiliar(plain) ||
    PREFIXES.has(plain) ||
    SUFFIXES.has(plain) ||
    (SURNAMES.has(plain) && plain.length > 3) ||
    CAPITALS.has(plain);
  const span = message
    .spansFrom(from, 4)
    .find((each) => message.wordsIn(each).every(({ plain }) => isPlaceWord(plain)));
  if (!span || (span.to === from + 1 && isEveryday(message.plainAt(from)))) return [];
  const { within, to } = withStateAndPostcode(message, span, states);
  if (message.continues(to) && !/^(?:and|near|area|its|in|im)$/.test(message.plainAt(to)))
    return [];
  const meant = placeMisspeltAs(message.plainOf(span), within.state ?? setting.facts.state);
  const value = meant?.name ?? capitaliseName(message.typedOf(span));
  return foundSuburb(message, { ...span, end: to }, value, meant ? [meant] : [], setting, false);
}

/** Where a place would start in "Col from Dubbo" and "Col here from Dubbo". */
function placeAfterName(message, last) {
  const at = last + (message.plainAt(last + 1) === 'here' ? 2 : 1);
  return /^(?:from|in|at)$/.test(message.plainAt(at)) ? [{ to: at + 1, groups: {} }] : [];
}

/** Where more words follow, they may show that it is a plain word or only a visit: "in Orange until May". */
const isWhereItIsKept = (message, { end, plain }) =>
  !message.continues(end) ||
  (!isEveryday(plain) && !/^(?:for|until|till?|this|at|on)$/.test(message.plainAt(end)));

/** A place that was offered unasked, or one that answers our question but is not in the table. */
export function readOtherSuburb(message, setting, hasName) {
  const { facts, question, mayCorrect } = setting;
  const states = statesIn(message);
  const isAsked = setting.asksFor('suburb') || setting.deniedFacts.includes('suburb');
  const afterName = message.words.flatMap(({ role }, at) =>
    role === 'name' ? placeAfterName(message, at) : [],
  );
  for (const lead of [...afterName, ...message.find(SAYS_WHERE)].slice(0, 4)) {
    if (facts.suburb && !mayCorrect && !lead.groups.label && !isAsked) continue;
    const [listed] = candidatesAt(message, lead.to, states);
    const isClear = listed && isWhereItIsKept(message, listed);
    if (isClear && CAPITALS.has(listed.plain) && !isAsked) message.claim(listed, 'smallTalk');
    else if (isClear) return foundListed(message, listed, setting);
    const unlisted =
      isAsked || lead.groups.label ? readUnlistedAt(message, lead.to, states, setting) : [];
    if (unlisted.length) return unlisted;
  }

  for (const piece of message.pieces().slice(0, 8)) {
    const at = message.startAfter(piece, BEFORE_A_PLACE);
    const [listed] = question === 'confirm' || hasName ? candidatesAt(message, at, states) : [];
    const isWhole =
      listed?.end >= piece.to && !isEveryday(listed.plain) && !CAPITALS.has(listed.plain);
    if (isWhole && (mayCorrect || !facts.suburb)) return foundListed(message, listed, setting);
    const isLeftOver = isAsked && (hasName || !setting.asksFor('name'));
    const unlisted = isLeftOver ? readUnlistedAt(message, at, states, setting) : [];
    if (unlisted.length) return unlisted;
  }
  return [];
}

/** "Dave, Fremantle" at the end of a text is a name and a suburb even before we ask. */
export function readUnaskedNameAndSuburb(message, setting) {
  const { words } = message;
  const states = statesIn(message);
  for (let at = Math.max(1, words.length - 8); at < words.length; at += 1) {
    const [place] = candidatesAt(message, at, states);
    const piece =
      place && message.isUnclaimed(at - 1) && message.pieceAround({ from: at - 1, to: at });
    if (!piece || message.continues(place.end)) continue;
    if (SURNAMES.has(place.plain) && message.continues(at)) continue;
    const name = { from: piece.from, to: at };
    const isName =
      GIVEN_NAMES.has(message.plainAt(name.from)) ||
      (message.startsClause(at) && isCapitalised(words[name.from]));
    if (isName && nameAt(message, name.from)?.to >= at && at - name.from < 4) {
      return [...foundName(message, name), ...foundListed(message, place, setting)];
    }
  }
  return [];
}

const SMALLEST_MISSPELT_TOWN = 2000;

/** In "john smith frankstn", the last word of what looks like a name is a misspelt suburb. */
export function readSuburbAfterName(message, setting, name) {
  const span = { from: name.span.to - 1, to: name.span.to };
  const plain = message.plainOf(span);
  if (span.from === name.span.from || SURNAMES.has(plain) || !isUnfamiliar(plain)) return [];
  const meant = placeMisspeltAs(plain, setting.facts.state);
  if (!(meant?.population >= SMALLEST_MISSPELT_TOWN)) return [];
  name.value = capitaliseName(message.typedOf({ from: name.span.from, to: span.from }));
  return foundSuburb(message, span, meant.name, [meant], setting, false);
}

const DISTRICT = phrase(
  'the district or postcode that follows a suburb',
  `(?:near|in|outside(?: of)?|(?:just )?(?:north|south|east|west|out) of|on the) (?!the )[a-z]{3,20}(?: coast| peninsula)?$, (?:post ?code (?:is )?)?\\d{4}$, ^(?:${[...CAPITALS].join('|')})$, (?:is my )?(?:suburb|area|(?:full )?name)(?: is)?$`,
  ['near Geelong', 'postcode 3199'],
);

/** Claims what only says where the suburb is. */
export function takeDistrict(message) {
  message.take(DISTRICT, 'place');
  for (const span of statesIn(message)) message.claim(span, 'place');
}
