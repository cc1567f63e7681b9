// Reads what a seller says of money owing, a write-off, and damage or faults.
import { CONDITION_FLAGS } from '../../carFacts.js';
import { MAX_NOTE_LENGTH } from '../../limits.js';
import { isHarmless } from '../leftovers.js';
import { anyOf, fewWords, phrase, wordSet } from '../phrases.js';

const TOPICS = {
  financeOwing: phrase(
    'money owing',
    `(?<!(?:home|house|student|need|get|getting|new) )(?:money |finance |loan )?(?:owe|owes(?! me| us)|owed|owing|oweing|owin|owning|financed?|finace|finanace|fianance|loans?|debts?|lease|leased|novated|payout|repayments?|payments left|encumb[a-z]{3,7}|outstanding(?! condition)|money (?:on|against) it|chattel mortgage|balloon(?: payment)?|salary (?:sacrifice|packag)[a-z]{0,3}|caveat|pawned), (?:bank|company) (?:still )?owns, (?:be|being|get|getting) (?:fully )?paid (?:off|out), paid (?:off|out) (?:next|soon|when|once),
    (?:still )?paying (?:it|her|the car|this) off, still paying, (?:left|still|more) to pay, (?:not|isnt|nearly|almost|half) (?:fully |quite |yet |all )?paid (?:it )?(?:off|out), (?:with|to) the bank, (?<=(?:\\d|k|grand) )(?:left|to go|remaining)(?! (?:hand|side|front|rear))`,
    ['still owe 5k', 'under finance', 'paying it off'],
  ),
  writtenOff: phrase(
    'a write-off',
    `(?:(?:repairable|stat|statutory|economic|hail|insurance) )?(?:(?:written|writen|write|wrote|writ|right|ritten|wrtten) ?(?:it )?offs?|writeoffs?), wovr, wovi, totall?ed, (?:bought|buy) it back (?:from|off) (?:the )?insur[a-z]{2,4}, insurance paid (?:it|her) out`,
    ['repairable write-off', 'written off'],
  ),
  damage: phrase(
    'damage or a fault',
    `damaged?, damages, dents?, dented, dints?, dings?, dinged, scratch(?:es|ed|s)?(?! that), scrapes?, scraped, scuffs?, scuffed, chips, chipped, (?:stone )?chip, crack(?:s|ed)?, rust(?:y|ed|ing)?, hail, faults?, faulty,
    accidents?, prangs?, pranged, bingles?, crash(?:es|ed)?, smash(?:ed)?, rear ended, (?:backed|reversed|ran) into, leak(?:s|ing|y)?, broken, busted, blown, faded, fading, peeling, torn, ripped, rattles?, overheat(?:s|ing)?, flood(?:ed|s)?, seized, pinstripes, knocked (?:about|around),
    (?:engine|motor|clutch|turbo|battery)(?: is| has|s)? gone, (?:odo|odometer|speedo)(?: was| has been| got)? (?:replaced|changed|swapped|wound back),
    (?:engine|warning|airbag|abs) light, (?:doesnt|dont|does not|not|wont|isnt|stopped) (?:always )?(?:work|working|start|starting|run|running|open|close|lock|cold), (?:doesnt|wont) (?:go|drive)$, (?:gutter|kerb|curb) rash, wear and tear, resprayed, (?:small|little|few|minor) marks?, (?:blows|burns|uses) (?:a bit of |a little |some )?(?:smoke|oil),
    needs? (?:a |an |some |new |a new |two |2 |4 ){0,2}(?:tyres?|tires?|brakes|clutch|battery|windscreen|regas|re gas|work|repairs?|respray|fixing|replacing|attention|tlc|tow)`,
    ['small dent', 'aircon doesnt work', 'needs new tyres'],
  ),
};
// These are about the car only when we have asked about it.
const VAGUE_FAULT = phrase(
  'a fault in general words',
  `issues?, problems?, probs, dramas?, marks?, wrong, wear, worn, tears?, rips?, stains?, noises?, noisy, repairs?, repaired, defects?, slips, slipping, sticks, playing up, plays up, stuffed, cactus, dodgy, dead, bald, missing, hit, sagging, getting low, on (?:the|their|its) way out, clunky, shot`,
  ['no issues', 'a few marks'],
);
const CAR_PART = phrase(
  'a part of a car',
  `air ?con, airbags?, gasket, turbo, radiator, alternator, diff, dpf, dsg, cvt, injectors?, steering, sunroof, speedo, timing (?:belt|chain), ac, a c, battery, bonnet, boot, brakes?, bumper, bar, clutch, dash, doors?, engine, exhaust, gearbox, guard, (?:head|tail) ?lights?, lights?, mirror, motor, paint, panels?, radio, roof, seats?, sensors?, suspension, tailgate, transmission, tyres?, windows?, windscreen, wheels?, rims?, lining, locks?, key`,
  ['rear window'],
);
const FILLER = anyOf(
  `a, an, any, been, ever, had, has, have, got, in, on, it, its, is, was, under, the, of, major, real, known, other, mechanical, body, panel, big, serious, single, even, one, more, money, cent, thing, car, involved, that, really, current, outstanding`,
);
const DENIES = phrase(
  'a denial before a fault',
  `(?:no|not|never|nver|nil|zero|0|none|nothing|nothin|nowt|without|free (?:of|from)|clear of|dont|doesnt|hasnt|havent|isnt|wasnt|aint|neither|nor|no longer)(?: ${FILLER}){0,5}$`,
  ['never been in an', 'not a', 'nothing'],
);
const DENIED_AFTER = phrase(
  'a denial after a fault',
  `^(?:free|(?:is |are )?(?:nothing|nil|none|zero|\\$?0)(?: on it)?$|anything(?: on it)?|(?:is |was |has been |all )?(?:clear|cleared|finished|done)$)`,
  ['free', 'nothing on it'],
);
const PAID_OFF = phrase(
  'a loan that has ended',
  `(?<!(?:not|isnt|nearly|almost|half|be|being|get|insurance|once|when|until) (?:fully |quite |yet |all )?)(?:(?:fully |all )?(?:paid|payed) (?:it |that |her )?(?:off|out|in full|for$|cash)(?! (?:next|soon|when|once))|fully paid), (?:own|owned|bought)(?: it)? outright, (?:clear|clean) title, unencumbered, ppsr (?:is )?clear`,
  ['all paid off', 'own it outright'],
);
const ALL_CLEAR = phrase(
  'nothing to report',
  `^(?:(?:yeah|yep|oh|um|and) )?(?:no{1,4}|n|nah{1,3}|na|nope|nup|negative|never|nil|none|nothing|nothin|nada|zilch|zip|neither)(?: (?:sir|to|of|on|for|at|and|no|none|nothing|never|all|the|that|those|them|these|three|3|everything|above|any|like|else|counts|report|declare|to speak of|major|really|i know of|im aware of)){0,6}(?:$|(?= (?:its?|shes|car|just|only|but|apart|except|other)(?!\\S))),
  (?:all|its|shes|is|everything|everythings|^)(?: ?(?:all |pretty |very |in )?(?:good|clear|fine|sweet|clean|perfect|mint|immaculate|great|excellent|spotless|pristine))(?: as(?: a whistle| gold)?)?(?: condition| cond| nick| order| shape)?, (?:as|like) new, not that i(?:m aware| know)(?: of)?, not at all, ^no (?:way|it (?:doesnt|hasnt|isnt)|there isnt)$, not to my knowledge, (?:i )?dont think so`,
  ['no to all three', 'nah all good', 'mint condition'],
);
const IN_DOUBT = phrase(
  'doubt about what follows',
  `(?:if|whether|might|may|maybe|possibly|could)${fewWords(4)}$`,
  ['if it was ever'],
);
const ONLY_SPOKEN_OF = phrase(
  'words that raise a subject without saying that it applies',
  `(?:about|regarding|re|discuss|mean by|counts? as|offer|arrange)(?: the| my| a| any)?$`,
  ['call me about the'],
);
const IN_TURN = phrase(
  'three answers in the order of our question',
  `(?<financeOwing>yes|yep|yeah|no|nope)\\s(?:and )?(?<writtenOff>yes|yep|yeah|no|nope)\\s(?:and )?(?<damage>yes|yep|yeah|no|nope)(?:$|(?<=yes|yep|yeah))`,
  ['yes, no and no'],
);

const MOST_MENTIONS = 16;
const LIST_GAP =
  /^(?:(?:or|nor|and)(?: |$))?(?:(?:any|been|ever|other|major|had|an?|in)(?: |$)){0,3}$/;

/** "Finance?" asks, and "still owe 5k?" tells. */
const isWholeQuestion = (message, mention) =>
  message.hasQuestionMark(mention) &&
  !/\d|\b(?:no|still|has|theres|small)\b/.test(message.plainOf(message.clauseAround(mention)));

/** The spans that speak of money owing, a write-off or damage, in order, each with its `topic`. */
function mentionsIn(message, isAsked) {
  const patterns = [...Object.entries(TOPICS), ...(isAsked ? [['damage', VAGUE_FAULT]] : [])];
  return patterns
    .flatMap(([topic, pattern]) => message.find(pattern).map((span) => ({ ...span, topic })))
    .sort((one, other) => one.from - other.from)
    .filter((span, index, all) => !index || span.from >= all[index - 1].to)
    .slice(0, MOST_MENTIONS)
    .filter(
      (span) => !ONLY_SPOKEN_OF.isIn(message.before(span)) && !isWholeQuestion(message, span),
    );
}

/** One "no" covers "finance, accidents or damage", but not the second half of "no finance, hail damage". */
function isListedWith(message, mentions, index) {
  const gapBefore = (at) =>
    mentions[at] ? message.plainOf({ from: mentions[at - 1].to, to: mentions[at].from }) : '.';
  const [gap, nextGap, lastGap] = [index, index + 1, index + 2].map(gapBefore);
  if (!LIST_GAP.test(gap)) return false;
  const { topic, from } = mentions[index];
  const isOneThing = mentions[index - 1].topic === topic && !message.startsClause(from);
  const endsInOr = LIST_GAP.test(nextGap) && (/or\b/.test(nextGap) || /^n?or\b/.test(lastGap));
  return isOneThing || /or\b/.test(gap) || endsInOr;
}

const NOES = wordSet('no nope none nil never');

/** "Finance: no, written off: no" puts each answer after its subject. */
function hasAnswersAfter(message, mentions) {
  const [first, second] = mentions;
  const isAnswered = ({ to }) => NOES.has(message.plainAt(to)) || message.plainAt(to) === 'yes';
  if (!first || !message.startsClause(first.from) || !isAnswered(first)) return false;
  // In "finance no damage", the "no" may belong to either.
  const isBetweenTwo = second?.from === first.to + 1;
  const endsClause = message.startsClause(first.to + 1) && !message.startsClause(first.to);
  return !isBetweenTwo || endsClause || isAnswered(mentions.at(-1));
}

function isInDoubt(message, mention) {
  const { from, to } = message.pieceAround(mention);
  const { clause } = message.words[mention.from];
  const saysUnsure = (word) => word?.role === 'unsure' && word.clause === clause;
  const neighbours = [message.words[from - 1], message.words[to]];
  return IN_DOUBT.isIn(message.before(mention)) || neighbours.some(saysUnsure);
}

/** "No, owe 5k" denies nothing. */
const namesDebt = (message, mention) =>
  mention.plain.startsWith('owe') && /^(?:about |around )?\$?[1-9]/.test(message.after(mention));

/** Sets `applies` on each mention: true, false, or undefined where the seller is in doubt. */
function judgeMentions(message, mentions) {
  const answersAfter = hasAnswersAfter(message, mentions);
  mentions.forEach((mention, index) => {
    const isDenied = answersAfter
      ? NOES.has(message.plainAt(mention.to))
      : DENIES.isIn(message.before(mention)) ||
        DENIED_AFTER.isIn(message.after(mention)) ||
        (mentions[index - 1]?.applies === false && isListedWith(message, mentions, index));
    if (isDenied && !namesDebt(message, mention)) mention.applies = false;
    else if (mention.topic === 'damage' || !isInDoubt(message, mention)) mention.applies = true;
    if (answersAfter && isDenied) mention.to += 1;
  });
}

function claimDenial(message, mention) {
  const countWords = (plain, { regexp }) => plain.match(regexp)?.[0].split(' ').length ?? 0;
  const from = mention.from - countWords(message.before(mention), DENIES);
  const to = mention.to + countWords(message.after(mention), DENIED_AFTER);
  message.claim({ from, to }, 'fact');
}

const GOES_ON =
  /^(?:but|it|its|was|been|all|from|a?bout|around|only|just|nothing|fully|fixed|repaired|got|with|will|otherwise|not|hail|\$?\d\S{0,9})\b/;
const DANGLING = wordSet('im and i its otherwise');
const NOTE_OPENER =
  /^(?:(?:and|but|yes|yeah|yep|nah|nope|oh|also|actually|correct|apart from|firm|ono|neg|no(?= just| only| but)) ){1,3}/i;

/** Drops the words that only lead on to something else, as in "owe 12k so I need 15k". */
function trimNote(message, span, reported) {
  const leadsToFact = !message.startsClause(span.to) && message.roleAt(span.to) === 'fact';
  const linkAt = message.wordsIn(span).findLastIndex(({ plain }) => /^(?:so|but|and)$/.test(plain));
  const reportsMore = reported.some(({ from }) => from > span.from + linkAt && from < span.to);
  if (leadsToFact && linkAt > 0 && !reportsMore) span.to = span.from + linkAt;
  while (span.to - span.from > 1 && DANGLING.has(message.plainAt(span.to - 1))) span.to -= 1;
}

/** The seller's own words: each clause that reports something, and what they go on to say of it. */
function takeNote(message, reported, setting, isAsked) {
  const spans = [];
  for (const piece of message.pieces()) {
    const plain = message.plainOf(piece);
    const reports = reported.some(({ from }) => from >= piece.from && from < piece.to);
    const isAboutPart = isAsked && CAR_PART.isIn(plain) && !isHarmless(message, piece, setting);
    const goesOn = isAsked && spans.at(-1)?.to === piece.from && GOES_ON.test(plain);
    if (reports || isAboutPart || goesOn) spans.push(piece);
  }
  if (!spans.length) return [];
  for (const span of spans) trimNote(message, span, reported);
  for (const span of spans) message.claim(span, 'fact');
  const words = spans.map((span) => message.typedOf(span).replace(NOTE_OPENER, '')).join(', ');
  return [{ name: 'conditionNote', value: words.slice(0, MAX_NOTE_LENGTH), span: spans[0] }];
}

/** Findings of `financeOwing`, `writtenOff` and `conditionNote`. `isClear` says that the answer was no to all. */
export function readCondition(message, setting) {
  const isAsked = setting.asksFor('financeOwing');
  const [inTurn] = isAsked ? message.take(IN_TURN, 'fact') : [];
  const paidOff = message.take(PAID_OFF, 'fact');
  const mentions = mentionsIn(message, setting.expects('financeOwing'));
  judgeMentions(message, mentions);
  for (const mention of mentions) {
    const isPastLoan =
      paidOff.length && mention.topic === 'financeOwing' && !/^ow|still/.test(mention.plain);
    if (isPastLoan) mention.applies = false;
    if (mention.applies === false) claimDenial(message, mention);
  }
  const allClear = isAsked ? message.take(ALL_CLEAR, 'fact') : [];
  const reported = mentions.filter(({ applies }) => applies);
  const note = takeNote(message, reported, setting, isAsked);

  const saidYes = (topic) => inTurn?.groups[topic].startsWith('y');
  const [answer] = [inTurn, ...mentions, ...paidOff, ...allClear, note[0]?.span].filter(Boolean);
  // "No, no and yes" does not say what the damage is, so the question is asked again.
  const lacksDetail = saidYes('damage') && !note.length && !CONDITION_FLAGS.some(saidYes);
  const flags = CONDITION_FLAGS.flatMap((name) => {
    const said = mentions.filter(({ topic }) => topic === name);
    const span = said[0] ?? answer;
    if (saidYes(name) || said.some(({ applies }) => applies)) return [{ name, value: true, span }];
    if (said.some(({ applies }) => applies === undefined)) return [];
    if (said.length || (name === 'financeOwing' && paidOff.length))
      return [{ name, value: false, span }];
    // An answer that leaves a subject out says no to it.
    return isAsked && answer && !lacksDetail ? [{ name, value: false, span, isImplied: true }] : [];
  });
  const isClear =
    isAsked && flags.length === 2 && !note.length && flags.every(({ value }) => !value);
  return { findings: [...flags, ...note], isClear };
}
