// Reads what a seller wants done: stop, start, help, offers or withdraw.
import { isNegated } from '../facts/doubt.js';
import { withoutCourtesy } from '../words/courtesy.js';
import { anyOf, containing, exactly, startingWith } from '../words/wordList.js';
import { KEYWORDS, STOP, WITHDRAW } from './intentWording.js';

// Carriers treat each of these as STOP when it is the whole text, so we must agree with them.
const CARRIER_STOP = exactly('stop, stopall, unsubscribe, cancel, end, quit');

const REQUEST_OPENER = new RegExp(
  `^(?:${anyOf(`ok, okay, yes, yeah, no(?! more| longer| help| need), nah, oh, but, because,
    (?:and|so)(?! its| it | shes| the),
    just(?! sold), actually, unfortunately, now, i said, (?:can|could|would|will) (?:you|u),
    (?:you|u) can, (?:i|we) (?:want|need|wish|would like) to, (?:i have|we have|ive) decided to,
    (?:id|wed) like to, i wanna, forget it, never ?mind`)} )+`,
);
const REQUEST_CLOSER = / (?:now|asap|already|then|for me|for now|immediately|ok)$/;
/** After a phrase, these narrow it to certain times, another person or another website. */
const NARROWS = startingWith(`
  (?: me| us)? (?:at (?:night|work|\\d+\\w*)|so (?:late|early)|(?:after|before) \\d+\\w*|during|until|
  till|unless|my (?!number|phone|mobile)\\w+|(?:on|from) (?:facebook|marketplace|gumtree|carsales))`);
// "I'd appreciate it if you stopped" sets no condition.
const POLITE_IF = /\b(?:appreciate|prefer|grateful|great|good|nice|best)(?: it)? if\b/;
const CORRECTS_ITSELF = containing('i meant?(?: offer| option| number)? \\S*\\d\\S*');
const UNSETTLED = containing(`
  if, unless, otherwise, or, might, maybe, thinking, later, when, before, nearly, almost,
  (?:can|could|do|should) (?:i|we), how, what, why, did, ^has, is it,
  (?:^|(?:offer|option|number|to) )\\d\\d?, \\d(?: please| pls| thanks)$`);
/** Beside these, "sold it" is about an earlier car and "not selling" is haggling. */
const STILL_SELLING = containing(`
  another(?! buyer| dealer), other (?:car|one), last year, rego, (?<!dont |not |longer )want to sell,
  \\S*\\d\\S* (?:its|shes) sold, (?:under|below|than|least|want|need) \\S*\\d\\S*`);

const requestIn = (plain) =>
  withoutCourtesy(plain).replace(REQUEST_OPENER, '').replace(REQUEST_CLOSER, '');

function hasPhrase(said, phrases) {
  const match = phrases.exec(said);
  if (!match || NARROWS.test(said.slice(match.index + match[0].length))) return false;
  const lead = said.slice(0, match.index).split(' ').slice(-5).join(' ');
  return !isNegated(lead) && !/\b(?:if|why|did|have you) /.test(lead);
}

const asksFor = ({ request, phrases }, { plain }) =>
  request.test(requestIn(plain)) ||
  hasPhrase(plain.replace(POLITE_IF, 'prefer'), phrases) ||
  hasPhrase(withoutCourtesy(plain), phrases);

const endsTheSale = ({ plain, isQuestion }) => !isQuestion && WITHDRAW.news.test(requestIn(plain));

/** The intent of a text, or null. */
export function readIntent(clauses) {
  const whole = clauses.map(({ plain }) => plain).join(' ');
  const isQuestion = clauses.some((clause) => clause.isQuestion);
  if (CARRIER_STOP.test(whole) && !(isQuestion && whole === 'cancel')) return 'stop';
  // "Stop, I meant 4" wants another offer, not silence.
  if (CORRECTS_ITSELF.test(whole)) return null;
  if (clauses.some((clause) => asksFor(STOP, clause))) return 'stop';
  const withdraws =
    clauses.some((clause) => asksFor(WITHDRAW, clause)) ||
    (!STILL_SELLING.test(whole) && clauses.some(endsTheSale));
  if (withdraws && !UNSETTLED.test(whole)) return 'withdraw';
  return Object.keys(KEYWORDS).find((intent) => KEYWORDS[intent].test(requestIn(whole))) ?? null;
}
