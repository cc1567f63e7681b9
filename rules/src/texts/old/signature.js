/* eslint-disable regexp/no-super-linear-backtracking */
// Separates what a seller says from how they sign it.
import { typedWordsOf, wordsOf } from './clauses.js';
import { CONTACT } from './contactDetails.js';
import { canBeName, capitalise, isCapitalised, isSurelyName, nameWordsOf } from './properNouns.js';
import { statesIn } from './words/stateWords.js';
import { containing, wordSet } from './words/wordList.js';

const DEVICE_FOOTER =
  /\b(?:sent (?:from|via|with|using) (?:my )?(?:iphone|ipad|samsung|galaxy|android|pixel|phone|mobile|siri|outlook|apple watch|yahoo mail[a-z ]{0,16})|get outlook for (?:ios|android))(?: galaxy| smartphone| phone| device)*\.?$/i;
const LAST_SIGN_OFF =
  /^(.*)\b(?<!kind |best |warm |many |yours )((?:kind |best |warm |many |yours )?(?:regards|rgds|sincerely|cheers|thanks|thank you|thankyou|thx|ta))(?: heaps| again| so much| very much)?\b[ ,.!;\n-]+(.+)$/is;
const FORMAL_SIGN_OFF = /regards|rgds|sincerely/i;
const NAME_SET_APART = /^(.+)(?:[\n.,;!]| -) ?([\p{L}' ]+)$/su;
const CARD_SEPARATOR = /[\n|,]| - /;
const CARD_WORDS = wordSet(`${CONTACT} and of the ph m mob p e`);
const PART_OF_THE_MESSAGE = containing(
  'no|not|dont|if|but|unless|subject|pending|provided|only|maybe|wait|stop|cancel|withdraw|rego|plates?|offer|\\S*\\d\\S*',
);

const withoutEnding = (text) => text.replace(/(?: x{1,3})?[ .!;]{0,9}$/i, '');

/** Whether text is only contact details, with perhaps a job title and a business name. */
const isBusinessCard = (text) =>
  (text.includes(CONTACT) || !/\w/.test(text)) &&
  typedWordsOf(text).every((word) => isCapitalised(word) || CARD_WORDS.has(word.toLowerCase())) &&
  !PART_OF_THE_MESSAGE.test(wordsOf(text).join(' ')) &&
  statesIn(wordsOf(text)).length === 0;

/** The name in "Sharon | Bookkeeping | 0491 570 157", or null if the text is no signature. */
function signerOf(text, isName) {
  const [head] = text.split(CARD_SEPARATOR);
  const name = nameWordsOf(withoutEnding(head)).filter((word) => word !== CONTACT);
  return isName(name) && isBusinessCard(text.slice(head.length)) ? name : null;
}

const isFormalName = (name) =>
  canBeName(name) && name.every(isCapitalised) && statesIn(wordsOf(name.join(' '))).length === 0;

function afterSignOff(text) {
  const [, body, signOff, rest] = LAST_SIGN_OFF.exec(text) ?? [];
  if (!rest) return null;
  const isFormal = FORMAL_SIGN_OFF.test(signOff);
  const name = signerOf(rest, (words) => isSurelyName(words) || (isFormal && isFormalName(words)));
  // "Thanks Dave" with nothing before it greets one of our staff.
  return name && /\w/.test(body) ? { body, name } : null;
}

function onItsOwnLines(text) {
  const lines = text.split('\n');
  for (let first = 1; first < lines.length; first += 1) {
    const block = lines.slice(first).join('\n');
    const isMarked = block.startsWith('-') || block.includes(CONTACT);
    const name = signerOf(block.replace(/^[-\n ]+/, ''), isMarked ? isFormalName : isSurelyName);
    if (name) return { body: lines.slice(0, first).join('\n'), name };
  }
  return null;
}

function afterPunctuation(text) {
  const [, body, rest] = NAME_SET_APART.exec(withoutEnding(text)) ?? [];
  const name = rest && isCapitalised(rest) && signerOf(rest, isSurelyName);
  return name && /\d/.test(body) ? { body, name } : null;
}

/** The text without the line that a phone adds by itself. */
export const withoutFooter = (tidy) => tidy.replace(DEVICE_FOOTER, '').trim();

/** The `body` of a text, and the name of its `signer` if it is signed. */
export function splitSignature(text) {
  const signed = afterSignOff(text) ?? onItsOwnLines(text) ?? afterPunctuation(text);
  return signed ? { body: signed.body, signer: capitalise(signed.name) } : { body: text };
}
