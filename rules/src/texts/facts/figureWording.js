// The wording that makes a figure the odometer reading, the asking price or something else.
import { AMOUNT, ODOMETER_KM } from '../../limits.js';
import { anyOf, anyWords, fewWords, phrase, wordSet } from '../phrases.js';
import { isEveryday } from '../words/everydayWords.js';

const ROUGHLY = `(?: ${anyOf(`is, are, was, of, at, on, to, be, it, its, now, currently, only, just,
  about, abt, bout, around, round, approx, approximately, roughly, exactly, for, reading, reads, says,
  shows, showing, over, under, nearly, almost, like, maybe, actually, really, a bit, a tad, close to,
  at least, somewhere, more like, should be, meant, ish`)}){0,4}$`;

/** For each fact: its `range`, the `units` that mark it, its labels, and other words that may lead up to it. */
export const FIGURE_FACTS = {
  odometerKm: {
    // "85" and "120km" are usually thousands, so a small reading is asked for again.
    range: { min: 500, max: ODOMETER_KM.max },
    units: ['km'],
    label: phrase(
      'a label before an odometer reading',
      `(?:odo|odom[a-z]{1,6}|speedo|mileage|milage|kms?|ks|klms|kays|kilomet[a-z]{1,4}|clock|done|
      travelled|clocked|(?:ticked|clicked) over)${ROUGHLY}`,
      ['odo reads', 'its done just over'],
    ),
    labelAfter: phrase(
      'a label after an odometer reading',
      `^on (?:the )?(?:clock|odo|odometer|dash|speedo)`,
      ['on the clock'],
    ),
    leadIn:
      wordSet(`says reads reading shows showing sitting sits on at with dash checked check looked
      look had went out up to shes she her old girl ticked clicked hit turned current total genuine low
      looks as of this morning in here there you go coming close car pushing`),
  },
  askingPrice: {
    range: AMOUNT,
    units: ['dollars', 'grand'],
    label: phrase(
      'a label before a price',
      `(?:asking|askin|askng|ask|price|prise|want|wanting|wantin|wanna get|chasing|chasin|seeking|hoping|
      (?:^|im |am |were |are |was |and )after|(?:hoping|hopin|looking|lookin|hope|like|love)(?: for| 4| to get)|
      (?:id|ill|would|will|wed|to|can) (?:like|love|take|accept)|happy (?:with|to get)|wouldnt mind|
      (?:sell|selling|list|let)(?: it| her)?(?: go)? (?:for|at))(?: to get)?${ROUGHLY}`,
      ['asking price is', 'hoping to get around', "I'll take"],
    ),
    labelAfter: phrase(
      'a label after a price',
      `^(?:ono|neg|negotiable|firm|or near(?:est)? offer|or best offer|obo|ovno|for (?:it|her)$)`,
      ['or nearest offer'],
    ),
    leadIn:
      wordSet(`wanted hope hopefully looking for to get love id ill wed would will take accept happy
      with put list up at lets let go try start starting make do thinking was were am ideally minimum min
      need sale give gimme me can you aiming keen on bottom line lowest fair of in mind advertise her chuck
      throw stick pop set aim ballpark vicinity region something stoked rapt wrapped thrilled chuffed moon
      fine anything settle could drop lower raise bump down change nice good great worth`),
  },
};

const ANY_LEAD_IN =
  wordSet(`a abot about abt aprox actually ah almost and approx approximately are around be bit
  bout circa currently exactly got guess has have honestly i im is it its ive just least like maybe more my nah
  nearly no now oh ok okay only or over pretty prob probably quite really reckon right roughly round say
  should shy so somewhere sure tad tick than that thats the think today under wait we well yeah yep yes`);

/** Whether nothing before a figure with no label gives it another meaning. A slip in spelling does not. */
export const leadsUpTo = (name, before) =>
  before
    .split(' ')
    .slice(-5)
    .every(
      (word) =>
        ANY_LEAD_IN.has(word) ||
        FIGURE_FACTS[name].leadIn.has(word) ||
        (!isEveryday(word) && !/^(?:hubby|ref|tows)$/.test(word)),
    );

export const FLOOR = phrase(
  'a refusal to go lower, which names the price',
  `(?:wont|wouldnt|will not|not|cant|dont want to|no|nothing)(?: take| taking| accept| go| going| sell for| sell it for)?(?: any| anything| much)? (?:less than|lower than|under|below)$`,
  ['wont take less than'],
);

const OTHER_PEOPLE = `(?:wife|husband|hubby|missus|brother|sister|neighbour|friend|mates|bank|dealers?|yard|wreckers|they|he|others|someone|bloke|guy)`;

export const HISTORY = phrase(
  "words that make a figure part of the car's history or of the market",
  `(?:paid|bought|cost|costs|spent|insured|offered|quoted|valued|valuation|trade in|red ?book|carsales|
  gumtree|marketplace|facebook|similar|rrp|retail|(?:go|going|sell|sells|sold|listed|advertised) (?:for|at)(?<!(?:it|her|to) (?:go|sell) for)|
  serviced?|services|warranty|belt|clutch|tyres|brakes|battery|rebuilt|replaced|changed|engine|motor|
  gearbox|due|every|since|got it|good for|last|next|new (?:price|ones?)|going rate|turned down|
  ${OTHER_PEOPLE}|(?:comes with|has|with) a$|(?:ive|i|we|weve) (?:only )?(?:done|did|put|drive)$)(?! history| books?)${fewWords(4)}$,
  was asking$`,
  ['paid', 'timing belt done at', 'they go for', 'my wife wants'],
);
export const HISTORY_AFTER = phrase(
  'the same, after the figure',
  `^(?:ago|new$|brand new|when|since|service(?! history| books?)|(?:a|per|to a|this|last) (?:year|week|month|day|tank)|
  each|worth of|(?:in|of) extras|on (?:the )?(?:new )?(?:tyres|motor|engine|repairs)|at (?:the )?(?:last|purchase)|
  warranty|online|for his|for hers|in 20\\d\\d|until|overdue|away|from (?:the car|home)|to \\w{3,20} and back|
  (?:was|is) (?:the (?:trade|red ?book|going)|what (?:they|the|i paid|it cost)))`,
  ['when I bought it', 'is what the dealer offered'],
);

export const SOMETHING_ELSE = phrase(
  'words that make a figure something else',
  `(?:owe|owes|owed|owing|loan|finance|payout|deposit|fees?|post ?codes?|fix|repair|excess|needs|lost|
  knock|other car)(?<!(?:no|nothing|not|never|without) (?:\\w{1,9} )?\\w{1,9})${fewWords(3)}$,
  (?:not|isnt|wasnt|never|dont|wont|wouldnt(?! mind)|cant|if|no way|until|till|forget|ignore|cancel|(?:no more|less) than)${fewWords(2)}$,
  (?:anything but|by|drop|(?:need|for) a)$`,
  ['still owe about', 'definitely not'],
);
export const SOMETHING_ELSE_AFTER = phrase(
  'the same, after the figure',
  `^(?:still )?(?:owing|owed|left|to go|to pay|remaining|outstanding|on (?:the |a )?(?:loan|finance)|
  finance|loan|payout|deposit|to (?:fix|repair)|(?:of|in) (?:work|repairs)|(?:in )?(?:miles?|mi|mls)|hours|hrs|
  cc|kg|rpm|series|diesel|usd|us$|nzd|pounds|euros?|less|more|off|extra|minus|(?:below|under|above) market|
  for both|(?:cash )?plus a swap|(?:is|would be|be) (?:too|not|an? (?:joke|problem|rip|insult)|giving|my loan|the payout)|
  too|and something|matter|(?:no|nope|nah)(?: wait)?$|my arse|im not|000)`,
  ['miles', 'left on the loan', 'is too low'],
);
export const OPEN_LOAN = phrase(
  'a clause that tells of a loan but not of its size',
  `(?:still|have|has|got|theres|under|on|yes)(?: (?:an?|some|is|have|got|bit|of)){0,3} (?:owe|owing|loan|finance)${anyWords(4)}$`,
  ['I still have a loan with ANZ'],
);
export const TAKEN_BACK = phrase(
  'a next clause that says the figure was something else',
  `^(?:but |and |actually |sorry |oops )?(?:that|thats|which)(?: is| was)? (?:was|what|when|all|how much|(?:my|the) (?:other|old)|from|before|at (?:the )?last),
  ^(?:miles|at (?:the )?last|no chance|best the), joke, ridiculous, dreaming, kidding`,
  ['thats when the belt was done', 'what a joke'],
);

export const FAMILY_SAYS = phrase(
  "a figure from the seller's household, which stands if they give no other",
  `(?:my |the )?(?:wife|husband|hubby|missus|partner|son|daughter|dad) (?:thinks|reckons|says|said|wants|suggested)`,
  ['my husband thinks'],
);
export const OFFERS_A_FIGURE = phrase(
  'a question that puts a figure forward',
  `(?:how|what) (?:about|bout)(?= \\$?\\d), would you believe,
  (?:is|would|does|hows|how does)(?= \\$?\\d\\S{0,9}(?: k| grand)? (?:be |sounds? |seem )?(?:ok|okay|fair|reasonable|realistic|sound)$),
  (?:can|could) (?:i|we|you|u) (?:please )?(?:make (?:it|that)|say|(?:change|put|drop|update) (?:it|that)(?: up| down)? to|put|ask)(?= \\$?\\d),
  (?:can|could) (?:i|we|you|u)(?: please)?(?= (?:change|update|make|put|drop|lower|raise|bump|fix|correct) (?:the|my) (?:asking|price|km|odo|year|name|suburb|rego))`,
  ['how about 18k', 'is 18k fair'],
);
