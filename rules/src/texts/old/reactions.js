// Reactions arrive as texts that quote our own words, so nothing in them is the seller's answer.
import { UNKNOWN_EMOJI } from './tidyText.js';

const VERB = '(?:liked|loved|disliked|laughed at|emphasi[sz]ed|questioned)';
const EMOJI = `(?:[;${UNKNOWN_EMOJI}?!] ?){1,8}`;
const TARGET = `(?:["']|an? (?:image|photo|picture|movie|video|attachment|message)\\W*$)`;

const REACTION = new RegExp(
  `^(?:${VERB}|reacted [^"\\n]{0,30}?to|removed [^"\\n]{0,30}?from|${EMOJI}to):? ?${TARGET}`,
  'i',
);

/** Whether a tidied text is an iPhone tapback or an Android reaction, or the removal of one. */
export const isReaction = (tidy) => REACTION.test(tidy);
