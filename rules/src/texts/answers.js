// Answers that state no fact: yes and no, SKIP, not sure, later, and which car is meant.
import { anyOf, anyWords, fewWords, phrase } from './phrases.js';

const YES_WORD =
  'y|ye|yes{1,4}|yeah?|yeh|yer|yew|yep{1,3}|yup|ya|yah|yas|yess?ir|yse|yed|yees|aye|affirmative|absolutely|definitely|sure|indeed|agreed';
const NO_WORD = 'n|no{1,4}|nah{1,3}|na|nope|nup|naw|negative|nein';
const ALL_IS =
  '(?:(?:that|thats|this|it|its|all|everything|everythings|the rest|rest|details|is|are|looks?|sounds?|seems?) ){0,4}';

const YES = phrase(
  'yes',
  `^(?:(?:oh|ok|okay|um|ah|well|nah) )?(?:${YES_WORD})(?<!^y(?= \\w))(?! (?:nah|no$))(?: (?:it is|thats (?:it|right|correct|the one)))?`,
  ['YES', 'nah yeah', 'yep thats it'],
);
const NO = phrase(
  'no',
  `^(?:(?:oh|um|ah|well|yeah) )?(?:${NO_WORD})(?: (?:${NO_WORD})){0,3}(?:$|(?<!^n)(?= (?:i|im|its?|thats|the|my|we|not|just|only|but|keep|dont|all|nothing|never|none|wrong|should|\\$?\\d\\S{0,12})(?!\\S))),
  ^(?:nah|nope|nup)`,
  ['No, keep it', 'yeah nah', 'no its 95000'],
);
const AGREED = phrase(
  'agreement with what we read back',
  `(?<!(?:not|isnt|arent|quite|is|the) )${ALL_IS}(?:correct|corect|confirm(?:ed)?|spot on|perfect|bang on|accurate|exactly$)(?! (?:the|my|it|price|rego|one|is)(?!\\S)),
  (?:^|(?=all |thats |looks |sounds |everything))${ALL_IS}(?:good|gud|g|right|fine|great|ok|okay|sweet|true|in order)(?: to (?:me|go))?(?:$|(?= (?:but|except|apart|go|lets|send)(?!\\S))),
  ^(?:k|kk|okey|righto|cool|beauty|awesome|bingo|(?:you )?nailed it|ok(?:ay)? good|exactly right|all is well|done|100|too easy|go for it|thats (?:it|the one|me|her)|you got it|sweet as|thatll do|shell be right)$, no changes?, nothing to change,
  otherwise yes, go ahead, lock it in, lets (?:do it|go), send it(?: through| off| out)?$, list it$, good to go`,
  ['all correct', 'looks good to me', 'spot on', 'ok'],
);
const DISAGREED = phrase(
  'disagreement with what we read back',
  `(?:(?:thats|its|that is|this is) )?(?:not (?:quite |all )?(?:right|correct)|not quite|wrong|incorrect)`,
  ['thats not right'],
);

const SKIP = phrase(
  'doing without what we asked for',
  `(?:(?:can|could) (?:i|we) (?:just )?|ill |lets )?(?:skip{1,3}|skp|skipp?ing|sikp)(?: it| that| this| the vin| vin| the photos| photos)?(?: one)?(?: for now)?, ^(?:pass|n a|na|next|no|nah|nope)(?: sorry| mate| thanks)?(?![\\s\\S]{2}),
  (?:dont|do not|havent|didnt|not) (?:have|got)(?: it| that| one| them| any| the| a)?(?: vin| photos?| pics?| papers)?(?: number)?(?: on me| handy| with me| on hand| here)?(?: right now| atm| at the moment)?(?:$|(?= sorry| mate| but| so)), not (?:with|on) me, not handy,
  cant be (?:stuffed|bothered)${anyWords(3)}, (?:cant|cannot|couldnt|can not|unable to) (?:find|see|read|locate|get to|send|do|take)(?: it| that| one| them| any| the)?(?: vin| photos?| pics?| pictures)?(?: number| anywhere)?, no (?:vin|photos|pics|pictures),
  (?:only (?:got|has) an?|short|just an?) chassis(?: number| no)?, too hard, not comfortable(?: giving (?:it|that)(?: out)?)?, ^(?:i )?cant(?= my |$), ^no more$,
  (?:rather|prefer) not(?: to)?(?: say| give (?:it|that)(?: out)?)?`,
  ['SKIP', 'dont have it on me', 'cant find it', 'can I skip that'],
);

const UNSURE = phrase(
  'not knowing',
  `(?:(?:i|im|i am) )?(?:(?:have|got|ive) )?(?:no (?:idea|clue)|not (?:really |too |100 |exactly |quite )?(?:sure|certain)|unsure|dunno|idk|(?:dont|do not|wouldnt) (?:really )?know|(?:cant|dont) (?:remember|recall)|(?:havent|wouldnt have) (?:a clue|decided|thought about it))(?: yet| exactly| really)?,
  open to offers, best offer, as much as (?:possible|i can(?: get)?), whatever${anyWords(5)}, ^(?:offers|heaps|lots|a lot|market (?:value|price))$`,
  ['no idea', "I don't know yet", 'as much as possible'],
);

const I_WILL = anyOf(
  `ill, i will, will, well, we will, i can, ^can, (?<=atm |but )can, let me, lemme, gonna, (?:im )?going to, (?:i )?(?:need|have|got) to, gotta, about to`,
);
const LATER = phrase(
  'a promise to answer later',
  `(?:(?:just|give me|gimme|wait) )?(?:one|1|a|two|2|a few|a couple(?: of)?|five|5|ten|10) (?:secs?|seconds?|mins?|minutes?|moments?|mo|ticks?(?! over| under)|jiffy), (?:hang|hold) on(?! ?to)(?: a (?:sec|min|tick|minute))?, brb, bear with me, leave it with me, give me (?:5|10|five|ten)$, stand ?by, ^wait$,
  ${I_WILL}(?: have to| need to)?(?: just| go| go and| quickly| double| try and| try to){0,2} (?:check|look|have a (?:look|think|squiz)|find (?:it|out)|grab|get (?:it|them|some|that|those|back to (?:you|u|ya))|send|text|take (?:some|them|a few|photos|pics|a photo)|do (?:it|them|that)|let (?:you|u|ya) know|think(?: about it| it over)?|sleep on it|(?:ask|talk to|speak to|check with) (?:(?:my|the) \\w{1,12}|mum|dad|hubby)|dig (?:it )?out),
  (?:sending|taking|getting|checking|grabbing)(?: them| it| some| photos| pics| those)?(?: through)? (?:now|shortly|soon), on (?:its|their|the) way, ^(?:later|tonight|tomorrow|checking)$,
  (?:im|i am|currently|still|^)(?: ?(?:at work|driving|not home|not at home|not (?:with|near) the car|out at the moment|in a meeting))(?: atm| right now| at the moment)?$,
  not (?:at )?home, can i (?:send|do)(?: them| it| that| those)? (?:in the morning|tomorrow|later|tonight), when i(?:m| am| get)${fewWords(1)} (?:home|back)`,
  ['Erm, one sec', 'will check tonight', 'sending now', 'im at work'],
);

const VEHICLE = '(?:car|ute|van|vehicle|wagon|suv|4wd|4x4|hatch|sedan|truck|one)';
/** What follows "I also have a" when it is not a car. */
const NOT_A_CAR =
  anyOf(`spare, set, full, tow, roof, new, dent, scratch, small, few, question, loan,
  service, photo, pic, bull, canopy, rwc, roadworthy, second key, second set, log`);
const ANOTHER_CAR = phrase(
  'word of another car to sell',
  `(?:(?:i|we|ive|weve) )?(?:also (?:have|got|selling|sell|(?:want|need|like|looking|wanting) to sell|wanna sell)|(?:have|got) also)(?= (?:an?|my|our|the|another|this) (?!${NOT_A_CAR}\\w{0,9}(?!\\S))|$),
  (?<!(?:bought|buying|getting|buy|get|for|need|in) (?:an? |my |the )?)(?:another|second|2nd|other|different|separate|extra) ${VEHICLE}(?<!different one)(?<!other one(?! is| has))(?! (?:was|is) wrong),
  (?<!need |needs )(?:two|2|both|three|3|a couple of) (?:cars|vehicles|utes), to sell (?:too|as well|also), (?:can i (?:do|sell|list|add)|^(?:and|heres|got)) another(?: one| car)?, ^another(?: one)?$, (?:one|1) more (?:car|ute|van|vehicle),
  can i (?:do|sell|list|add) (?:my|our|the) ${VEHICLE} (?:too|as well), (?:i|we|ive|weve) (?:have|got|have got) an?(?=${fewWords(4)} (?:too|as well)$)(?! ${NOT_A_CAR}), (?:also|plus) (?:an?|my|our|the) (?:${VEHICLE}|(?:19|20)\\d\\d)`,
  ['I also have a ute to sell', 'got another car', 'two cars'],
);
const WHICH_CAR = {
  anotherCar: phrase(
    'the answer that a plate is of a second car',
    `(?<!not (?:an? )?)(?:another|second|2nd|both|different|separate|additional|new(?: car| one)?$|other (?:car|one)|as well|too$|two)(?: car| one)?, ^2$`,
    ['another one', 'both', '2'],
  ),
  sameCar: phrase(
    'the answer that a plate was a correction',
    `(?<!not (?:an? |the )?)(?:same(?: car| one)?|correct(?:ion|ing|ed)?|typo|mistake|mistyped|fix|wrong|stuffed (?:it )?up|(?:only|just) (?:the )?(?:one|1)(?: car)?|one car|first|replace|change)(?: it)?, ^(?:1|one)$`,
    ['same car', 'it was a typo', '1'],
  ),
};

const SKIPPABLE = ['vin', 'photos'];

/** Whether the seller puts the question off: by a `skip`, by being `unsure`, or until `later`. */
export function readPuttingOff(message, { question }) {
  const isAboutVin = question === 'vin';
  const skip = SKIPPABLE.includes(question) && message.take(SKIP, 'later').length > 0;
  const unsure = message.take(UNSURE, 'unsure').length > 0;
  const later = message.take(LATER, 'later').length > 0;
  return { skip: skip || (isAboutVin && unsure), unsure, later };
}

/** 'yes', 'no' or null. "OK" and "all good" say yes only to something that we asked them to check. */
export function readYesOrNo(message, { question, pending }) {
  const isChecking = question === 'confirm' || pending === 'suburb';
  const no = [...message.take(NO, 'no'), ...(isChecking ? message.take(DISAGREED, 'no') : [])];
  const yes = [...message.take(YES, 'yes'), ...(isChecking ? message.take(AGREED, 'yes') : [])];
  if (no.length) return yes.length ? null : 'no';
  return yes.length ? 'yes' : null;
}

/** `{ sameCar, anotherCar }`, and the word at which another car is first spoken of. */
export function readWhichCar(message, { question }) {
  const isAsked = question === 'whichCar';
  const same = isAsked ? message.take(WHICH_CAR.sameCar, 'answer') : [];
  const [another] = message.take(isAsked ? WHICH_CAR.anotherCar : ANOTHER_CAR, 'answer');
  return {
    sameCar: same.length > 0 && !another,
    anotherCar: Boolean(another) && !same.length,
    // The answer to our question is about the plate before it, so it does not begin another.
    anotherCarAt: isAsked ? undefined : another?.from,
  };
}
