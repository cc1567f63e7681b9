// The words that people put around a one-word answer.
import { withoutCourtesy } from '../words/courtesy.js';
import { anyOf, exactly } from '../words/wordList.js';

const FILLER = 'yes, yeah, yep, ok, okay, sure, oh, um+, no worries, of course, all good, lol';
const ONLY_FILLER = exactly(`|${anyOf(FILLER)}`);
const OPENER = new RegExp(
  `^(?:${anyOf(`${FILLER}, hi there, hi, hey, hello, g'?day, sorry, mate, and, but`)} ){1,4}`,
  'i',
);
const THANKS = /(?: (?:thanks|thank you|thx|ta|cheers|mate|please|pls|lol|x+)){1,3}$/i;

/** Whether a clause holds only greetings, thanks and filler. */
export const isSmallTalk = ({ plain }) => ONLY_FILLER.test(withoutCourtesy(plain));

export const withoutOpener = (text) => text.replace(OPENER, '');

export const withoutThanks = (text) => text.replace(THANKS, '');
