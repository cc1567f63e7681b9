// Removes what the seller did not write: our texts, pasted or quoted by a reaction, and a phone's footer.
import { Message } from './Message.js';
import { phrase } from './phrases.js';
import { UNKNOWN_EMOJI, tidyText, wordsOf } from './tokens.js';
import { isEveryday } from './words/everydayWords.js';

/** A seller may well use a few of our words, but not this many in a row. */
const SHORTEST_PASTE = 8;
const LONGEST_REACTION_WORDS = 6;

const VERB = '(?:liked|loved|disliked|laughed at|emphasi[sz]ed|questioned)';
const TARGET = `(?:["']|an? (?:image|photo|picture|movie|video|attachment|message)\\W{0,3}$)`;
const ENGLISH_REACTION = new RegExp(
  `^(?:${VERB}|reacted [^"\\n]{0,30}?to|removed [^"\\n]{0,30}?from|(?:[;${UNKNOWN_EMOJI}?!] ?){1,8}to):? ?${TARGET}`,
  'i',
);

const NOT_THE_SELLERS = phrase(
  'our opt-out line, or a footer that a phone adds',
  `(?:reply |text |or )?stop to (?:opt out|end texts|unsubscribe),
  sent (?:from|via|with|using) (?:my )?(?:iphone|ipad|samsung|galaxy|android|pixel|phone|mobile|siri|
  outlook|apple watch|yahoo mail)(?: galaxy| smartphone| phone| device| for iphone| on android){0,2},
  get outlook for (?:ios|android)`,
  ['Reply STOP to opt out', 'Sent from my Samsung Galaxy smartphone'],
);

/** In any language, a reaction is a few foreign words around the quoted start of one of our texts. */
function isReaction(tidy, ourWords) {
  if (ENGLISH_REACTION.test(tidy)) return true;
  const opens = tidy.indexOf('"');
  if (opens < 0) return false;
  const closes = tidy.lastIndexOf('"') > opens ? tidy.lastIndexOf('"') : tidy.length;
  const around = wordsOf(`${tidy.slice(0, opens)} ${tidy.slice(closes)}`);
  const quoted = wordsOf(tidy.slice(opens, closes)).join(' ');
  const isOurs =
    /\bstop to\b/.test(quoted) ||
    ourWords.some((words) => quoted.includes(' ') && words.join(' ').includes(quoted));
  const isForeign = around.filter(isEveryday).length * 2 <= around.length;
  const mayChooseOrStop = around.some((word) => /\d|stop/.test(word));
  return isOurs && isForeign && around.length <= LONGEST_REACTION_WORDS && !mayChooseOrStop;
}

/** Claims each run of words that one of our texts holds too. A short text of ours counts whole. */
function claimPasted(message, ours) {
  const length = Math.min(SHORTEST_PASTE, Math.max(ours.length, SHORTEST_PASTE / 2));
  const text = ` ${ours.join(' ')} `;
  const known = new Set(ours);
  let run = 0;
  message.words.forEach(({ plain }, at) => {
    run = known.has(plain) ? run + 1 : 0;
    const span = { from: at + 1 - length, to: at + 1 };
    if (run >= length && text.includes(` ${message.plainOf(span)} `)) message.claim(span, 'ours');
  });
}

/** What is left of a tidied text that is the seller's own. */
export function ownWordsOf(tidy, ourTexts) {
  const message = new Message(tidy);
  const mayQuote = message.words.length >= SHORTEST_PASTE / 2 || tidy.includes('"');
  const ourWords = mayQuote ? ourTexts.map((text) => wordsOf(tidyText(text))) : [];
  if (isReaction(tidy, ourWords)) return '';

  message.take(NOT_THE_SELLERS, 'ours');
  for (const ours of ourWords) claimPasted(message, ours);
  if (!message.hasRole('ours')) return tidy;
  const withItsMark = (piece) =>
    message.typedOf(piece) + (message.hasQuestionMark(piece) ? '?' : '');
  return message.pieces().map(withItsMark).join('\n');
}
