// Signs that a seller is unsure of what they wrote, or takes it back.
import { containing, exactly, startingWith } from '../words/wordList.js';

const HEDGE = containing(`
  not (?:\\w+ )?(?:sure|certain), unsure, maybe, perhaps, possibly, probably, prob[sz]?, prolly,
  might, could be, (?<!you |u )think, guess\\w*, dunno, no idea, idk, dont know, either,
  cant (?:remember|recall|read), from memory, dont quote me, or something, something like,
  give or take,
  (?:will|ill|to|gotta|let me|lemme) (?:have to )?(?:double )?(?:check|confirm), jk, joking,
  kidding, i wish$, yeah right, as if, in my dreams, for example, eg, example`);

const RETRACTION = startingWith(`
  (?:but |oh |oops |sorry |actually )*(?:no wait|wait|hang on|hold on|scratch that|ignore|disregard|
  typo|wrong|thats wrong|thats not|not really|i mean|i meant|or(?! near| best| offer| ono))`);
const REFUSAL = exactly('(?:but |actually )?(?:no|nah|nope|not|no way|no chance)(?: sorry)?');

/** What a remark is about, where it says so: "not sure on price" leaves the odometer alone. */
const TOPICS = {
  registration: containing('plates?, rego'),
  state: containing('state'),
  odometerKm: containing('kms?, ks, odo\\w*, kilomet\\w+, mileage'),
  askingPrice: containing('price, worth, to ask'),
};

function isAboutAnotherFact(remark, fact) {
  const topics = Object.keys(TOPICS).filter((topic) => TOPICS[topic].test(remark));
  return topics.length > 0 && !topics.includes(fact);
}

const NEGATION = containing(`
  not, isnt, wasnt, arent, aint, never, dont, doesnt, didnt, wont, wouldnt, cant, hasnt, havent,
  no longer, no way`);

/** Whether lower-case words hold a negation. */
export const isNegated = (plain) => NEGATION.test(plain);

/** Whether `fact` is hedged in the clause at `index`, or by a remark just before or after it. */
export function isDoubted(clauses, index, fact) {
  const [previous, own, next] = [-1, 0, 1].map((step) => clauses[index + step]?.plain ?? '');
  const hedges = (remark) =>
    HEDGE.test(remark) && !/\d/.test(remark) && !isAboutAnotherFact(remark, fact);
  return (
    HEDGE.test(own) ||
    hedges(previous) ||
    hedges(next) ||
    RETRACTION.test(next) ||
    REFUSAL.test(next)
  );
}

/** The one value that a list holds, however often, or undefined if it holds none or several. */
export const onlyValue = (values) => (new Set(values).size === 1 ? values[0] : undefined);
