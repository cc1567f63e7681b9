// Decides whether each figure is the odometer reading, the asking price or neither.
import { isWithin } from '../../limits.js';
import { figuresIn } from './figures.js';
import * as wording from './figureWording.js';

const { FIGURE_FACTS } = wording;
const NAMES = Object.keys(FIGURE_FACTS);
const MOST_FIGURES = 12;
/** A figure within this factor of one that we hold can be a correction of it. */
const NEAR = 1.6;
/** Above this, a price that equals the odometer reading is that reading sent twice. */
const LIKELY_PRICES = 50_000;

/** So that "how about 18k?" is not set aside as a question. */
export const takeFigureOffers = (message) => message.take(wording.OFFERS_A_FIGURE, 'answer');

const isNear = (value, known) => value < known * NEAR && value > known / NEAR;
const inThousands = ({ value }) => (value < 1000 ? value * 1000 : value);

/** "80-90k", "eighty to ninety thousand" and "17500 or 18500" name no one figure. */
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

/** The fact that a figure is by its own label or unit, 'history', 'other', or null if it is bare. */
function kindOf({ unit, before, after, lastClause, nextClause }, { question, mayCorrect }) {
  if (wording.FLOOR.isIn(before)) return 'askingPrice';
  const labelled = NAMES.find((name) => FIGURE_FACTS[name].label.isIn(before));
  const byUnit = NAMES.find((name) => FIGURE_FACTS[name].units.includes(unit));
  const labelledAfter = NAMES.find((name) => FIGURE_FACTS[name].labelAfter.isIn(after));
  // In "new tyres asking 18k" and "no finance 85000km", the words before belong to another remark.
  const isOwnPrice =
    labelled === 'askingPrice' &&
    !/\b(?:wife|husband|hubby|bank)\b/.test(before) &&
    !/\b(?:was asking|they|are asking|is asking|new price)\b/.test(before);
  const isOwn =
    isOwnPrice ||
    /^(?:ono|neg|firm|on the clock)/.test(after) ||
    (byUnit === 'odometerKm' && /(?:finance|owing|tyres|serviced|engine|motor)$/.test(before));
  if (!unit && /^on (?:it|her)\b/.test(after) && /\b(?:got|has)\b/.test(before))
    return 'odometerKm';
  if (unit === 'mixed' || wording.SOMETHING_ELSE_AFTER.isIn(after)) return 'other';
  if (wording.SOMETHING_ELSE.isIn(before) && (!isOwn || /n[o']?t |if /.test(before)))
    return 'other';
  if ((wording.HISTORY.isIn(before) && !isOwn) || wording.HISTORY_AFTER.isIn(after))
    return 'history';
  if (!after && wording.TAKEN_BACK.isIn(nextClause)) return 'history';
  // In "I have a loan, about $11,000", and in any account of damage, a sum is not the price.
  const isOfCondition =
    (question === 'condition' && !mayCorrect && lastClause + before + after) ||
    (unit !== 'km' && wording.OPEN_LOAN.isIn(lastClause));
  if (isOfCondition && !labelled && !labelledAfter) return 'other';
  return (unit === 'grand' && labelled) || (byUnit ?? labelled ?? labelledAfter ?? null);
}

/** The fact that a figure with no label or unit is meant as. `stated` are those that the text labels. */
function meaningOfBare({ value, mayBeYear, before }, scene, stated) {
  const { asked, about, wrong, corrects, mayCorrect, facts } = scene;
  const open = NAMES.filter(
    (name) => (corrects || !stated.includes(name)) && wording.leadsUpTo(name, before),
  );
  const answered = open.find((name) => asked.includes(name));
  const corrected = open.find((name) => about.includes(name));
  if (mayBeYear) return answered === 'askingPrice' && !corrects && !(value % 50) ? answered : null;
  if (corrected && answered && scene.mayAnswer && !wrong.length && corrects) {
    // "Sorry, not sure, maybe 12k" answers. "Sorry, 12k" after 85,000 km is neither plainly, so we ask again.
    if (scene.isUnsure) return answered;
    if (value < facts[corrected] / 3 && value * 10 !== facts[corrected]) return null;
  }
  if (corrected && (corrects || !answered || isNear(value, facts[corrected]))) return corrected;
  if (answered === 'askingPrice' && value === facts.odometerKm && value > LIKELY_PRICES)
    return 'odometerKm';
  if (answered || !mayCorrect || wrong.length) return answered;
  const near = open.filter((name) => isNear(value, facts[name]));
  // A reading that is out by a digit is far from the old one, but farther still from any price.
  const isReading = !near.length && value > facts.askingPrice * 3 && open.includes('odometerKm');
  return isReading ? 'odometerKm' : near.length === 1 ? near[0] : null;
}

/** In "asking 18000 kms 85000", the unit is the label of the second figure. */
function handOnUnit(message, figure, next) {
  const hasUnitWord = figure.unit === 'km' && figure.to - figure.from > 1;
  if (!hasUnitWord || next?.from !== figure.to || next.unit) return figure;
  const isPrice = FIGURE_FACTS.askingPrice.label.isIn(message.before(figure));
  return isPrice ? { ...figure, unit: null, to: figure.to - 1 } : figure;
}

function judgedFiguresIn(message, scene) {
  const isAsked = NAMES.some((name) => scene.asked.includes(name));
  if (isAsked && figuresIn(message).length === 1) message.take(wording.FAMILY_SAYS, 'answer');
  const figures = figuresIn(message)
    .slice(0, MOST_FIGURES)
    .map((figure, index, all) => handOnUnit(message, figure, all[index + 1]));
  return figures.map((figure, index) => {
    const [previous, next] = [figures[index - 1], figures[index + 1]];
    const placed = { ...figure, ...surroundingsOf(message, figure, previous, next) };
    const isInRange = isRange(message, previous, figure) || isRange(message, figure, next);
    return { ...placed, kind: isInRange ? 'range' : kindOf(placed, scene) };
  });
}

const fits = ({ value }, name) => NAMES.includes(name) && isWithin(value, FIGURE_FACTS[name].range);

/** Findings of `odometerKm` and `askingPrice`. */
export function readOdometerAndPrice(message, scene) {
  const figures = judgedFiguresIn(message, scene);
  const stated = figures.filter((figure) => fits(figure, figure.kind)).map(({ kind }) => kind);
  // Nothing is lost by passing over a figure while we have yet to ask for it.
  const willAsk =
    scene.isAsking &&
    (message.words.length > 2 || ![null, 'vehicle'].includes(scene.question)) &&
    !scene.mayCorrect &&
    NAMES.some((name) => !scene.facts[name]);

  // "Make that 19" is in thousands if that brings it near the figure that it corrects.
  const isShortForm = (figure) =>
    scene.corrects &&
    figure.value < 500 &&
    NAMES.some(
      (name) => scene.about.includes(name) && isNear(inThousands(figure), scene.facts[name]),
    );

  return figures.flatMap((typed) => {
    const figure = isShortForm(typed) ? { ...typed, value: inThousands(typed) } : typed;
    const { kind, value, mayBeYear } = figure;
    const name = kind ?? meaningOfBare(figure, scene, stated);
    // Once there are offers, an amount is haggling, which staff read.
    const isHaggling = name === 'askingPrice' && scene.question === 'offer';
    if (fits(figure, name) && !(mayBeYear && value % 50) && !isHaggling) {
      message.claim(figure, 'fact');
      return [{ name, value, span: figure }];
    }
    const isAlone = !figure.before && !figure.after;
    if (kind === 'history' && scene.isAsking) message.claim(figure, 'smallTalk');
    else if (willAsk && kind !== 'other' && (isAlone || kind === 'range' || !(value < 20)))
      message.claim(figure, 'unclear');
    return [];
  });
}
