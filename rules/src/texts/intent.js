// Reads what a seller wants done: stop, start, help, offers or withdraw.
import { isNegated } from './facts/doubt.js';
import { withoutCourtesy } from './words/courtesy.js';
import { anyOf, containing, exactly } from './words/wordList.js';

// Carriers treat each of these as STOP when it is the whole text, so we must agree with them.
const CARRIER_STOP = exactly('stop, stopall, unsubscribe, cancel, end, quit');

const REQUEST_OPENER = new RegExp(
  `^(?:${anyOf(`ok, okay, yes, yeah, no, nah, oh, and, but, so, just, actually, now, i said,
    (?:can|could|would|will) (?:you|u), (?:i|we) (?:want|need|wish|would like|have decided) to,
    (?:id|wed) like to, ive decided to, i wanna`)} )+`,
);
const REQUEST_CLOSER = / (?:now|asap|already|then|for me|for now|immediately|ok)$/;

const TEXTS = '(?:texts?|txts?|messages?|msgs?|sms|smses|spam)';
const TEXTING =
  '(?:text|txt|messag|msg|sms|contact|bother|spamm?|harass|hassl|annoy|pester)(?:e|ing|in)?';
const THE_CAR =
  '(?:it|her|(?:the|my|this|our) (?:car|ute|van|vehicle|wagon|listing|ad|sale|enquiry))';

/** For each intent: a `request` that is a clause by itself, and `phrases` that count anywhere. */
const WORDING = {
  stop: {
    request: exactly(`
      sto+p+(?: stop)*(?: it| all| this| that| these| them| everything)?, stop sending, stopall,
      unsub, opt ?out,
      remove me, go away, (?:fuck|piss|bugger|f) off, no more, take me off, quit it,
      stop (?:i(?! mean)|im|ive|you|youre|or|wrong|not|dont) .*`),
    phrases: containing(`
      (?:just|i said) stop$,
      (?:stop|quit|cease) ${TEXTING},
      stop sending (?:me |us )?(?:these|this|them|those|stuff|things|${TEXTS}),
      (?:stop|end|cancel) (?:with )?(?:all )?(?:the |these |your |all |further )?${TEXTS},
      un ?subscribe?, unsuscribe,
      opt(?:ing)? (?:me )?out, leave me alone,
      (?:remove|delete|lose) (?:my|this) (?:phone |mobile )?(?:number|details),
      (?:take|remove) (?:me|my number|this number) (?:off|from),
      no (?:more|further) (?:${TEXTS}|contact)`),
    refusals: containing(`
      (?:dont|do not|never) (?:ever )?${TEXTING}(?: or \\w+)?(?: me| us| this number|
      (?= again| any))(?: again| any ?more|$),
      (?:dont|do not|no longer) (?:want|wish|send)(?: me)?(?: to (?:get|
      receive))?(?: any| any ?more| these| your| further)* ${TEXTS},
      (?:dont|do not) (?:want|wish) to (?:be contacted|hear from (?:you|u))`),
  },
  withdraw: {
    request: exactly(`
      (?:cancel+|withdraw|withdrawl?al|delist|
      unlist)(?: ${THE_CAR}| listing| everything| the whole thing)?(?: from sale)?,
      (?:already |just |been )+sold, sold (?:already|privately|elsewhere|yesterday|today),
      (?:cancel|withdraw)(?: ${THE_CAR})? (?:i(?! mean)|im|ive|we|weve|were|as|sold|changed) .*,
      pull out, pull the pin, call it off`),
    phrases: containing(`
      (?:cancel|withdraw|withdrawing|remove|delete|pull|end|stop|take down) (?:the |my |this |
      our )?(?:listing|ad|sale),
      withdraw(?:ing)? ${THE_CAR},
      take ${THE_CAR} (?:down|off the market|off$|off (?:the|your) \\w+),
      (?:^|(?:i|ive|we|weve|have|just|already) )sold ${THE_CAR},
      (?:car|cars|ute|its|it) (?:is |has |has been |been )?(?:now |already )?sold(?! as| with),
      (?:keeping|decided to keep|going to keep|gonna keep|(?:ill|
      will) (?:just )?keep) ${THE_CAR}(?: now| after all| instead| for now|$),
      changed my mind about selling, (?:sold|mind|selling|car|it) cancel(?: it)?$`),
    refusals: containing(`
      (?:not|no longer) (?:selling|for sale)(?: ${THE_CAR})?(?: any ?more| now| after all|$),
      (?:dont|do not|no longer) (?:want|wish) to sell(?: ${THE_CAR})?(?: any ?more| now| after all|
      $),
      decided (?:not to|against) sell(?:ing)?(?: ${THE_CAR})?(?: now| after all|$)`),
  },
};

const SHOW_ME =
  '(?:(?:re)?send |show |list |see |what are |any |can i see )?(?:me )?(?:all )?(?:of )?(?:the |my )?';

/** These are the whole text or nothing: "help me sell my car" is no call for HELP. */
const KEYWORDS = {
  start: exactly(`
    (?:start|unstop|restart|resume|resubscribe|subscribe|
    opt (?:me )?(?:back )?in)(?: ${TEXTS}| the ${TEXTS}| ${TEXTING}(?: me)?)?(?: again)?`),
  help: exactly('(?:i need |need |can i (?:get|have) )?(?:some )?(?:help+|halp|hlp)(?: me)?, info'),
  offers: exactly(`
    ${SHOW_ME}(?:current |latest |other |new |more )?(?:offers|menu)(?: again| yet| so far| list)?,
    more, resend, (?:(?:re)?send|show) (?:me )?the (?:rest|list)(?: again)?`),
};

const CONDITIONAL = containing(
  'if, unless, otherwise, or, might, maybe, thinking, later, when, before, nearly, almost',
);
const ONLY_AT_TIMES =
  /^(?: me| us)? (?:at (?:night|work|\d)|so (?:late|early)|(?:after|before) \d|during|until|till)/;
const ASKS_ABOUT_IT = containing(
  '(?:can|could|do|should) (?:i|we), how, what, why, did, ^has, is it',
);

const NAMES_AN_OFFER = containing('(?:offer|option|number|to) \\d\\d?');

const requestIn = (plain) =>
  withoutCourtesy(plain).replace(REQUEST_OPENER, '').replace(REQUEST_CLOSER, '');

function wants(intent, clauses) {
  const { request, phrases, refusals } = WORDING[intent];
  return clauses.some(({ plain }) => {
    const said = withoutCourtesy(plain.replace(/\b(?:please|pls|plz) stop$/, 'just stop'));
    if (request.test(requestIn(plain))) return true;
    const match = phrases.exec(said) ?? refusals.exec(said);
    if (!match || ONLY_AT_TIMES.test(said.slice(match.index + match[0].length))) return false;
    const lead = said.slice(0, match.index).split(' ').slice(-5).join(' ');
    return !isNegated(lead) && !/\b(?:if|why|did|have you) /.test(lead);
  });
}

/** The intent of a text, or null. */
export function readIntent(clauses) {
  const whole = clauses.map(({ plain }) => plain).join(' ');
  const isQuestion = clauses.some((clause) => clause.isQuestion);
  if (CARRIER_STOP.test(whole) && !(isQuestion && whole === 'cancel')) return 'stop';
  if (wants('stop', clauses)) return 'stop';
  const isSettled = ![CONDITIONAL, ASKS_ABOUT_IT, NAMES_AN_OFFER].some((sign) => sign.test(whole));
  if (isSettled && wants('withdraw', clauses)) return 'withdraw';
  return Object.keys(KEYWORDS).find((intent) => KEYWORDS[intent].test(requestIn(whole))) ?? null;
}
