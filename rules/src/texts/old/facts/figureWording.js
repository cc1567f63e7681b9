// The wording that makes a figure the odometer reading or the asking price, or something else.
import { AMOUNT, ODOMETER_KM } from '../../../limits.js';
import { anyOf, containing, endingWith, startingWith, wordSet } from '../words/wordList.js';

/** Words that may stand before either kind of figure without changing its meaning. */
export const NEUTRAL = wordSet(`
  hi hey hello gday mate sorry thanks cheers please pls ok okay yes yeah yep yup um ah oh
  well so and but just only now currently today exactly about abt bout approx approximately around round
  roughly it its is are the my i im ive we has have got be actually honestly right sure oops
  meant correction reckon pretty really very quite ono neg firm km kms selling sell rego
`);

/** Words that may follow either kind of figure. Any other may give it another meaning. */
const NEUTRAL_AFTER = `
  and, but, so, with, mate, bud(?:dy)?, bro, champ, thanks?, thx, ta, cheers, please, pls, lol, haha, ish, approx\\w*,
  roughly, exactly, even, only, now, today, currently, atm, mark, at the moment, right now, or so,
  or thereabouts, sorry, its, it (?:is|has|comes), im, i (?:want|reckon|just), id, full, one owner,
  always, mostly, mainly, all, comes, great, good, excellent, very, runs, drives, log ?books?, rego,
  auto, manual, diesel, petrol, basically, barely, hardly, never, immaculate, pretty, really,
  no (?:accidents|issues|problems), not, as (?:of|at) (?:today|now|this \\w+), contact,
  hope, needs, has, like new, as it, (?:give me a )?call, let me know`;

/** Sums and distances that are not the asking price or the odometer, and where they come from. */
const OTHER_FIGURES = `
  paid, pay, bought, cost\\w*, spent, owe[sd]?, owing, loan, finance, payout, insur\\w+, offered,
  quoted, dealers?, yards?, trade, valu\\w+, red ?book, carsales, gumtree, marketplace, facebook,
  online, similar, rrp, retail, deposit, fees?, post ?code, miles?`;
const SCORN = 'joke, ridiculous, insult\\w*, dreaming, kidding, low ?ball';

/** Before a figure, says that it is past, future, someone else's or about something else. */
export const SOMETHING_ELSE = containing(`${OTHER_FIGURES},
  not, isnt, wasnt, never, dont, wont, wouldnt, cant,
  (?:was|were)(?! thinking| hoping| looking| after), had(?! a look), when, ago, since, last, next,
  every, per, until, till, due, used to, if, servic\\w+, warranty, engine, motor, gearbox, belt,
  clutch, tyres, brakes, battery, rebuil\\w+, replaced, repairs?, others?, said, told, reckons, they,
  theyre, he, she, someone, (?:up|down|close) to, rego(?: is)?$`);

/** After a figure, these words take it back even when the first word after it was harmless. */
export const SPOILS_AFTER = containing(`${SCORN},
  ago, when, since, last, was, were, too, miles?, (?<!no |nothing |finance )owing, owed,
  (?<!rego )paid, offered, each, plus, swap, usd, us, nzd, engine, motor,
  not (?:enough|right|correct|selling|interested), wont, wouldnt, (?:no|nah|nope)$`);

/** In the next clause, these words say that the figure was something else. */
export const DISOWNS = startingWith(`
  (?:but |and |though |actually |sorry |oops )?(?:that|thats|which|it|its|
  this)(?: is| was)? (?:was|what|when|all|how much|(?:my|the) (?:other|old)|from|before|
  at (?:the )?last|too),
  (?:that|thats|which|its (?:the|my|in)|best|in|per|from)\\b.* ${anyOf(OTHER_FIGURES)},
  .*${anyOf(SCORN)}, miles, and (?:something|a bit|change), according to, when, at (?:the )?last, last (?:time|year|service),
  (?:but |and )?(?:the )?(?:odo\\w*|speedo|cluster|dash) (?:is |was |has been )?(?:broken|replaced|
  stopped)`);

const ROUGHLY =
  '(?: (?:is|are|of|at|on|now|currently|only|just|about|around|approx\\w*|roughly|exactly|for|reading|reads|says|shows|showing))*';

/**
 * For each fact: its `range`, the `units` that mark it, the `label` that names it just before the
 * figure or (`labelAfter`) just after, and the other words that are understood on either side.
 */
export const FIGURE_FACTS = {
  odometerKm: {
    // "85" and "120km" are usually thousands, so small readings are left to staff.
    range: { min: 500, max: ODOMETER_KM.max },
    units: ['km'],
    label: endingWith(`
      (?:odo|odom[a-z]+|speedo|mileage|milage|kms?|ks|klms|kilomet[a-z]+|clock)${ROUGHLY},
      (?:its|it has|shes|car has|cars)(?: only| just| now)? (?:done|travelled)${ROUGHLY}`),
    labelAfter: startingWith('on (?:the )?(?:clock|odo\\w*|dash|speedo)'),
    before: wordSet(`
      done says reads reading shows showing sitting sits on at with dash clock odo odometer speedo
      checked check looked look had a went out up to shes she her old girl ticked clicked hit turned
      current total genuine low travelled looks like as of this morning back home in here
      there you go one owner good great condition cond`),
    after:
      startingWith(`${NEUTRAL_AFTER}, on (?:it|her|there|(?:the )?(?:clock|odo\\w*|dash|speedo|dot)),
      genuine, original, highway, country, asking, want\\w*, price, looking, hoping, after(?!\\s\\w),
      just (?:checked|looked|had|been), still, from new, so far, total, to be exact, serviced`),
  },
  askingPrice: {
    range: AMOUNT,
    units: ['dollars', 'grand'],
    label: endingWith(`
      (?:asking|askin|ask|price|prise|want|wanting|chasing|(?:im|am|were|are|
      was) after)(?: to get)?${ROUGHLY},
      (?:hoping|looking)(?: for| to get)${ROUGHLY},
      (?:id|i would|wed)(?: be (?:happy|ok|fine) with| like| take)(?: to get)?${ROUGHLY}`),
    labelAfter: startingWith('ono, neg, negotiable, firm, or near\\w* offer, or best offer, obo'),
    before: wordSet(`
      asking askin ask price prise want wanting wanted after chasing hoping hope hopefully looking
      for to get like love id ill wed would will take accept happy with put list up at lets let go
      say try start starting make do thinking was were am ideally least minimum min need sale
      give gimme me can you aiming keen on bottom line lowest a fair of in mind advertise her
      chuck throw stick pop set aim ballpark vicinity region somewhere something`),
    after: startingWith(`${NEUTRAL_AFTER}, ono, o n o, neg\\w*, firm, obo, ovno, cash, flat, tops,
      or (?:near\\w*|best|close|offers?|ono), min, minimum, ideally, hopefully, if (?:possible|i can),
      (?:would|will|should) do, (?:would be|sounds|seems) (?:good|great|nice|fine|fair|ideal|ok|right|about right|perfect|awesome|reasonable),
      is (?:(?:my|the) (?:ask\\w*|price|lowest|min\\w*|bottom|number)|what i(?:m|d)? (?:want|after|like|asking|hoping)|fine|good|fair|ok),
      for (?:it|her|the (?:car|ute|lot)|a quick sale|quick sale), as is, inc\\w*, open to, no (?:less|offers|low\\w*),
      asking, price, drive ?away, done, odo\\w*, kms?, to start, happy to`),
  },
};

/** Idioms whose words would otherwise mislead, with what they mean. */
export const IDIOMS = [
  [
    /\b(?:i )?(?:won'?t|wouldn'?t|will not|not) (?:take|taking|accept|go|going|sell for) (?:any(?:thing)? )?(?:less than|lower than|under|below)/gi,
    'asking',
  ],
  [/\b(?:no|nothing|not) (?:less than|lower than|under|below)/gi, 'at least'],
  [/\b(?:ticked|clicked|rolled|turned) over\b/gi, 'hit'],
  [/\b(?:anything|everything|all) but\b/gi, 'not'],
  [/\b(?:put|stick|chuck|whack) (\S+) on (?:it|her)\b/gi, 'say $1'],
  [/\b(?:over the moon|stoked|rapt|wrapped|thrilled|chuffed)\b/gi, 'happy'],
  [/\b(looking?|hoping?) 4\b/gi, '$1 for'],
  [/\bwouldn'?t mind\b/gi, 'want'],
  // Excuses for a late reply.
  [
    /\b(?:(?:was|been) (?:at work|working|driving|busy|asleep|out|away)|for the (?:late reply|delay|wait)|(?:saw|seen|got) this|took so long)\b/gi,
    'sorry',
  ],
  [/^a grand\b/gi, '1 grand'],
  [/\b(?:u+m+|h+m+)\b/gi, 'um'],
  [/\b(?:how|what) a?bout\b/gi, 'say'],
  [/(?<=\d), (?=000\b)/g, ','],
];
