// Decides whether each figure is the odometer reading, the asking price or neither.
import { isWithin } from '../../limits.js';
import { figuresIn, isRoundSum } from './figures.js';
import * as wording from './figureWording.js';

const { FIGURE_FACTS } = wording;
const NAMES = Object.keys(FIGURE_FACTS);
const MOST_FIGURES = 12;
/** A figure within this factor of one that we hold can be a correction of it. */
const NEAR = 1.6;
/** Above this, a price that equals the odometer reading is that reading sent twice. */
const LIKELY_PRICES = 50_000;

/** Claims the opening of "how about 18k?", so that the figure is not set aside with a question. */
export const takeFigureOffers = (message) => message.take(wording.OFFERS_A_FIGURE, 'answer');

const isNear = (value, known) => value < known * NEAR && value > known / NEAR;
const inThousands = ({ value }) => (value < 1000 ? value * 1000 : value);

/** "80-90k", "eighty to ninety thousand" and "17500 or 18500" do not give a single figure. */
function isRange(message, first, second) {
  if (!first || !second || (first.unit && second.unit && first.unit !== second.unit)) return false;
  const between = message.plainOf({ from: first.to, to: second.from });
  if (between === 'and') return message.plainAt(first.from - 1) === 'between';
  if (between) return /^(?:to|or|or maybe|maybe)$/.test(between);
  const isJoined = /[-/]/.test(message.words[second.from].gap);
  return isJoined && second.value > inThousands(first) && isNear(second.value, inThousands(first));
}

/** The words on either side of a figure, as far as the next figure or a change of subject. */
function surroundingsOf(message, figure, previous, next) {
  const piece = message.pieceAround(figure, 8);
  const from = Math.max(piece.from, previous?.to ?? 0);
  const lead = message.plainOf({ from, to: figure.from });
  // In "18k owing 5k", the middle word belongs to the second figure.
  const leadsToNext = next?.from === figure.to + 1 && next.from < piece.to;
  const to = leadsToNext ? figure.to : Math.min(piece.to, next?.from ?? Infinity);
  const { to: clauseEnd } = message.clauseAround(figure);
  return {
    before: lead.split(/(?:^| )(?:(?<!anything )but$|(?:but|so|and(?! after)|now) )/).at(-1),
    after: message.plainOf({ from: figure.to, to }),
    lastClause: from > 0 ? message.plainOf(message.clauseAround({ from: from - 1, to: from })) : '',
    nextClause: message.plainOf(message.pieceAround({ from: clauseEnd, to: clauseEnd + 1 }, 8)),
  };
}

/** In "new tyres asking 18k" and "no finance 85000km", the words before the figure are another remark. */
function startsNewRemark({ before, after }, labelled, byUnit) {
  const isOthersPrice = /\b(?:wife|husband|hubby|bank|they|(?:was|are|is) asking|new price)\b/.test(
    before,
  );
  return (
    (labelled === 'askingPrice' && !isOthersPrice) ||
    /^(?:ono|neg|firm|on the clock)/.test(after) ||
    (byUnit === 'odometerKm' && /(?:finance|owing|tyres|serviced|engine|motor)$/.test(before))
  );
}

/** What a figure's own words make it: the name of a fact, 'history', 'other', or null if it is bare. */
function kindOf(figure, { question, mayCorrect }) {
  const { unit, before, after, lastClause, nextClause } = figure;
  if (wording.FLOOR.isIn(before)) return 'askingPrice';
  // "It's got 85000 on it"
  if (!unit && /^on (?:it|her)\b/.test(after) && /\b(?:got|has)\b/.test(before))
    return 'odometerKm';
  const labelled = NAMES.find((name) => FIGURE_FACTS[name].label.isIn(before));
  const byUnit = NAMES.find((name) => FIGURE_FACTS[name].units.includes(unit));
  const labelledAfter = NAMES.find((name) => FIGURE_FACTS[name].labelAfter.isIn(after));
  const isNewRemark = startsNewRemark(figure, labelled, byUnit);

  const isDenied = /n[o']?t |if /.test(before);
  const isOther =
    unit === 'mixed' ||
    wording.SOMETHING_ELSE_AFTER.isIn(after) ||
    (wording.SOMETHING_ELSE.isIn(before) && (!isNewRemark || isDenied));
  if (isOther) return 'other';
  const isHistory =
    (wording.HISTORY.isIn(before) && !isNewRemark) ||
    wording.HISTORY_AFTER.isIn(after) ||
    (!after && wording.TAKEN_BACK.isIn(nextClause));
  if (isHistory) return 'history';
  // In "I have a loan, about $11,000", and in any account of damage, a sum is not the price.
  const isOfCondition =
    (question === 'condition' && !mayCorrect && (lastClause || before || after)) ||
    (unit !== 'km' && wording.OPEN_LOAN.isIn(lastClause));
  if (isOfCondition && !labelled && !labelledAfter) return 'other';
  // "Done 85 grand" is a distance, so a label outweighs that one unit.
  if (unit === 'grand' && labelled) return labelled;
  return byUnit ?? labelled ?? labelledAfter ?? null;
}

/** The fact that a figure with no label or unit is meant as. `stated` are those that the text labels. */
function meaningOfBare({ value, mayBeYear, before }, setting, stated) {
  const { asksFor, correctableFacts, deniedFacts, corrects, mayCorrect, facts } = setting;
  const possible = NAMES.filter(
    (name) => (corrects || !stated.includes(name)) && wording.leadsUpTo(name, before),
  );
  const answered = possible.find((name) => asksFor(name));
  const corrected = possible.find((name) => correctableFacts.includes(name));
  if (mayBeYear)
    return answered === 'askingPrice' && !corrects && isRoundSum(value) ? answered : null;
  if (corrected && answered && setting.mayOnlyApologise) {
    // "Sorry, not sure, maybe 12k" is an answer. "Sorry, 12k" after 85,000 km could be either, so we ask again.
    if (setting.isUnsure) return answered;
    if (value < facts[corrected] / 3 && value * 10 !== facts[corrected]) return null;
  }
  if (corrected && (corrects || !answered || isNear(value, facts[corrected]))) return corrected;
  if (answered === 'askingPrice' && value === facts.odometerKm && value > LIKELY_PRICES)
    return 'odometerKm';
  if (answered || !mayCorrect || deniedFacts.length) return answered;

  // A correction that names no fact is of the one whose figure it is near.
  const near = possible.filter((name) => isNear(value, facts[name]));
  if (near.length) return near.length === 1 ? near[0] : null;
  // A reading that is out by a digit is far from the old one, but farther still from any price.
  return value > facts.askingPrice * 3 && possible.includes('odometerKm') ? 'odometerKm' : null;
}

/** In "asking 18000 kms 85000", the unit is the label of the second figure. */
function withoutNextLabel(message, figure, next) {
  const hasUnitWord = figure.unit === 'km' && figure.to - figure.from > 1;
  if (!hasUnitWord || next?.from !== figure.to || next.unit) return figure;
  const isPrice = FIGURE_FACTS.askingPrice.label.isIn(message.before(figure));
  return isPrice ? { ...figure, unit: null, to: figure.to - 1 } : figure;
}

/** Each figure with the words around it and its `kind`, which is 'range' or what `kindOf` gives. */
function classifiedFiguresIn(message, setting) {
  const isAsked = NAMES.some((name) => setting.asksFor(name));
  if (isAsked && figuresIn(message).length === 1) message.take(wording.FAMILY_SAYS, 'answer');
  const figures = figuresIn(message)
    .slice(0, MOST_FIGURES)
    .map((figure, index, all) => withoutNextLabel(message, figure, all[index + 1]));
  return figures.map((figure, index) => {
    const [previous, next] = [figures[index - 1], figures[index + 1]];
    const placed = { ...figure, ...surroundingsOf(message, figure, previous, next) };
    const isInRange = isRange(message, previous, figure) || isRange(message, figure, next);
    return { ...placed, kind: isInRange ? 'range' : kindOf(placed, setting) };
  });
}

const fits = ({ value }, name) => NAMES.includes(name) && isWithin(value, FIGURE_FACTS[name].range);

/** Findings of `odometerKm` and `askingPrice`. */
export function readOdometerAndPrice(message, setting) {
  const figures = classifiedFiguresIn(message, setting);
  const stated = figures.filter((figure) => fits(figure, figure.kind)).map(({ kind }) => kind);
  // Nothing is lost by passing over a figure while we have yet to ask for it.
  const willAsk =
    setting.isAsking &&
    (message.words.length > 2 || ![null, 'vehicle'].includes(setting.question)) &&
    !setting.mayCorrect &&
    NAMES.some((name) => !setting.facts[name]);

  // "Make that 19" is in thousands if that brings it near the figure that it corrects.
  const isShortForm = (figure) =>
    setting.corrects &&
    figure.value < 500 &&
    NAMES.some(
      (name) =>
        setting.correctableFacts.includes(name) && isNear(inThousands(figure), setting.facts[name]),
    );

  return figures.flatMap((typed) => {
    const figure = isShortForm(typed) ? { ...typed, value: inThousands(typed) } : typed;
    const { kind, value, mayBeYear } = figure;
    const name = kind ?? meaningOfBare(figure, setting, stated);
    // Once there are offers, an amount is haggling, which staff read.
    const isHaggling = name === 'askingPrice' && setting.question === 'offer';
    if (fits(figure, name) && (!mayBeYear || isRoundSum(value)) && !isHaggling) {
      message.claim(figure, 'fact');
      return [{ name, value, span: figure }];
    }
    const isAlone = !figure.before && !figure.after;
    if (kind === 'history' && setting.isAsking) message.claim(figure, 'smallTalk');
    else if (willAsk && kind !== 'other' && (isAlone || kind === 'range' || !(value < 20)))
      message.claim(figure, 'unclear');
    return [];
  });
}
