// Tells the name that signs a text from the name of a staff member whom it greets or thanks.
import { findBadge } from '../../models.js';
import { placesNamed } from '../../places.js';
import { wordSet } from '../phrases.js';
import { CONTACT } from '../tokens.js';
import { isEveryday } from '../words/everydayWords.js';
import { GIVEN_NAMES } from '../words/names.js';
import { isCarWord } from './carNames.js';
import { canStartName, foundName, isCapitalised, isOneOf, nameAt } from './name.js';
import { isStateWord } from './state.js';

const LONGEST_SIGNATURE_WORDS = 14;
const GREETINGS = wordSet('hi hey hello morning thanks you cheers ta thx worries');
const INTRODUCTIONS = wordSet('is im its am');
const SIGN_OFFS = wordSet('thanks thankyou thx ta cheers regards rgds sincerely');
const CARD_WORDS = wordSet(`${CONTACT} and of the ph m mob p e x xx`);

/** "Hi Amy" and "thanks Amy" speak to one of our staff. */
export function takeStaffNames(message, { staffNames, asksFor, ourTexts, facts }) {
  message.words.forEach(({ plain }, at) => {
    const before = message.plainAt(at - 1);
    if (INTRODUCTIONS.has(before) || message.plainAt(at + 1) === 'here') return;
    const isGreeted = GREETINGS.has(before);
    const isStaff =
      isOneOf(staffNames, plain) && (isGreeted || !(asksFor('name') || isEveryday(plain)));
    // Staff may sign a text with another name than their account's.
    const hasSignedOurs =
      isGreeted &&
      GIVEN_NAMES.has(plain) &&
      !isEveryday(plain) &&
      !isOneOf([facts.name ?? ''], plain) &&
      ((asksFor('suburb') && !asksFor('name')) || isOneOf(ourTexts, plain));
    const isOnlyGreeting =
      isGreeted &&
      message.words.length === 2 &&
      !message.startsClause(at) &&
      GIVEN_NAMES.has(plain);
    if (isStaff || hasSignedOurs || isOnlyGreeting)
      message.claim({ from: at, to: at + 1 }, 'smallTalk');
  });
}

function followsSignOff(message, at) {
  const before = message.plainAt(at - 1);
  if (before === 'you') return message.plainAt(at - 2) === 'thank';
  return SIGN_OFFS.has(before) || (before === 'from' && message.startsClause(at - 1));
}

/** Whether words are only contact details, with perhaps a job title and a business name. */
function isBusinessCard(words, hasContact) {
  const isTitle = (word) =>
    isCapitalised(word) && !/\d/.test(word.plain) && !isStateWord(word.plain);
  return words.every((word) => CARD_WORDS.has(word.plain) || (hasContact && isTitle(word)));
}

/** The name with which a signature starts at a word, or null. */
function signerAt(message, at, { facts, question }) {
  const word = message.words[at];
  const { plain } = word;
  const isSignedOff = followsSignOff(message, at);
  const span =
    (isSignedOff || message.startsClause(at)) && !isStateWord(plain) && nameAt(message, at);
  if (!span) return null;
  const rest = message.words.slice(span.to);
  const hasContact = rest.some((each) => each.plain === CONTACT);
  if (!isBusinessCard(rest, hasContact)) return null;

  const isOwn = isOneOf([facts.name ?? ''], plain);
  if (isSignedOff) return isOwn || GIVEN_NAMES.has(plain) || isCapitalised(word) ? span : null;
  // At the read-back, a name by itself is a correction.
  if (findBadge(plain) || isCarWord(plain) || (question === 'confirm' && !hasContact)) return null;
  // In "Bill, Elizabeth" the second is a suburb.
  if (canStartName(message.plainAt(at - 1)) && placesNamed(plain).length) return null;
  const isLikelyName = hasContact || (GIVEN_NAMES.has(plain) && !isEveryday(plain));
  return isOwn || (isCapitalised(word) && isLikelyName) ? span : null;
}

/** Claims a signature. It gives the seller a name, but never replaces one. */
export function readSignature(message, setting) {
  const { expects, facts, pending, ourTexts } = setting;
  const { length } = message.words;
  if (expects('name') || expects('suburb')) return { findings: [] };
  for (let at = Math.max(1, length - LONGEST_SIGNATURE_WORDS); at < length; at += 1) {
    const span = signerAt(message, at, setting);
    if (!span) continue;
    const mayBeStaff = pending === 'staff' || at === 1 || isOneOf(ourTexts, message.plainAt(at));
    const findings = facts.name || mayBeStaff ? [] : foundName(message, span);
    message.claim({ from: at, to: length }, 'smallTalk');
    return { findings, signatureAt: at };
  }
  return { findings: [] };
}
