// Works out which facts a bare word or number can be: the answer to our question, or a correction.
import { CONDITION_FACTS, VEHICLE_FACTS } from '../carFacts.js';
import { spellingKey } from '../typed.js';
import { figureOf } from './facts/figures.js';
import { anyOf, phrase } from './phrases.js';

const FACTS_ASKED = {
  registration: ['registration', 'state'],
  vehicle: VEHICLE_FACTS,
  condition: CONDITION_FACTS,
  name: ['name', 'suburb'],
};

/** The facts that an answer to a question may hold. It also takes the name of a fact. */
function factsAskedBy(question) {
  if (VEHICLE_FACTS.includes(question)) return VEHICLE_FACTS;
  return FACTS_ASKED[question] ?? (question ? [question] : []);
}

const CORRECTS = phrase(
  'a correction',
  `sorry, soz, sry, sory, w?h?oo{1,3}ps(?:ie)?, (?:i )?(?:meant|ment|mean)(?: to (?:say|type|write|put))?, correction, typo, my (?:bad|mistake), (?:i )?(?:mistyped|misread|stuffed (?:that |it )?up),
  make (?:that|it), scra(?:tch|p) that, (?:that )?should (?:be|say|read|have been|of been), (?:change|update|correct|fix) (?:that|it)(?: to)?, fat fingers?, 
  (?:wait no|no wait|(?:(?:i )?(?:gave|sent|typed|put)(?: you| u| in)? the )?wrong (?:number|figure))(?=\\s(?:sorry\\s)?(?:its )?\\$?\\d), auto ?correct, (?:i )?(?:missed|left (?:off|out)|forgot) an? (?:\\d|one|zero|digit|number)`,
  ['oops I meant 19k', 'sorry, 185000', 'make that 19'],
);
const MAY_CORRECT = phrase(
  'a word that may start a correction or an answer',
  `actually, ^no(?= \\$?\\d| its|$), ^nah, wait, hang on, instead, on second thoughts?, just (?:checked|looked)`,
  ['actually 19k'],
);
const GOES_BACK = phrase(
  'a return to an earlier figure',
  `(?:no )?(?:leave|keep) (?:that|it) at(?= \\$?\\d)`,
  ['no leave it at 7000'],
);

// prettier-ignore
const FACT_WORDS = {
  registration: 'rego|plates?|registration', state: 'state', year: 'year', model: 'model|make|car',
  bodyType: 'body(?: type)?', odometerKm: 'kms?|ks|klms|kilomet(?:re|er)s|odo|odometer|mileage',
  askingPrice: '(?:asking )?price|amount', vin: 'vin', name: 'name|surname', suburb: 'suburb|town|location',
};
const A_FACT = anyOf(
  Object.entries(FACT_WORDS)
    .map(([name, words]) => `(?<${name}>${words})`)
    .join(', '),
);
const FACT_IS_WRONG = phrase(
  'a fact that is called wrong',
  `(?:(?<lead>wrong|incorrect|(?:change|fix|update|correct|misspelt|misspelled)(?: the| my)?) )?${A_FACT}(?<tail>s?(?: is| are| was| were| looks?)?(?: spelt| spelled| a bit| all)? (?:wrong|incorrect|off$|not (?:right|correct)|isnt (?:right|correct)|arent right|misspelt))?`,
  ['the price is wrong', 'wrong year', 'change the suburb'],
);
const DENIAL = phrase(
  'a denial of what follows',
  `(?:not|isnt|instead of|rather than)(?: an?| in| the)?(?= \\S)`,
  ['its Jon not John'],
);

const MOST_DENIALS = 4;
const LONGEST_VALUE_WORDS = 4;

/** Claims "not 85000" where that is what we hold, and gives the names of the facts so denied. */
function takeDenied(message, facts) {
  const isValue = (span, value) =>
    typeof value === 'number'
      ? figureOf(message.plainOf(span))?.value === value
      : typeof value === 'string' && spellingKey(value) === message.plainOf(span, '');
  return message
    .find(DENIAL)
    .slice(0, MOST_DENIALS)
    .flatMap((denial) => {
      for (const span of message.spansFrom(denial.to, LONGEST_VALUE_WORDS)) {
        const name = Object.keys(facts).find((each) => isValue(span, facts[each]));
        if (!name) continue;
        message.claim({ from: denial.from, to: span.to }, 'correction');
        return [name];
      }
      return [];
    });
}

const takeCalledWrong = (message) =>
  message
    .find(FACT_IS_WRONG)
    .filter(({ groups }) => groups.lead || groups.tail)
    .map((span) => {
      message.claim(span, 'correction');
      return Object.keys(FACT_WORDS).find((name) => span.groups[name]);
    });

/** Gives the parts of a `Setting` (in readText.js) that say what was asked and what is being corrected. */
export function readCorrection(message, { question, lastAnswered, facts, pending }) {
  // People mark a correction with a star: "*185000".
  const hasStar = /(?:^|\s)\*[\w$]|\w\*(?:\s|$)/.test(message.source);
  const cues = message.find(CORRECTS);
  const hasWeakCue = message.take(GOES_BACK, 'correction').length > 0 || message.has(MAY_CORRECT);
  const deniedFacts = [...new Set([...takeDenied(message, facts), ...takeCalledWrong(message)])];
  const corrects = cues.length > 0 || hasStar || deniedFacts.length > 0;
  const mayCorrect = corrects || hasWeakCue || question === 'confirm';
  const couldOpenAnswer = ({ plain }) => /^(?:sorry|sory|soz|sry|make it)/.test(plain);
  const mayOnlyApologise =
    corrects && !hasStar && !deniedFacts.length && cues.every(couldOpenAnswer);

  const askedFacts = pending === 'staff' ? [] : factsAskedBy(pending ?? question);
  const last = mayCorrect && question !== 'confirm' ? factsAskedBy(lastAnswered) : [];
  const correctableFacts = deniedFacts.length ? deniedFacts.flatMap(factsAskedBy) : last;
  const asksFor = (name) => askedFacts.includes(name);
  const expects = (name) => asksFor(name) || correctableFacts.includes(name);
  return {
    asksFor,
    expects,
    deniedFacts,
    correctableFacts,
    corrects,
    mayCorrect,
    mayOnlyApologise,
  };
}

export const takeCorrectionWords = (message) => message.take(CORRECTS, 'correction');
