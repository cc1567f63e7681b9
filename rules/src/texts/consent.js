// Whether a seller wants our texts to stop, might want that, or wants them again.
import { anyOf, fewWords, phrase } from './phrases.js';
import { withoutCourtesy } from './smallTalk.js';

const TEXTS = anyOf(`texts?, txts?, messages?, msgs?, sms, smses, spam, contact, communications?,
  notifications`);
const TEXTING =
  '(?:text|txt|messag|msg|sms|contact|bother|bugg?|spamm?|harass|hassl|annoy|pester)(?:e|ing|in)?';
const WHICH = '(?: (?:all|any|anymore|more|further|of|the|these|those|your|bloody|damn)){0,4}';
const UNWANTED = '(?:(?:dont|do not|no longer) (?:want|wish|need)|no need|(?:prefer|rather) not)';
const FORBIDDING = anyOf(`(?<!you |u )(?:dont|do not|never), ${UNWANTED}, (?:please|pls|mind) not,
  (?:can|could|would|will|rather|prefer) (?:you|u) (?:not|didnt|did not)`);
const LEAD_IN = `(?:${anyOf(`ok, okay, yes, yeah, no, nah, oh, just, now, i said,
  (?:can|could|would|will) (?:you|u), (?:you|u) can, i (?:want|need|wish|would like) to, id like to`)} ){0,3}`;
const STOP_WORD = '(?:sto{1,6}p{1,6}|stpo|sotp|stopall)';

// Carriers treat each of the first three as STOP when it is the whole text, so we must agree with them.
const ONLY_STOP = phrase(
  'a text that says stop and no more',
  `^(?:cancel|end|quit)$,
  ^${LEAD_IN}(?:${STOP_WORD}(?: stop){0,5}(?: it| all| this| that| these| them| everything| sending)?|
  unsub|remove me|take me off|go away|(?:fuck|piss|bugger|f) off|quit it)(?: now| asap| already)?$`,
  ['STOP', 'quit', 'just stop it', 'can you stop now'],
);

const ENOUGH = phrase(
  'a text that says stop, unless it answers us',
  `^(?:no more|remove|enough)$`,
  ['no more'],
);
/** "No more" and "enough?" are about the faults or the photos that we have just asked for. */
const ASKS_FOR_MORE = ['condition', 'photos', 'confirm'];

const NO_TEXTS = phrase(
  'a request for no more texts',
  `(?:stop|quit|cease|refrain from|no more|(?:rather|prefer|if) (?:you|u) stopped) (?:bloody |fucking )?${TEXTING}(?: me| us| this number)?,
  stop sending (?:me |us )?(?:these|this|them|those|stuff|things|offers)(?: ${TEXTS})?,
  (?:stop|stop sending|end|cancel|cease|enough|turn off|no (?:more|further))(?: me| us| with)?${WHICH} ${TEXTS},
  un ?sub?scribe?(?: me)?, opt(?:ing)? ?(?:me )?out, leave (?:me|us) alone,
  (?:remove|delete|lose) (?:my|this) (?:phone |mobile )?(?:number|details)(?! (?:from|off|on) (?:the |my )?(?:listing|ad)),
  (?:take|remove|delete) (?:me|us|(?:my|this) (?:number|name|details)) (?:off|from|out of)(?: of)? (?:your|ur|the|this) (?:\\w{1,12} )?(?:list|lists|database|system|records|books),
  ${FORBIDDING}(?: you| u)?(?: to| ever){0,2} ${TEXTING}(?: or \\w{1,12})?(?: me(?! the)| us| this number|(?= again| any))(?: again| any ?more| any further| in future)?(?! the | those | these ),
  ${UNWANTED}(?: to (?:get|receive)| get| receive)?${WHICH} ${TEXTS},
  ${FORBIDDING}(?: to)? send(?: me| us)?(?:${WHICH} ${TEXTS}| anything else$| any ?more$),
  ${UNWANTED}(?: to)? (?:be (?:contacted|texted|messaged)|hear from (?:you|u))`,
  ['please stop messaging me', 'dont text me again', 'take me off your list', 'no more texts'],
);

const NARROWED = phrase(
  'words that limit a request to some times, some texts or another way',
  `tonight, today, tomorrow, for now, for a (?:bit|while|few|day|week), this (?:week|weekend|morning|arvo|late|early),
  at (?:night|work|somedate|\\d{1,2}), so (?:late|early|much|many|often), after, before, during, until, till?,
  while, unless, if(?! (?:you|u) (?:stopped|dont mind|can|could|would)), about, except, only, instead, every, same,
  (?:call|ring|email|phone) (?:me|us), my (?:wife|husband|partner|mum|dad|son|daughter|work|other),
  i meant?, from (?!you|u$|ur|this)\\w{1,12}, on weekends?, twice, when, how, accept, (?:offer|option) \\d{1,2}`,
  ['no more texts tonight', 'stop texting me at work', 'how do I opt out'],
);

const DENIED = phrase(
  'a denial just before a request',
  `(?:dont|not|never|didnt|wont|why did (?:you|u))${fewWords(4)}$`,
  ['dont', 'I didnt mean to'],
);

const MAYBE_STOP = phrase(
  'a stop beside other words, or a sign that we have the wrong person',
  `^${LEAD_IN}(?:(?:please|pls|plz) )?${STOP_WORD}(?: it| this| that)?(?: please| pls| plz| now)?(?:$|(?= (?:i|im|ive|you|youre|or|wrong|not|dont|for|until|till?|wait|thats|its|sold)(?!\\S))),
  (?:please|pls|plz|i said) stop$, take me off$, (?<=(?:interested|number|sold|it|car|enough|thanks) )stop$,
  (?<!(?:gave|sent|typed|put|wrote|read)(?: you| u| in)? the )wrong number$(?!\\s(?:its |sorry )?\\$?\\d), wrong person$, too many ${TEXTS}, (?:fuck|piss|bugger) off, go away$, pause(?: the)?(?: ${TEXTS})?$`,
  ['Stop, wrong one', 'not interested stop', 'wrong number', 'too many texts'],
);

const ONLY_START = phrase(
  'a text that asks for our texts again',
  `^${LEAD_IN}(?:start|unstop|restart|resume|resubscribe|subscribe|opt (?:me )?(?:back )?in)(?: (?:the )?${TEXTS}| ${TEXTING}(?: me)?)?(?: again)?$`,
  ['START', 'yes start texting me again'],
);

/** 'stop', 'maybe', 'start' or null. */
export function readConsent(message, { question }) {
  const whole = message.plainOf(message.whole);
  const said = withoutCourtesy(whole);
  // "Cancel?" asks something, and "cancel please" is about the listing.
  const isAboutListing = said === 'cancel' && (said !== whole || message.source.includes('?'));
  const isEnough = ENOUGH.isIn(said) && !ASKS_FOR_MORE.includes(question);
  const isStop = (ONLY_STOP.isIn(said) && !isAboutListing) || isEnough;
  if (isStop || ONLY_START.isIn(said)) {
    message.claim(message.whole, 'consent');
    return isStop ? 'stop' : 'start';
  }

  const requests = message.find(NO_TEXTS).filter((span) => !DENIED.isIn(message.before(span)));
  for (const span of requests) message.claim(span, 'consent');
  const doubts = message.take(MAYBE_STOP, 'consent');
  if (requests.length) return message.has(NARROWED) ? 'maybe' : 'stop';
  return doubts.length ? 'maybe' : null;
}
