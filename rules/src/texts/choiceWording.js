// The sentences that choose an offer, in which each thing named is NUMBER, AMOUNT, DEALER or CAR.
// A text with any other word in it chooses nothing.
import { anyOf, phrase } from './phrases.js';

const THANKED_FOR = 'for (?:that|the offers|(?:all )?your help|everything)';

// The parts of a choice, in the order in which they come: "yes | I | will | take | 2 | it is | sold".
const AGREEMENT = anyOf(`
  yes, yeah, yep, yup, ok, okay, sure, alright, righto, great, perfect, awesome, sweet, cool,
  lovely, beauty, excellent, brilliant, no worries, all good, then, now, definitely,
  (?:and|so|well)(?! NUMBER), ${THANKED_FOR}`);
const SUBJECT = anyOf(
  'i, ill, (?:id|wed)(?= like| love), im, ive, we, well(?! NUMBER), were, weve, lets, let us',
);
const LEADING_UP = anyOf(`
  will, would(?= like| love), am, are, have, shall, like to, love to, want to, wish to, happy to,
  going to, gonna, decided to, happily, gladly, just, hereby`);
const TAKING = anyOf(`
  accept, accepting, accepted, acept, accpet, take, taking, choose, chose, chosen, pick, select,
  go with, going with, go for, going for, go ahead with, proceed with, sell (?:it )?to, sold to,
  lock in, grab, run with, settle (?:on|for),
  happy with, decided on, confirm, agree to, my choice is, yes to`);
// These pick a number from a menu, but with a bare amount they name a price of the seller's own.
const PREFERRING = anyOf(
  'want, (?<=d )like, go, (?<=ll |lets )(?:do|have), give me(?= offer| option| number)',
);
const APPROVAL = anyOf(`
  it is, for me, (?:is|sounds|looks) (?:good|great|fine|perfect)(?: (?:to|with|by|for) (?:me|us))?, is the one,
  is the winner, wins, works(?: for me)?, will do, suits(?: me)?`);
const CLOSING = anyOf(`
  (?:is )?accepted, (?:i |we )?accept(?: it| that)?, (?:ill|i will|well|we will) take (?:it|that),
  sold, done deal, (?:its a )?deal, lock it in, lets do it, go ahead, confirmed, happy with that,
  is my choice`);

const NUMBERED = `(?:(?:the )?(?:offer|option|opt|ofer|offr|choice|quote|bid|dealer) )?(?:(?:number|num|no|nr) )?NUMBER `;
const DETAIL = `(?:(?:for|at|from|of|on|with|by) )?(?:the |my )?(?:(?:AMOUNT|DEALER|CAR) |(?:offer|one) (?=for|at|from|of|on))(?:offer |one )?`;
// Few words may trail the number, since "4 sure", "4 now" and "2 good" are text-speak.
const TRAILING = `(?:${anyOf(`yes, yep, then, and, definitely, ${THANKED_FOR}`)} ){0,3}`;

const FOR_CAR = '(?:for )?(?:the |my )?(?:CAR ){1,4}';
const CLOSING_FIRST = `${CLOSING} (?=${SUBJECT} |${TAKING} |offer |option |number |NUMBER )`;
const VERB = `(?:${SUBJECT} )?(?:${LEADING_UP} ){0,3}(?:${TAKING}|${PREFERRING}) `;
const OPENING = `(?:${AGREEMENT} ){0,4}(?:${FOR_CAR})?(?:${CLOSING_FIRST})?`;
const OFFER = `(?:${DETAIL}){0,3}(?:${NUMBERED})?(?:${DETAIL}){0,6}`;
const ENDING = `${TRAILING}(?:${APPROVAL} )?(?:${CLOSING} ){0,2}${TRAILING}`;

/** Such as "NUMBER", "ok ill take offer NUMBER from DEALER" and "for the CAR AMOUNT sounds good". */
export const CHOICE = new RegExp(`^${OPENING}(?:${VERB})?${OFFER}${ENDING}$`);

export const ACCEPTS = phrase('acceptance in so many words', `${TAKING}, ${CLOSING}`, [
  'go with',
  'sold',
]);
export const NAMES_OFFER = phrase('a word that makes a number an offer', 'offer, option', [
  'option',
]);
