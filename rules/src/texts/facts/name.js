// Reads the seller's name, from an introduction, a signature or the answer to our question.
import { findBadge } from '../../models.js';
import { isOneSlipFrom } from '../../typed.js';
import { CONTACT, wordsOf } from '../Message.js';
import { phrase, wordSet } from '../phrases.js';
import { isEveryday } from '../words/everydayWords.js';
import { GIVEN_NAMES, SURNAMES } from '../words/names.js';
import { isFeatureWord } from './features.js';
import { isStateWord } from './state.js';
import { isCarWord } from './vehicle.js';

const LONGEST_NAME_WORDS = 5;
const TITLES = wordSet('mr mrs ms miss dr');
const SIGN_OFFS = wordSet('thanks thankyou you thx ta cheers regards rgds sincerely from');
const CARD_WORDS = wordSet(`${CONTACT} and of the ph m mob p e x xx`);

const NAME_LABEL = phrase(
  'a label before a name',
  `(?:(?:my|the|me|first|full) )?(?:name|names|nme|naem)(?: is| s| its)?(?: actually| spelt| spelled| should be| to)?, (?:(?:you can|just) )?call me, (?:i )?go by, (?:its |it is )?spelt`,
  ['my name is', 'call me'],
);
const SURNAME_LABEL = phrase(
  'a label before a surname',
  `(?:my )?(?:surname|last name|family name)(?: is)?(?: actually| spelt| spelled)?`,
  ['my surname is'],
);
const INTRODUCTION = phrase('words that may introduce a name', `im, i am, its, it is, this is`, [
  'this is',
]);

/** Whether a word has no meaning that we know of, and is spelt as a name could be. */
export const isUnfamiliar = (plain) =>
  /^\p{L}{2,24}$/u.test(plain) &&
  !/(.)\1\1/.test(plain) &&
  (plain.length === 2 || /[aeiouy]|[^a-z]/.test(plain)) &&
  plain !== CONTACT &&
  !(
    isEveryday(plain) ||
    isCarWord(plain) ||
    isStateWord(plain) ||
    isFeatureWord(plain) ||
    plain === 'somedate'
  );

export const canStartName = (plain) => GIVEN_NAMES.has(plain) || isUnfamiliar(plain);
const isSurname = (plain) => SURNAMES.has(plain) || canStartName(plain);
const isCapitalised = ({ typed }) => /^\p{Lu}/u.test(typed);

/** "mary-jane o'brien" as "Mary-Jane O'Brien". Capitals chosen with care (MacLeod, AJ) are kept. */
export const capitalise = (typed) =>
  typed.replace(/[^ ]{1,80}/g, (word) =>
    /^\p{Lu}.{0,80}\p{Ll}|^[A-Z][^AEIOUYLDGa-z]$/u.test(word)
      ? word
      : word.toLowerCase().replace(/(?<=^|-|^[od]'|^mc)\p{L}/gu, (letter) => letter.toUpperCase()),
  );

/** The name that starts at a word, or null. An everyday word (Guy, Hope, Will) must be all of its clause. */
export function nameAt(message, from) {
  const first = TITLES.has(message.plainAt(from)) && message.continues(from + 1) ? from + 1 : from;
  const start = message.plainAt(first);
  if (!message.isOpen(first) || !(canStartName(start) || (first > from && SURNAMES.has(start))))
    return null;
  let to = first + 1;
  const goesOn = (at) => {
    const plain = message.plainAt(at);
    if (
      isUnfamiliar(plain) ||
      (GIVEN_NAMES.has(plain) && !isEveryday(plain) && !isStateWord(plain))
    )
      return true;
    const isPart = SURNAMES.has(plain) || GIVEN_NAMES.has(plain) || /^[b-hj-tv-z]$/.test(plain);
    const isLast =
      !message.continues(at + 1) || /^(?:and|from|in|here)$/.test(message.plainAt(at + 1));
    return (
      isPart &&
      !isStateWord(plain) &&
      (isLast
        ? plain.length !== 2 || isCapitalised(message.words[at]) || start !== 'will'
        : !isEveryday(message.plainAt(at + 1)) || SURNAMES.has(message.plainAt(at + 1)))
    );
  };
  while (
    to - from < LONGEST_NAME_WORDS &&
    message.continues(to) &&
    !message.words[to].gap.includes('/') &&
    goesOn(to)
  )
    to += 1;
  const endsThere =
    !message.continues(to) ||
    /^(?:and|from|in|here|at|im|of|speaking|suburb|location)$/.test(message.plainAt(to));
  return endsThere || !isEveryday(start) ? { from, to, endsThere } : null;
}

export function foundName(message, span) {
  message.claim(span, 'name');
  return [{ name: 'name', value: capitalise(message.typedOf(span)), span }];
}

const isOneOf = (names, plain) => names.some((name) => wordsOf(name).includes(plain));

/** "Hi Amy" and "thanks Amy" speak to one of our staff. */
export function takeStaffNames(message, { staffNames, asked }) {
  message.words.forEach(({ plain }, at) => {
    const isAddress =
      /^(?:hi|hey|hello|morning|thanks|you|cheers|ta|thx|ok|worries)$/.test(
        message.plainAt(at - 1),
      ) && message.plainAt(at + 1) !== 'here';
    const isWholeText =
      message.words.length === 2 && GIVEN_NAMES.has(plain) && message.plainAt(0) !== 'ok';
    const isStaff =
      isOneOf(staffNames, plain) &&
      (isAddress ||
        (!asked.includes('name') &&
          !/^(?:is|im|its|am)$/.test(message.plainAt(at - 1)) &&
          message.plainAt(at + 1) !== 'here' &&
          !isEveryday(plain)));
    if (isStaff || (isAddress && isWholeText)) message.claim({ from: at, to: at + 1 }, 'smallTalk');
  });
}

/** Claims a signature with any business card after it. Gives its span, and its findings. */
export function readSignature(message, { expects, facts, question, pending }) {
  const { words } = message;
  if (expects('name') || expects('suburb')) return { findings: [] };
  for (let at = Math.max(1, words.length - 14); at < words.length; at += 1) {
    const { plain } = words[at];
    const isSignedOff =
      SIGN_OFFS.has(message.plainAt(at - 1)) &&
      (message.plainAt(at - 1) !== 'you' || message.plainAt(at - 2) === 'thank') &&
      (message.plainAt(at - 1) !== 'from' || message.startsClause(at - 1));
    const span = (isSignedOff || message.startsClause(at)) && nameAt(message, at);
    if (!span || isStateWord(plain) || (!isSignedOff && (findBadge(plain) || isCarWord(plain))))
      continue;
    const card = words.slice(span.to);
    const hasContact = card.some((word) => word.plain === CONTACT);
    const isCard = card.every(
      (word) =>
        CARD_WORDS.has(word.plain) ||
        (hasContact && isCapitalised(word) && !/\d/.test(word.plain) && !isStateWord(word.plain)),
    );
    const isOwn = isOneOf([facts.name ?? ''], plain);
    const isGiven =
      GIVEN_NAMES.has(plain) &&
      (isSignedOff || (isCapitalised(words[at]) && !isEveryday(plain) && question !== 'confirm'));
    if (
      !isCard ||
      (!(isOwn && (isSignedOff || question !== 'confirm')) &&
        !isGiven &&
        !(isCapitalised(words[at]) && (hasContact || isSignedOff)))
    )
      continue;
    const isNews = !facts.name && pending !== 'staff' && at > 1;
    const findings = isNews ? foundName(message, span) : [];
    message.claim({ from: at, to: words.length }, 'smallTalk');
    return { findings, signatureAt: at };
  }
  return { findings: [] };
}

/** "My name is Sam", "Sam here", "this is Sam". */
export function readIntroduction(message, { expects, facts, mayCorrect }) {
  const isOpenToIt = expects('name') || !facts.name || mayCorrect;
  const [surname] = message.find(SURNAME_LABEL);
  if (
    surname &&
    facts.name &&
    message.isOpen(surname.to) &&
    isSurname(message.plainAt(surname.to))
  ) {
    message.claim(surname, 'name');
    const [finding] = foundName(
      message,
      message.pieceAround({ from: surname.to, to: surname.to + 1 }, 1),
    );
    return [{ ...finding, value: `${facts.name.split(' ')[0]} ${finding.value}` }];
  }
  for (const label of message.find(NAME_LABEL).slice(0, 3)) {
    const span = nameAt(message, label.to);
    if (
      !span ||
      (label.plain.endsWith('me') &&
        !label.plain.endsWith('name') &&
        !(expects('name') && span.endsThere))
    )
      continue;
    message.claim(label, 'name');
    return foundName(message, span);
  }
  const starts = [
    ...message
      .find(INTRODUCTION)
      .map(({ to }) => to)
      .filter((at) => message.continues(at)),
    ...message.words.flatMap(({ plain }, at) =>
      plain === 'here' && message.continues(at) ? [at - 2, at - 1] : [],
    ),
  ];
  for (const at of starts.slice(0, 8)) {
    const span = nameAt(message, at);
    const plain = message.plainAt(at);
    if (!span || isStateWord(plain) || (isEveryday(plain) && !expects('name'))) continue;
    const saysIts =
      /^(?:its|is)$/.test(message.plainAt(at - 1)) && message.plainAt(at - 2) !== 'this';
    const isSure =
      GIVEN_NAMES.has(plain) ||
      (span.endsThere &&
        !saysIts &&
        (isCapitalised(message.words[at]) || /^(?:here|from|in)$/.test(message.plainAt(span.to))));
    if (!isSure || (saysIts && facts.name && !expects('name'))) continue;
    if (isOpenToIt) return foundName(message, span);
    if (isOneOf([facts.name], plain)) message.claim(span, 'smallTalk');
  }
  return [];
}

/** The name as an answer, or as a correction that differs from the one we hold by a slip. */
export function readBareName(message, { asked, about, wrong, facts, question }, hasSuburb) {
  const isAsked = asked.includes('name') || wrong.includes('name');
  const isOffered = hasSuburb && !facts.name;
  if (!isAsked && !isOffered && !about.includes('name') && question !== 'confirm') return [];
  const names = message
    .pieces()
    .slice(0, 8)
    .flatMap(({ from, to }) => {
      let at = from;
      while (
        at < to - 1 &&
        /^(?:and|im|i|am|its|it|is|this|just|ok|okay|oh|so|well|sure|me|actually)$/.test(
          message.plainAt(at),
        )
      )
        at += 1;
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
