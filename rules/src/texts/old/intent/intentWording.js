// The ways in which sellers ask to stop, withdraw, start, get help or see their offers.
import { anyOf, containing, exactly, startingWith } from '../words/wordList.js';

const TEXTS =
  '(?:texts?|txts?|messages?|msgs?|sms|smses|spam|contact|communications?|notifications)';
const TEXTING =
  '(?:text|txt|messag|msg|sms|contact|bother|spamm?|harass|hassl|annoy|pester)(?:e|ing|in)?';
const WHICH_TEXTS = '(?: (?:all|any|anymore|more|further|of|the|these|those|your))*';
const UNWANTED = anyOf(`
  (?:dont|do not|no longer) (?:want|wish|need), no need, (?:prefer|rather) not`);
const FORBIDDING = anyOf(`
  (?<!you |u )(?:dont|do not|never), ${UNWANTED}, (?:please|pls|mind) not,
  (?:can|could|would|will|rather|prefer) (?:you|u) (?:not|didnt|did not)`);

/** A `request` is a clause by itself, and `phrases` count anywhere unless they are negated. */
export const STOP = {
  request: exactly(`
    sto+p+(?: stop)*(?: it| all| this| that| these| them| everything| sending)?, stopall, unsub,
    opt ?out, remove me, take me off, go away, (?:fuck|piss|bugger|f) off, quit it,
    stop (?:i|im|ive|you|youre|or|wrong|not|dont) .*`),
  phrases: containing(`
    (?:just|i said|please|pls|plz) stop(?: it| them| these)?$,
    (?:stop|quit|cease|refrain from|no more|(?:rather|prefer) (?:you|u) stopped) ${TEXTING},
    stop sending (?:me |us )?(?:these|this|them|those|stuff|things|offers),
    (?:stop|stop sending|end|cancel|cease|enough|turn off|no (?:more|further))(?: (?:me|us|
    with))?${WHICH_TEXTS} ${TEXTS},
    un ?sub?scribe?, opt(?:ing)? (?:me )?out, leave (?:me|us) alone,
    (?:remove|delete|lose) (?:my|this) (?:phone |mobile )?(?:number|details),
    (?:take|remove|delete) (?:me|us|(?:my|this) (?:number|name|details)) (?:off|from|out of),
    ${FORBIDDING}(?: you| u)?(?: to| ever)? ${TEXTING}(?: or \\w+)?(?: me| us| this number|
    (?= again| any))(?: again| any ?more| any further| in future|$),
    ${UNWANTED}(?: to (?:get|receive)| get| receive)?${WHICH_TEXTS} ${TEXTS},
    ${FORBIDDING}(?: to)? send(?: me| us)?(?:${WHICH_TEXTS} ${TEXTS}| anything else$| any ?more$),
    ${UNWANTED}(?: to)? (?:be (?:contacted|texted|messaged)|hear from (?:you|u))`),
};

const THE_LISTING = '(?:(?:the|my|this|our) )?(?:listing|ad|advert|sale|[ei]nquiry|request)';
const THE_CAR = '(?:it|her|(?:the|my|this|our) (?:car|ute|van|vehicle|wagon))';
const EITHER = `(?:${THE_CAR}|${THE_LISTING})`;
const CANCEL = '(?:cancel+|cancle|cansel|withdraw|withdrawl?al|delist|unlist)';
const FOR_GOOD = `(?: (?:any ?more|now|after all|instead|for now|anyway|at this (?:stage|time)))*$`;
const SPEAKER = `(?:${anyOf(`
  i, im, ive, ill, we, weve, were, well, am, are, have, will, just, already, actually, now, going to,
  gonna, decided(?: to)?, rather, id, changed (?:my|our) minds?`)} )*`;
const CAR_IS = `(?:(?:the |my |our )?(?:cars?|utes?|van|vehicle)|its?|shes)(?: is| has| was| got| been| now| already| just)*`;

/** Besides those, `news` that ends a sale counts when it is the seller's own and opens a clause. */
export const WITHDRAW = {
  request: exactly(`
    ${CANCEL}(?: ${EITHER}| everything| the whole thing)?(?: from sale)?,
    ${CANCEL}(?: ${EITHER})? (?:i|im|ive|we|weve|were|as|sold|changed|not selling) .*,
    pull out, pull the pin, call it off`),
  phrases: containing(`
    (?:${CANCEL}|withdrawing|remove|delete|pull|end|stop|close|take down) ${THE_LISTING},
    withdraw(?:ing)? ${THE_CAR}, (?:take|pull) ${EITHER} (?:down|off)(?: now)?$,
    (?:take|remove|pull) ${EITHER} (?:off|from) (?:the |your )?(?:market|sale|\\w*site|list\\w*|books|
    system|app),
    (?:sold|mind|selling|car|it) ${CANCEL}(?: it)?$`),
  news: startingWith(`
    ${SPEAKER}(?:sold ${THE_CAR}|traded ${THE_CAR} in|found (?:a|another) buyer),
    ${SPEAKER}sold (?:already|privately|elsewhere|yesterday|today), (?:already |just |been )+sold$,
    ${CAR_IS} (?:sold(?! as| with| for| new| then)|written off),
    (?:${CAR_IS} )?(?:not for sale|no longer (?:for sale|available))${FOR_GOOD},
    ${SPEAKER}(?:keep(?:ing)?|(?:hang|hold)(?:ing)? on ?to) ${THE_CAR}${FOR_GOOD},
    ${SPEAKER}(?:not|no longer|dont|do not|wont be|against)(?: want| wish| going)?(?: to)? (?:sell(?:ing)?|
    go(?:ing)? ahead|proceed(?:ing)?)(?: ${THE_CAR}| with the sale)?${FOR_GOOD},
    ${SPEAKER}about selling`),
};

const SHOW_ME =
  '(?:(?:re)?send |show |list |see |what are |any |can i see )?(?:me )?(?:all )?(?:of )?(?:the |my )?';

/** These are the whole text or nothing: "help me sell my car" is no call for HELP. */
export const KEYWORDS = {
  stop: exactly('no more, remove, stpo, sotp'),
  start: exactly(`
    (?:start|unstop|restart|resume|resubscribe|subscribe|
    opt (?:me )?(?:back )?in)(?: ${TEXTS}| the ${TEXTS}| ${TEXTING}(?: me)?)?(?: again)?`),
  help: exactly(`
    (?:(?:i )?need |(?:can|could) i (?:get|have) |can someone )?(?:some |a bit of )?(?:help+|halp|hlp|
    hepl)(?: me| me out| needed)?(?: with this| here| how does (?:this|it) work| i dont (?:understand|get it)| what do i do| im (?:confused|lost|stuck))?,
    (?:more )?info`),
  offers: exactly(`
    ${SHOW_ME}(?:current |latest |other |new |more )?(?:offers|menu)(?: again| yet| so far| list)?,
    more, resend, (?:(?:re)?send|show) (?:me )?the (?:rest|list)(?: again)?`),
};
