// Decides whether each figure is the odometer reading, the asking price or neither.
import { AMOUNT, ODOMETER_KM, isWithin } from '../../limits.js';
import { anyOf, fewWords, phrase } from '../phrases.js';
import { figuresIn } from './figures.js';

const ROUGHLY = `(?: ${anyOf(`is, are, was, of, at, on, to, be, it, its, now, currently, only, just, about, abt, bout, around, round, approx, approximately,
  roughly, exactly, for, reading, reads, says, shows, showing, over, under, nearly, almost, like, maybe, actually, really, a bit, a tad, close to, at least, somewhere, more like`)}){0,4}$`;

const FACTS = {
  odometerKm: {
    // "85" and "120km" are usually thousands, so a small reading is asked for again.
    range: { min: 500, max: ODOMETER_KM.max },
    units: ['km'],
    label: phrase(
      'a label before an odometer reading',
      `(?:odo|odom[a-z]{1,6}|speedo|mileage|milage|kms?|ks|klms|kays|kilomet[a-z]{1,4}|clock|done|travelled|clocked|(?:ticked|clicked) over)${ROUGHLY}`,
      ['odo reads', 'its done just over'],
    ),
    labelAfter: phrase(
      'a label after an odometer reading',
      `^on (?:the )?(?:clock|odo|odometer|dash|speedo)`,
      ['on the clock'],
    ),
  },
  askingPrice: {
    range: AMOUNT,
    units: ['dollars', 'grand'],
    label: phrase(
      'a label before a price',
      `(?:asking|askin|ask|price|prise|want|wanting|wanna get|chasing|seeking|(?:^|im |am |were |are |was |and )after|(?:hoping|looking|hope|like|love)(?: for| 4| to get)|hoping|
      (?:id|ill|would|will|wed|to|can) (?:like|take|accept)|happy (?:with|to get)|(?:sell|selling|list|let)(?: it| her)?(?: go)? (?:for|at))(?: to get)?${ROUGHLY}`,
      ['asking price is', 'hoping to get around', "I'll take"],
    ),
    labelAfter: phrase(
      'a label after a price',
      `^(?:ono|neg|negotiable|firm|or near(?:est)? offer|or best offer|obo|ovno|for (?:it|her)$)`,
      ['or nearest offer'],
    ),
  },
};
const NAMES = Object.keys(FACTS);

const FLOOR = phrase(
  'a refusal to go lower, which names the price',
  `(?:wont|wouldnt|will not|not|cant|dont want to|no|nothing)(?: take| taking| accept| go| going| sell for| sell it for)?(?: any| anything| much)? (?:less than|lower than|under|below)$`,
  ['wont take less than'],
);
const HISTORY = phrase(
  "words that make a figure part of the car's history or of the market",
  `(?:paid|bought|cost|costs|spent|insured|offered|quoted|valued|valuation|trade in|red ?book|carsales|gumtree|marketplace|similar|others|rrp|retail|(?:go|going|sell|sells|selling|sold|listed) for(?<!(?:im|am|^) ?selling for)|
  serviced?|services|warranty|belt|clutch|tyres|brakes|battery|rebuilt|replaced|changed|engine|motor|gearbox|due|every|since|got it|good for|last|next)(?! history| books?)${fewWords(4)}$`,
  ['paid', 'timing belt done at', 'they go for'],
);
const HISTORY_AFTER = phrase(
  'the same, after the figure',
  `^(?:ago|new$|brand new|when|since|service(?! history| books?)|a year|per|each|worth of|in extras|of extras|on (?:tyres|repairs|it last)|is what they|at (?:the )?last|warranty)`,
  ['when I bought it'],
);
const SOMETHING_ELSE = phrase(
  'words that make a figure something else',
  `(?:owe|owes|owed|owing|loan|finance|payout|deposit|fees?|post ?code|fix|repair|excess)(?<!(?:no|nothing|not|never|without) (?:\\w{1,9} )?\\w{1,9})${fewWords(3)}$,
  (?:not|isnt|wasnt|never|dont|wont|wouldnt|cant|if|said|told|they|until|till|than)(?<!more than|less than)${fewWords(2)}$, anything but$`,
  ['still owe about', 'definitely not'],
);
const SOMETHING_ELSE_AFTER = phrase(
  'the same, after the figure',
  `^(?:still )?(?:owing|owed|left|to go|to pay|remaining|outstanding|on (?:the |a )?(?:loan|finance)|finance|loan|payout|to (?:fix|repair)|miles?|mi|hours|hrs|cc|kg|rpm|series|usd|us$|nzd|pounds|euros?|less|more|off|extra|is (?:too|not|a joke)|too|and something)`,
  ['miles', 'left on the loan'],
);
const OFFERS_A_FIGURE = phrase(
  'a question that puts a figure forward',
  `(?:how|what) (?:about|bout)(?= \\$?\\d), (?:is|would|does|hows|how does)(?= \\$?\\d\\S{0,9}(?: k| grand)? (?:be |sounds? |seem )?(?:ok|okay|fair|reasonable|realistic|sound)$),
  (?:can|could) (?:i|we|you|u) (?:make it|say|change (?:it|the price) to|put|ask)(?= \\$?\\d)`,
  ['how about 18k', 'is 18k fair'],
);

/** So that "how about 18k?" is not set aside as a question. */
export const takeFigureOffers = (message) => message.take(OFFERS_A_FIGURE, 'answer');

const sinceConjunction = (plain) =>
  plain
    .split(/\b(?:but|so|and(?! after))\b/)
    .at(-1)
    .trim();

/** "80-90k" and "17500 or 18500" name no one figure. */
function isRange(message, first, second) {
  if (!first || !second || (first.unit && second.unit && first.unit !== second.unit)) return false;
  const between = message.plainOf({ from: first.to, to: second.from });
  const isOpened = message.plainAt(first.from - 1) === 'between';
  if (between) return /^(?:to|or|or maybe|maybe)$/.test(between) || (between === 'and' && isOpened);
  const ratio = second.value / (first.value < 1000 ? first.value * 1000 : first.value);
  return /[-/]/.test(message.words[second.from].gap) && ratio > 1 && ratio < 1.6;
}

/** The fact that a figure is by its own label or unit, 'history', 'other', or null if it is bare. */
function kindOf(figure, before, after) {
  if (FLOOR.isIn(before)) return 'askingPrice';
  const labelled = NAMES.find((name) => FACTS[name].label.isIn(before));
  const byUnit = NAMES.find((name) => FACTS[name].units.includes(figure.unit));
  const isHistory =
    HISTORY.isIn(before) && !(labelled === 'askingPrice' && byUnit !== 'odometerKm');
  if (SOMETHING_ELSE_AFTER.isIn(after) || figure.unit === 'mixed') return 'other';
  if (SOMETHING_ELSE.isIn(before) && !(labelled && !/n[o']?t |if /.test(before))) return 'other';
  if (isHistory || HISTORY_AFTER.isIn(after)) return 'history';
  if (figure.unit === 'grand' && labelled) return labelled;
  return byUnit ?? labelled ?? NAMES.find((name) => FACTS[name].labelAfter.isIn(after)) ?? null;
}

const isNear = (value, known, factor) => value < known * factor && value > known / factor;

/** The fact that a figure with no label or unit is meant as. */
function meaningOfBare(
  { value, mayBeYear },
  { asked, about, wrong, corrects, mayCorrect, facts },
  stated,
) {
  const open = NAMES.filter((name) => !stated.includes(name));
  const answered = open.find((name) => asked.includes(name));
  const corrected = open.find((name) => about.includes(name));
  if (mayBeYear) return answered === 'askingPrice' && !corrects && !(value % 50) ? answered : null;
  if (corrected && (corrects || !answered || isNear(value, facts[corrected], 1.5)))
    return corrected;
  if (answered || !mayCorrect || wrong.length) return answered;
  const near = open.filter((name) => isNear(value, facts[name], 1.6));
  // A reading that is out by a digit is far from the old one, but farther still from any price.
  if (!near.length && value > facts.askingPrice * 3 && open.includes('odometerKm'))
    return 'odometerKm';
  return near.length === 1 ? near[0] : null;
}

function judge(message, figures) {
  return figures.map((figure, index) => {
    const [previous, next] = [figures[index - 1], figures[index + 1]];
    if (isRange(message, previous, figure) || isRange(message, figure, next)) return 'range';
    const piece = message.pieceAround(figure, 8);
    const from = Math.max(piece.from, previous?.to ?? 0);
    const before = sinceConjunction(message.plainOf({ from, to: figure.from }));
    // In "asking 18000 kms 85000" and "18k owing 5k", the middle word belongs to the second figure.
    if (
      next?.from === figure.to &&
      !next.unit &&
      figure.to - figure.from > 1 &&
      figure.unit === 'km'
    ) {
      if (FACTS.askingPrice.label.isIn(before))
        Object.assign(figure, { unit: null, to: figure.to - 1 });
    }
    const isLeadIn = next?.from === figure.to + 1 && next.from < piece.to;
    const to = isLeadIn ? figure.to : Math.min(piece.to, next?.from ?? Infinity);
    return kindOf(figure, before, message.plainOf({ from: figure.to, to }));
  });
}

const MOST_FIGURES = 12;

/** Findings of `odometerKm` and `askingPrice`. */
export function readOdometerAndPrice(message, scene) {
  const figures = figuresIn(message).slice(0, MOST_FIGURES);
  const kinds = judge(message, figures);
  const fits = (figure, name) => NAMES.includes(name) && isWithin(figure.value, FACTS[name].range);
  const stated = kinds.filter((kind, index) => fits(figures[index], kind));

  return figures.flatMap((figure, index) => {
    const kind = kinds[index];
    const name = kind ?? meaningOfBare(figure, scene, scene.corrects ? [] : stated);
    // Once there are offers, an amount is haggling, which staff read.
    const isHaggling = name === 'askingPrice' && scene.question === 'offer';
    if (fits(figure, name) && !(kind && figure.mayBeYear && figure.value % 50) && !isHaggling) {
      message.claim(figure, 'fact');
      return [{ name, value: figure.value, span: figure }];
    }
    // Nothing is lost by passing over a figure that we are about to ask for.
    const willAsk = scene.isAsking && NAMES.some((each) => !scene.facts[each]) && !scene.mayCorrect;
    if (kind === 'history' && scene.isAsking) message.claim(figure, 'smallTalk');
    else if (willAsk && kind !== 'other' && !(figure.value < 20)) message.claim(figure, 'unclear');
    return [];
  });
}
