// The seller's own questions: those that we answer by ourselves, and any other.
import { anyOf, anyWords, fewWords, phrase } from './phrases.js';

const YOU = '(?:you|u|ya|youse|yous)(?: guys| lot| people)?';
const WHAT_IS = '(?:whats|what is|wats|wots|what are|what r)';
const TELL_ME = `(?:(?:(?:can|could) ${YOU} )?(?:tell me|advise|explain) )?`;
const THIS = '(?:this|it|that|the service|your service|this service|all this)';

const KNOWN_QUESTIONS = {
  worth: phrase(
    'what the car is worth',
    `(?:what|whats|wats|how much)${fewWords(5)} worth(?: to you)?, (?:what|how much) (?:do|would|d) ${YOU} (?:reckon|think|suggest|recommend|offer|give|pay)(?: me| for| its?| is| worth| i should ask){0,4},
    (?:what|how much) (?:can|could|will|would|should) i (?:get|ask|expect|put|be asking)(?: for| it| to get){0,3}, ${YOU} tell me$,
    ${WHAT_IS} (?:a (?:fair|good|reasonable|realistic) (?:price|figure)|the (?:going rate|market value))${anyWords(3)}, what (?:do|are) they (?:go|going|sell|selling) for,
    (?:can|could) ${YOU} (?:value it|give me (?:an? )?(?:valuation|estimate|idea|ballpark)), make (?:me )?an offer,
    (?:what|wat)(?: are| r)? ${YOU} paying?(?= for), is (?:that|this) too (?:much|high|low)$`,
    ['no idea whats it worth?', 'what do you reckon', 'how much can I get for it'],
  ),
  cost: phrase(
    'what we charge',
    `(?:(?:how much|what) )?(?:do|will|would) ${YOU} (?:charge|take a (?:cut|commission|fee|percentage))(?: me| us)?(?: (?:a|any) (?:fees?|commission)| anything| much)?,
    (?:(?:how much|what) )?(?:does|will|is|would) ${THIS} (?:going to |gonna )?cost(?: me| us)?(?: anything| money| much)?, (?:whats|wats) ${THIS} (?:going to |gonna )?cost(?: me)?,
    (?:is there|are there|r there|^any|${WHAT_IS}|how much (?:is|are)|what about|do i (?:pay|get charged))(?: an?| any| the| your| ur)?(?: hidden| upfront)? (?:fees?|costs?|charges?|commission|catch|cut)(?: or (?:fees?|charges?|costs?|commission|anything))?(?: involved)?,
    is ${THIS} (?:a )?free(?: service| to use)?, (?:do|will) i (?:have|need) to pay(?: ${YOU})?(?: anything| a fee| for this)?, (?:do|will) i pay(?: ${YOU})? anything, ^(?:fees?|cost|free|commission)$,
    how do ${YOU} (?:make (?:your )?money|get paid), ${WHAT_IS} in it for ${YOU}`,
    ['do you charge a fee?', 'is this free', 'whats the catch'],
  ),
  how: phrase(
    'how it works',
    `how(?: does| do|s| will| would)?(?: all)? (?:${THIS}|the process)(?: all| thing| whole thing)? works?(?: exactly)?, ${WHAT_IS} (?:the )?(?:process|next steps?|next|deal|go)(?: here)?,
    what happens (?:next|now|then|from here|after (?:this|that)), (?:what|wat) (?:else )?(?:do|d) (?:${YOU}|i) (?:need|do)(?: to (?:do|know|send))?(?: from me| next| now)?$, ^(?:now what|what now|what next)$,
    ${TELL_ME}how (?:do i|i|to) (?:sell|start|get started|go about)(?: it| selling)?(?: my car)?, how long (?:does|will) ${THIS} (?:all |usually )?take,
    (?:do|would) ${YOU} (?:buy|take) (?:used )?(?:cars|utes|vans|suvs|4wds|evs|electric cars|hybrids|diesels)$, how long (?:until|till?|before) i (?:get|hear)${anyWords(3)}, when (?:will|do) i (?:hear(?: back)?|get (?:the |some |an |any )?offers?)`,
    ['how does this work?', 'what happens next'],
  ),
  legit: phrase(
    'whether we are real',
    `(?:is (?:this|it)|(?:are|r) ${YOU}|this isnt|this is not|hope this isnt|how do i know (?:this is|this isnt|youre|its)(?: not)?)(?: all| even| actually)?(?: a| an| some| for)?(?: kind of| sort of)? (?:legit|legitimate|real|scam|scammers?|genuine|dodgy|bot|robot|ai|automated|fair dinkum|con)(?: person| business| company| thing)?(?: is it| right| or (?:a )?(?:what|not|scam|bot|real|person))?,
    who (?:is this|are ${YOU}|r ${YOU}|am i (?:talking|speaking|texting)(?: to| with)?|dis), whos this, ^(?:scam|legit)$, (?:sounds|seems|looks) (?:like a scam|dodgy|suss?)`,
    ['is this legit?', 'are you a bot', 'who is this'],
  ),
  obligation: phrase(
    'whether they must accept',
    `(?:do|will|would) i (?:have|need) to (?:accept|sell|take|go through with|commit)${anyWords(8)}, (?:am i|will i be) (?:obliged|obligated|locked in|committed|committing|bound|under any obligation)${anyWords(6)},
    (?:is there |theres )?(?:any|an|no) obligation(?: to (?:sell|accept))?(?: right| is there)?, is (?:this|it) (?:binding|obligation free), must i (?:accept|sell)${anyWords(3)},
    (?:what (?:happens )?if|can i (?:say no|decline|refuse) if) i (?:dont (?:like|want|accept)|say no|am not happy)${anyWords(5)}, can i (?:still )?(?:say no|decline|refuse|back out|knock (?:it|them) back)${anyWords(6)}`,
    ['do I have to accept an offer?', 'what if i dont like the offers'],
  ),
  payment: phrase(
    'how they are paid',
    `(?:how|when)(?: and when| soon| quickly| fast)? (?:do|will|would|am|d) (?:i|we) (?:get |be |getting )?(?:paid|payed|(?:the|my) (?:money|cash|payment)), ${TELL_ME}how (?:i|we) get paid,
    how (?:does|is|will) (?:the )?payment (?:work|made|be made|done|handled), (?:how|when) (?:do|will|does) (?:they|${YOU}|the dealers?) pay(?: me)?, who pays(?: me)?,
    (?:is it|do (?:they|${YOU}) pay(?: in)?|do i get(?: paid)?(?: in)?) (?:cash|bank transfer)(?: or (?:cash|bank transfer|transfer|eft|cheque))?`,
    ['how do I get paid?', 'is it cash or bank transfer'],
  ),
  privacy: phrase(
    'who gets their details',
    `who (?:gets|sees|will (?:see|get)|can see|has) (?:to see )?(?:my|these|the|this) (?:details|number|info|information|name|phone number|data),
    (?:do|will|can) (?:the )?(?:dealers?|they|anyone) (?:get|see|have) my (?:details|number|info|name|phone number|address), what (?:do|will) ${YOU} do with (?:my|the) (?:details|info|information|data|number),
    (?:do|will) ${YOU} (?:share|sell|give out|pass on) my (?:details|number|info|information|data), (?:is|are) my (?:details|info|information|number|data) (?:safe|private|kept private|shared),
    why do ${YOU} (?:need|want) my (?:name|details|suburb)`,
    ['who gets my details?', 'will the dealers see my number'],
  ),
  whereVin: phrase(
    'where the VIN is',
    `(?:where|wheres|how)${fewWords(5)} (?:vin|chassis)(?: number| no)?(?: is)?, (?:whats|what is|wats|what does)(?: an?| the)? vin(?: number| mean)?, (?:dont know|dunno|not sure|no idea) what (?:a|the) vin(?: number)? is`,
    ['where do I find the VIN?', 'whats a vin'],
  ),
  photosHow: phrase(
    'how to send photos, or which',
    `(?:how|where) (?:do|can|should) i (?:send|attach|upload|text)(?: ${YOU})?(?: the| them| a)?(?: photos?| pics?| pictures?)?(?: to)?$,
    (?:what|which|how many)(?: kind of| sort of)? (?:photos|pics|pictures|angles|shots)${anyWords(5)}`,
    ['how do I send photos', 'how many pics do you need'],
  ),
};

/** "Where do I find that?" is about whatever we have just asked for. */
const ABOUT_OUR_QUESTION = phrase(
  'a question about what we asked for',
  `(?:where|how) (?:do|would|can|will|abouts do) i (?:find|get|look for|look|see)(?: that| it| this| one)?$, (?:whats|what is|wheres|where is) (?:that|it|this)$,
  (?:dont know|dunno|not sure|no idea) (?:what|where) (?:that|it) is, how many(?: do ${YOU} (?:need|want))?$, ^(?:of what|what of)$, ^(?:i )?(?:dont|do not) understand$`,
  ['where do I find that?', 'whats that'],
);
const KNOWN_BY_QUESTION = { vin: 'whereVin', photos: 'photosHow' };

const SUBJECT = anyOf(
  `i, we, ${YOU}, it, that, this, they, there, someone, anyone, the, my, dealers?`,
);
const OTHER_QUESTION = phrase(
  'the start of any other question, with the rest of its clause',
  `(?:^(?:(?:and|but|so|also|just|btw|oh) )?(?:is|are|does|can|could|should|did|has|would(?! be| like)|will(?! do| be)) ${SUBJECT}(?! (?:be|like|say)$)|
  (?:can|could|do|will|would|should|did|are|r) ${YOU}|(?:can|could|do|should|will|am) (?:i|we)(?= \\w)|
  (?<!(?:that|it|which|price|rego|name) )(?:is|does|will|would) (?:that|this|it) (?:a|an|be|matter|affect|ok|okay|alright|going|gonna|still|make|count|possible)|
  (?<!(?:thats|is|its|of|know|sure|see|for) )(?:what|when|where|why|who|how|which)(?: much| long| many| soon| time| come)? (?:do|does|did|is|are|will|would|can|should|if|happens)|
  ^(?:does|would|will) an?(?= )|^(?:why|whats|whens|wheres|whos|how come|what about|any chance|any news|any updates?)|(?:wondering|wondered) (?:if|whether|what|how|when))${fewWords(40)}$`,
  ['is that a problem?', 'Does the engine just stop', '85000km do you pick it up'],
);

/** The names of the known questions that the text asks. */
export function readKnownQuestions(message, { question }) {
  const asks = Object.keys(KNOWN_QUESTIONS).filter(
    (name) => message.take(KNOWN_QUESTIONS[name], 'known').length,
  );
  const implied = KNOWN_BY_QUESTION[question];
  if (implied && message.take(ABOUT_OUR_QUESTION, 'known').length) asks.push(implied);
  return [...new Set(asks)];
}

/** Claims the other questions, so that nothing in them is taken for a fact. */
export const readOtherQuestions = (message) =>
  message
    .take(OTHER_QUESTION, 'concern')
    .map((span) => ({ kind: 'question', words: message.typedOf(span) }));
