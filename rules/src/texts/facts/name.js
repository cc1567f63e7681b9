// Reads the seller's name, from an introduction or the answer to our question.
import { isOneSlipFrom } from '../../typed.js';
import { CONTACT, DATE, wordsOf } from '../tokens.js';
import { phrase, wordSet } from '../phrases.js';
import { isEveryday } from '../words/everydayWords.js';
import { GIVEN_NAMES, SURNAMES } from '../words/names.js';
import { isCarWord } from './carNames.js';
import { isFeatureWord } from './features.js';
import { isStateWord } from './state.js';

const LONGEST_NAME_WORDS = 5;
const TITLES = wordSet('mr mrs ms miss dr');
const BEFORE_A_NAME = wordSet(
  'and im i am its it is this just ok okay oh so well sure me actually',
);
const AFTER_A_NAME = wordSet('and from in here at im of speaking suburb location living staying');

const NAME_LABEL = phrase(
  'a label before a name',
  `(?<!(?:her|his|their|wifes|husbands|owners) )(?:(?:my|the|me|first|full) )?(?:name|names|nme|naem)(?: is| s| its)?(?: actually| spelt| spelled| should be| to)?, (?:(?:you can|just) )?call me, ^(?:everyone|they|people) calls? me, (?:i )?go by, (?:its |it is )?spelt`,
  ['my name is', 'call me'],
);
const SURNAME_LABEL = phrase(
  'a label before a surname',
  `(?:my )?(?:surname|last name|family name)(?: is)?(?: actually| spelt| spelled)?`,
  ['my surname is'],
);
const INTRODUCTION = phrase(
  'words that may introduce a name',
  `im, i am, its, it is, this is, myself`,
  ['this is'],
);

/** Whether a word has no meaning that we know of, and is spelt as a name could be. */
export const isUnfamiliar = (plain) =>
  /^\p{L}{2,24}$/u.test(plain) &&
  !/(.)\1\1/.test(plain) &&
  (plain.length === 2 || /[aeiouy]|[^a-z]/.test(plain)) &&
  ![CONTACT, DATE].includes(plain) &&
  ![isEveryday, isCarWord, isStateWord, isFeatureWord].some((isKnown) => isKnown(plain));

export const canStartName = (plain) => GIVEN_NAMES.has(plain) || isUnfamiliar(plain);
const isSurname = (plain) => SURNAMES.has(plain) || canStartName(plain);
export const isCapitalised = ({ typed }) => /^\p{Lu}/u.test(typed);

/** "mary-jane o'brien" as "Mary-Jane O'Brien". Capitals chosen with care (MacLeod, AJ) are kept. */
export const capitaliseName = (typed) =>
  typed.replace(/[^ ]{1,80}/g, (word) =>
    /^\p{Lu}.{0,80}\p{Ll}|^[A-Z][^AEIOUYLDGa-z]$/u.test(word)
      ? word
      : word.toLowerCase().replace(/(?<=^|-|^[od]'|^mc)\p{L}/gu, (letter) => letter.toUpperCase()),
  );

const endsName = (message, at) => !message.continues(at) || AFTER_A_NAME.has(message.plainAt(at));

/** Whether a word after the first is still part of the name. */
function continuesName(message, at) {
  const plain = message.plainAt(at);
  if (!message.continues(at) || message.words[at].gap.includes('/') || isStateWord(plain))
    return false;
  if (isUnfamiliar(plain) || (GIVEN_NAMES.has(plain) && !isEveryday(plain))) return true;
  const isInitial = /^[b-hj-tv-z]$/.test(plain);
  if (!SURNAMES.has(plain) && !GIVEN_NAMES.has(plain) && !isInitial) return false;
  // Do is a surname, but "will do" is a promise.
  if (endsName(message, at + 1))
    return message.typedOf({ from: at - 1, to: at + 1 }).slice(1) !== 'ill do';
  const next = message.plainAt(at + 1);
  return !isEveryday(next) || SURNAMES.has(next);
}

/** The name that starts at a word, or null. An everyday word (Guy, Hope, Will) must be all of its clause. */
export function nameAt(message, from) {
  const hasTitle = TITLES.has(message.plainAt(from)) && message.continues(from + 1);
  const first = hasTitle ? from + 1 : from;
  const start = message.plainAt(first);
  if (!message.isUnclaimed(first) || !(hasTitle ? isSurname(start) : canStartName(start)))
    return null;
  let to = first + 1;
  while (to - from < LONGEST_NAME_WORDS && continuesName(message, to)) to += 1;
  const endsThere = endsName(message, to);
  return endsThere || !isEveryday(start) ? { from, to, endsThere } : null;
}

export function foundName(message, span) {
  message.claim(span, 'name');
  return [{ name: 'name', value: capitaliseName(message.typedOf(span)), span }];
}

/** Whether a word is in any of these names or texts. */
export const isOneOf = (names, plain) => names.some((name) => wordsOf(name).includes(plain));

/** Where we asked for a name, Victoria is not the state and Kai is not a misspelt Kia. */
function readNamesake(message) {
  const plain = message.plainAt(0);
  const isNamesake = GIVEN_NAMES.has(plain) && (isStateWord(plain) || isCarWord(plain));
  if (!isNamesake || !message.isUnclaimed(0)) return [];
  const to = continuesName(message, 1) ? 2 : 1;
  return endsName(message, to) ? foundName(message, { from: 0, to }) : [];
}

/** "My surname is Nair" completes the name that we hold. */
function readSurname(message, { facts }) {
  const [label] = facts.name ? message.find(SURNAME_LABEL) : [];
  if (!label || !message.isUnclaimed(label.to) || !isSurname(message.plainAt(label.to)))
    return null;
  message.claim(label, 'name');
  const span = message.pieceAround({ from: label.to, to: label.to + 1 }, 1);
  const [finding] = foundName(message, span);
  return [{ ...finding, value: `${facts.name.split(' ')[0]} ${finding.value}` }];
}

function readLabelledName(message, { expects }) {
  for (const label of message.find(NAME_LABEL).slice(0, 3)) {
    const span = nameAt(message, label.to);
    // "Call me Dave" gives a name, and "call me tomoz arvo" does not.
    const mayAskForCall = /\bme$/.test(label.plain);
    if (!span || (mayAskForCall && !(expects('name') && span.endsThere))) continue;
    message.claim(label, 'name');
    return foundName(message, span);
  }
  return null;
}

/** The words at which a name would start in "this is Sam", "Sam here" and "Sam from Geelong". */
function introducedAt(message) {
  const introduced = message.find(INTRODUCTION).map(({ to }) => to);
  const here = message.words.flatMap(({ plain }, at) =>
    plain === 'here' && message.continues(at) ? [at - 2, at - 1] : [],
  );
  const first = GIVEN_NAMES.has(message.plainAt(0)) && message.plainAt(1) === 'from' ? [0] : [];
  return [...introduced.filter((at) => message.continues(at)), ...here, ...first].slice(0, 8);
}

/** "My name is Sam", "Sam here", "this is Sam". */
export function readIntroduction(message, setting) {
  const { asksFor, expects, facts, mayCorrect } = setting;
  const labelled = readSurname(message, setting) ?? readLabelledName(message, setting);
  if (labelled) return labelled;
  const needsName = expects('name') || !facts.name;
  for (const at of introducedAt(message)) {
    const span = nameAt(message, at);
    const plain = message.plainAt(at);
    if (!span || isStateWord(plain) || (isEveryday(plain) && !expects('name'))) continue;
    const saysIts =
      /^(?:its|is)$/.test(message.plainAt(at - 1)) && message.plainAt(at - 2) !== 'this';
    const looksLikeName =
      isCapitalised(message.words[at]) || /^(?:here|from|in)$/.test(message.plainAt(span.to));
    const isSure = GIVEN_NAMES.has(plain) || (span.endsThere && !saysIts && looksLikeName);
    if (!isSure || (saysIts && !needsName)) continue;
    if (needsName || mayCorrect) return foundName(message, span);
    if (isOneOf([facts.name], plain)) message.claim(span, 'smallTalk');
  }
  return asksFor('name') && !mayCorrect ? readNamesake(message) : [];
}

/** The name as an answer, or as a correction that differs from the one we hold by a slip. */
export function readBareName(
  message,
  { asksFor, correctableFacts, deniedFacts, facts, question },
  hasSuburb,
) {
  const isAsked = asksFor('name') || deniedFacts.includes('name');
  const isOffered = hasSuburb && !facts.name;
  if (!isAsked && !isOffered && !correctableFacts.includes('name') && question !== 'confirm')
    return [];
  const names = message
    .pieces()
    .slice(0, 8)
    .flatMap((piece) => {
      const at = message.startAfter(piece, BEFORE_A_NAME);
      const span = nameAt(message, at);
      return span && (span.endsThere || GIVEN_NAMES.has(message.plainAt(at))) ? [span] : [];
    });
  const isGiven = ({ from }) => GIVEN_NAMES.has(message.plainAt(from));
  const held = wordsOf(facts.name ?? '');
  const isRespelt = (span) =>
    message
      .wordsIn(span)
      .some(({ plain }) =>
        held.some((word) => plain.startsWith(word) || isOneSlipFrom(plain, word)),
      );
  const span = isAsked
    ? (names.find(isGiven) ?? names[0])
    : names.find(
        (each) => isRespelt(each) || (isGiven(each) && !isEveryday(message.plainAt(each.from))),
      );
  return span ? foundName(message, span) : [];
}
