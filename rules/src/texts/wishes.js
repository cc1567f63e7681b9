// What a seller wants of us beyond their answers: to withdraw, a call, a change to the listing, or help.
import { anyOf, anyWords, fewWords, phrase } from './phrases.js';
import { withoutCourtesy } from './smallTalk.js';

const THE_LISTING = '(?:(?:the|my|this|our) )?(?:listing|ad|advert|sale|[ei]nquiry|request)';
// The name of a known car has been claimed, which leaves "the" at the end of a line.
const THE_CAR = '(?:it|her|(?:the|my|this|our)(?: (?:car|ute|van|vehicle|wagon)|$))';
const EITHER = `(?:${THE_CAR}|${THE_LISTING})`;
const CANCEL =
  '(?:cancell?|cancle|cansel|withdraw|withdrawl?al|withdrawl|widthdraw|withdrawn|delist|unlist)';
const TRAILING =
  '(?:any ?more|now|after all|instead|for now|anyway|at this|sorry|thanks|please|pls|mate)';
const END = `(?= ${TRAILING}|$)`;
const SPEAKER = `^(?:${anyOf(`sorry, hi, hey, please, pls, ok, yes, yeah, unfortunately, i, im, ive, ill, id, we, weve, were, well,
  am, are, have, will, would, just, already, actually, now, going to, gonna, decided(?: to)?, rather, (?:want|like|need|wish) to,
  wanna, can you, could you, changed (?:my|our) minds?`)} ){0,5}`;
const CAR_IS =
  '(?:(?:the |my |our )?(?:cars?|utes?|van|vehicle)|its?|shes|is|has)(?: is| has| was| got| been| now| already| just){0,3}';

const OWN_NEWS = anyOf(`
  (?:${CANCEL}(?: ${EITHER}| everything| the whole thing)?(?: from sale)?|pull out|pull the pin|call it off)(?= ${TRAILING}| (?:i|im|ive|we|weve|as|sold|changed)(?!\\S)|$),
  sold ${THE_CAR}(?! for| new), traded ${THE_CAR} in, found (?:a|another) buyer,
  sold (?:already|privately|elsewhere|yesterday|today), (?<=already |just )sold$,
  ${CAR_IS} sold(?! as| with| for| new| then),
  (?:keeping|(?<=to |ll |gonna |rather )keep|(?:hang|hold)(?:ing)? on ?to) ${THE_CAR}${END},
  (?:not|no longer|dont|do not|wont be|against)(?: want| wish| going)?(?: to| wanna)? (?:sell(?:ing)?|
  go(?:ing)? ahead|proceed(?:ing)?)(?: ${THE_CAR}| with the sale)?${END}`);

const WITHDRAW = phrase(
  'a wish to withdraw, or news that ends the sale',
  `${SPEAKER}${OWN_NEWS},
  (?:${CANCEL}|withdrawing|remove|delete|pull|end|stop|close|take down) ${THE_LISTING},
  withdraw(?:ing)? ${THE_CAR}, (?:take|pull) ${EITHER} (?:down|off)${END},
  (?<=(?:sold|mind|selling|car|it) )${CANCEL}(?: it)?$,
  (?:take|remove|pull) ${EITHER} (?:off|from) (?:the |your )?(?:market|sale|site|website|list|listings?|books|system|app),
  (?<!plates are )(?:not for sale|no longer (?:for sale|available))${END}`,
  ['WITHDRAW', 'cancel the listing', "I've sold it privately", 'we decided to keep the car'],
);

const UNSETTLED = phrase(
  'words that leave a withdrawal open, or make it a way of haggling',
  `if, unless, otherwise, or, might, maybe, thinking, later, when, before, nearly, almost, (?:can|could|do|should) (?:i|we),
  how, what, why, did, (?:dont|do not|not to|never)$, (?:offer|option|number) \\d\\d?, another (?:car|one), now (?:want|selling), ^\\d\\S{0,6}(?: please)?$, to \\d\\d?$, other (?:car|one), last year,
  (?:under|below|than|least|want|need|for) \\$?\\d\\S{0,9}, (?:facebook|marketplace|gumtree|carsales)$`,
  ['can I withdraw later', 'not selling for under 20k'],
);

const SOMEONE =
  '(?:(?:can|could|will|would) (?:you|u|someone|somebody|anyone|some one|one of you|a person)(?: guys)? (?:please |pls |just )?)?';
const TIME = '(?: back)?(?: (?:on|at|after|before|around|between) \\S{1,20}){0,2}';

const CONCERNS = {
  call: phrase(
    'a wish to speak to somebody',
    `${SOMEONE}(?<!ill |will |dont |they |to |not )(?:(?:call|ring|phone) (?:me|us)|give (?:me|us) a (?:call|ring|buzz|bell|tingle))${TIME},
    (?:(?:can|could|may) (?:i|we) |(?:want|like|need|prefer|rather)(?: to)? |wanna |^)(?:just )?(?:speak|talk|chat) (?:to|with|on|over)${anyWords(3)},
    (?:can|could) (?:i|we) (?:just )?(?:call|ring|phone)${anyWords(2)}, (?:please|pls|plz|someone|somebody|to|just) (?:call|ring)(?: me| us)?${TIME}$,
    (?:prefer|rather|like|want|need|get|have) an? (?:quick |phone ){0,2}(?:call|chat)(?: back)?, call ?back, number (?:i can|to) (?:call|ring),
    ^(?:a )?(?:real )?(?:human|person|operator|agent)(?: please| pls)?$`,
    ['Can someone call me?', 'give me a buzz after 5', 'id rather talk to a person'],
  ),
  secondThoughts: phrase(
    'second thoughts about selling',
    `changed? (?:of )?(?:my|our|her|his) minds?(?! (?:on|about) the price), change of (?:heart|mind|plans?), second thoughts, (?:not|no longer) interested, cold feet,
    (?:not sure|unsure|dont know|dunno|undecided)(?: if| whether| about| that)?(?: i| we| im)?(?: really| still| even| actually)?(?: want to| wanna| should| ready to)? sell(?:ing)?,
    (?:might|may|maybe|think (?:ill|well|i might|i will))(?: just)? (?:keep|hang on ?to|hold on ?to|hold off|leave it|sell (?:it )?privately|trade it)(?: it| her)?,
    forget (?:about )?it, dont (?:worry about it|bother), never ?mind$, not ready to sell, (?:doesnt|dont) want (?:me )?to sell`,
    ['Changed my mind, not interested', 'might just keep it', 'not sure I want to sell'],
  ),
  listingRequest: phrase(
    'a request about what the listing shows',
    `${SOMEONE}(?:take|keep|leave) (?:my|the|that|those)${fewWords(3)} (?:off|out|private|hidden)${anyWords(4)},
    ${SOMEONE}(?:blur|hide|crop|cover|blank|remove|delete|swap|replace) (?:out )?(?:my|the|that|those)${fewWords(2)} (?:plates?|rego|name|number|address|suburb|house|photos?|pics?|pictures?|face|vin)${anyWords(4)},
    (?:dont|do not) (?:want (?:you to )?)?(?:show|put|list|use|share|publish|give(?: out)?|post|include) (?:my|the|that|those)${anyWords(6)}`,
    ['can you take my name off the listing?', 'blur my plate', 'dont show my address'],
  ),
};

const SHOW_ME =
  '(?:(?:re)?send |show |list |see |what are |any |can i see )?(?:me )?(?:all )?(?:of )?(?:the |my )?';

// These are the whole text or nothing: "help me sell my car" does not ask for HELP.
const KEYWORDS = {
  help: phrase(
    'a call for help',
    `^(?:(?:i )?need |(?:can|could) i (?:get|have) |can someone )?(?:some |a bit of )?(?:help{1,5}|halp|hlp|hepl)(?: me| me out| needed)?(?: with this| here| what do i do| im (?:confused|lost|stuck))?$,
    ^(?:more )?info$`,
    ['HELP', 'i need some help with this'],
  ),
  offers: phrase(
    'a request for the offers',
    `^${SHOW_ME}(?:current |latest |other |new |more )?(?:offers|menu)(?: again| yet| so far| list)?$, ^(?:more|resend)$,
    ^(?:(?:re)?send|show) (?:me )?the (?:rest|list)(?: again)?$`,
    ['OFFERS', 'any new offers yet'],
  ),
};

/** 'help', 'offers' or null. */
export function readKeyword(message) {
  const said = withoutCourtesy(message.plainOf(message.whole));
  const keyword = Object.keys(KEYWORDS).find((name) => KEYWORDS[name].isIn(said)) ?? null;
  if (keyword) message.claim(message.whole, 'keyword');
  return keyword;
}

export function readWithdrawal(message) {
  const spans = message.find(WITHDRAW);
  const isOnlyQuestion = (span) =>
    message.hasQuestionMark(span) && !/\b(?:can|could) you\b/.test(span.plain);
  const isDenied = (span) => /\b(?:dont|not|never)(?: \w{1,6}){0,2}$/.test(message.before(span));
  const wishes = spans.filter((span) => !isOnlyQuestion(span) && !isDenied(span));
  if (!wishes.length || message.has(UNSETTLED)) return false;
  for (const span of wishes) message.claim(span, 'concern');
  return true;
}

/** Each `{ kind, words }` that a person should see. */
export const readConcerns = (message) =>
  Object.entries(CONCERNS).flatMap(([kind, pattern]) =>
    message
      .take(pattern, 'concern')
      .slice(0, 1)
      .map((span) => ({ kind, words: message.typedOf(message.clauseAround(span)) })),
  );
