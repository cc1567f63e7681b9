// Reads the number plate: one of a standard shape anywhere, or any other that is called a plate.
import { isCarWord, isModelName, MAKE_WORDS } from '../words/carWords.js';
import { withoutCourtesy } from '../words/courtesy.js';
import { isEveryday } from '../words/everydayWords.js';
import { stateAt, statesIn } from '../words/stateWords.js';
import { containing, endingWith, exactly, startingWith } from '../words/wordList.js';
import { isDoubted, onlyValue } from './doubt.js';
import { canBePlate, hasStandardShape } from './plateShapes.js';

const MOST_PIECES = 3;
const MOST_SPELT_OUT = 7;
const LABEL = endingWith(`
  (?:rego|reg|regi?stration|regn|plates?|
  numberplates?)(?: number| no| num)?(?: on it)?(?: is| are| r| its| reads| says)?`);
const PERSONALISED = containing('personali[sz]ed, custom, vanity');
const OTHER_PLATE_BEFORE = containing(`
  (?:not|isnt|wasnt|aint|dont|sold|was|were|used to be|instead of|ignore)(?: \\w+)?$,
  (?:old|previous|other) (?:rego|plates?),
  (?:ref|reference|code|licen[cs]e(?! plate)|policy|invoice|order|vin|chassis|engine|flight|unit|
  box|password|
  member|ad)(?: is)?$, (?:starts?|starting|begins?|ends?|ending) (?:with|in), like$,
  (?:ad|advert|you) on$`);
const OTHER_NUMBER = /\b(?!(?:car|vehicle|my|the|its) )\w+ (?:number|no|num|id)(?: is)?$/;
const OTHER_PLATE_AFTER = startingWith(`
  (?:is|was) (?:not|wrong|(?:my|the) (?:old|other|wrong|wifes|husbands|mates)), isnt, wasnt,
  something, series, was,
  promo, code, \\d$`);
const DISOWNED = containing(`
  (?:thats|that was|was) (?:my|the) (?:old|other|wrong|trailer|bike|caravan),
  (?:oops|sorry|no) thats`);
const ENDS_A_PLATE = startingWith('and, in, on, its, it, from, for, im, i, rego, with, registered');
const ASKS_IF_RIGHT = exactly('(?:is it|was it|)');

const isWordy = (word) => /^[a-z]{2,}$/.test(word) && (isEveryday(word) || isCarWord(word));

/** Whether pieces written apart ("1QZ 4KD") make one plate, unlike "for 500" or "qld 200". */
function joinsUp({ pieces, typed, after, isLabelled, isAlone }, isAsked) {
  if (pieces.some((piece) => piece.length > 2 && stateAt([piece], 0))) return false;
  if (typed[0] === 'a' && !isLabelled) return false;
  const isInCapitals = typed.every((piece) => piece === piece.toUpperCase());
  const isExpected = isLabelled || (isAsked && (isAlone || stateAt(after, 0)));
  if (isInCapitals && isExpected) return !/^(?:is|its|was|for)$/.test(pieces[0]);
  return !pieces.some(isWordy) && (isExpected || (isInCapitals && isAsked));
}

function isStandard(candidate, { isAsked }) {
  const { plate, pieces, before, isLabelled } = candidate;
  if (!hasStandardShape(plate) || (pieces.length > 1 && !joinsUp(candidate, isAsked))) return false;
  if (isLabelled) return true;
  if (OTHER_NUMBER.test(before.join(' '))) return false;
  // Right after a make or "a" comes a model, which we may not know.
  const mayBeModel =
    (MAKE_WORDS.has(before.at(-1)) || before.at(-1) === 'a') && !/^\d[a-z]/.test(plate);
  return !isModelName(plate) && !mayBeModel;
}

function isPersonalised({ plate, pieces, typed, before, after, isLabelled, isAlone }, context) {
  const rest = withoutCourtesy(after.join(' '));
  const isComplete = !rest || ENDS_A_PLATE.test(rest) || stateAt(after, 0) || isCarWord(after[0]);
  if (!isComplete || pieces.some((piece) => isWordy(piece) || stateAt([piece], 0))) return false;
  if (/^\d+$/.test(plate)) {
    // All digits is the Northern Territory's older issue.
    return plate.length === 6 && (isLabelled || (isAlone && context.states.includes('NT')));
  }
  const isInCapitals = typed.every((piece) => piece === piece.toUpperCase());
  if (pieces.length > 1 && !(isLabelled && isInCapitals)) return false;
  if (!/\d/.test(plate)) {
    // Without a digit it could be any word, as in "rego PENDING".
    const standsOut = isInCapitals && context.hasLowerCase;
    const isBackedUp = before.some((word) => word.startsWith('plate')) || stateAt(after, 0);
    const isVouchedFor = context.saysPersonalised && (isInCapitals || context.states.length > 0);
    return isLabelled && (isVouchedFor || (standsOut && Boolean(isBackedUp)));
  }
  if (isLabelled) return !isModelName(plate) || context.saysPersonalised;
  return isAlone && context.isAsked && /^[a-z]{2,}\d{2,}[a-z]*$/.test(plate) && !isModelName(plate);
}

/** The words with the states' names taken out. */
function withoutStates(words) {
  const states = statesIn(words);
  return words.filter((_, at) => !states.some(({ start, end }) => at >= start && at < end));
}

function candidateAt({ words, typed }, start, end, previous) {
  const [before, after] = [words.slice(0, start), words.slice(end)];
  const lead = withoutStates(before.slice(-6)).join(' ');
  const others = withoutCourtesy([lead, ...withoutStates(after.slice(0, 6))].join(' '));
  return {
    plate: words.slice(start, end).join(''),
    pieces: words.slice(start, end),
    typed: typed.slice(start, end),
    before,
    after,
    isLabelled: LABEL.test(start ? lead : (previous?.plain ?? '')),
    isAlone: /^(?:its|it is|yes|yep|yeah|ok|)$/.test(others),
  };
}

/** The plates in a clause, taking the longest that starts at each word. */
function platesIn(clause, previous, context) {
  const found = [];
  for (let start = 0; start < clause.words.length; start += 1) {
    const candidates = [];
    for (let end = Math.min(start + MOST_SPELT_OUT, clause.words.length); end > start; end -= 1) {
      const pieces = clause.words.slice(start, end);
      const isSpeltOut =
        pieces.every((piece) => piece.length === 1) && hasStandardShape(pieces.join(''));
      if ((pieces.length <= MOST_PIECES || isSpeltOut) && canBePlate(pieces.join(''))) {
        candidates.push(candidateAt(clause, start, end, previous));
      }
    }
    const plate =
      candidates.find((each) => isStandard(each, context)) ??
      candidates.find((each) => isPersonalised(each, context));
    if (plate) {
      found.push(plate);
      start += plate.pieces.length - 1;
    }
  }
  return found;
}

/** The one plate that a text gives as the seller's, in capitals without spaces. */
export function readRegistration(clauses, question) {
  const context = {
    isAsked: question === 'registration',
    hasLowerCase: clauses.some(({ text }) => /[a-z]/.test(text)),
    saysPersonalised: clauses.some(({ plain }) => PERSONALISED.test(plain)),
    states: clauses.flatMap(({ words }) => statesIn(words)).map(({ code }) => code),
  };
  const readings = clauses.flatMap((clause, index) =>
    platesIn(clause, clauses[index - 1], context)
      .filter(({ before }) => !OTHER_PLATE_BEFORE.test(before.join(' ')))
      .filter(({ after }) => !OTHER_PLATE_AFTER.test(after.join(' ')))
      .map(({ plate, before, after }) => {
        const isUnsure =
          isDoubted(clauses, index, 'registration') ||
          after[0] === 'or' ||
          DISOWNED.test(`${after.join(' ')} ${clauses[index + 1]?.plain}`) ||
          (clause.isQuestion && !after.length && ASKS_IF_RIGHT.test(before.join(' ')));
        return isUnsure ? undefined : plate.toUpperCase();
      }),
  );
  return onlyValue(readings);
}
