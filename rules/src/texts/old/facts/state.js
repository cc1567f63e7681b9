/* eslint-disable regexp/no-super-linear-move */
// Reads the state of registration. It is never inferred from a plate's shape or from a town.
import { isCapitalised, isUnfamiliar } from '../properNouns.js';
import { isCarWord } from '../words/carWords.js';
import { withoutCourtesy } from '../words/courtesy.js';
import { statesIn } from '../words/stateWords.js';
import { containing, endingWith, startingWith, wordSet } from '../words/wordList.js';
import { isDoubted, isNegated, onlyValue } from './doubt.js';

const LABEL = endingWith(`
  (?:registered|regod|regoed|regd|rego|reg|registration|plated|plates|
  state)(?: is| are| its)?(?: still)?(?: in the| in| from)?`);
const LABEL_AFTER = startingWith('rego, reg, regod, registered, registration, plates?, plated');
const ELSEWHERE = containing(`
  was, were(?! in), used to, mov\\w+, going, heading, bought, came, originally, previously,
  transfer\\w*,
  chang\\w+, holiday\\w*, visiting, trip, licen[cs]e(?! plate), name, if, no$, old(?= \\w*$), ex`);
const WHEREABOUTS = endingWith('in, from');
const MAY_BE_A_PERSON = /^vic(?:toria)?$/;
const ADDRESSES_A_PERSON = endingWith(
  'thanks, cheers, regards, ta, hi, hey, hello, im, this is, am',
);
const KNOWN_BEFORE = wordSet(`
  its it is in the a an car cars im i we were are am live based located here from of state yes yeah
  yep ok oh um and but so now still currently all good sunny up down over out thats be would rego
  plate plates number my sell selling want to for sale actually meant`);
const KNOWN_AFTER = startingWith(`
  and, its, it, im, i, in, with, now, here, based, car, of course, lol, obviously, not, want\\w*,
  selling,
  looking, asking, done, how, what, keen, for sale, contact, \\S*\\d\\S*`);

/** How surely a mention is the state of registration: 'labelled', 'plain', 'unclear' or null. */
function judge({ start, end }, { words, typed, isQuestion }, previous, plate) {
  const [before, after] = [words.slice(0, start), words.slice(end)];
  const [lead, tail] = [before.join(' '), withoutCourtesy(after.join(' '))];
  const nearLead = before
    .slice(-4)
    .join(' ')
    .replace(/.*\bnow\b/, '');
  if (isNegated(nearLead) || ELSEWHERE.test(nearLead)) return null;

  const isPlatePiece = (word) => Boolean(plate) && plate.toLowerCase().endsWith(word);
  const followsPlate = before.length > 0 && isPlatePiece(before.at(-1));
  const leadsPlate = after.length > 0 && plate?.toLowerCase().startsWith(after[0]);
  const isClosed = !tail || leadsPlate || KNOWN_AFTER.test(tail) || isCarWord(after[0]);
  if (isQuestion && !followsPlate && !leadsPlate) return null;
  if (LABEL_AFTER.test(tail)) return 'labelled';
  if (LABEL.test(lead) && (isClosed || WHEREABOUTS.test(lead))) return 'labelled';
  // Right after the plate, a code that is no English word needs no more support.
  if (followsPlate && /^(?:nsw|qld|wa|sa|tas|nt|vic)$/.test(words[start])) return 'labelled';
  if (!isClosed)
    return words[start] === 'act' || MAY_BE_A_PERSON.test(words[start]) ? null : 'unclear';
  if (followsPlate || leadsPlate) return 'labelled';

  const addressed = start ? lead : (previous?.plain ?? '');
  if (MAY_BE_A_PERSON.test(words[start])) {
    if (ADDRESSES_A_PERSON.test(addressed) || (tail === 'here' && plate)) return null;
  }
  if (words[start] === 'act' && before.at(-1) === 'to') return null;
  const isKnown = (word, at) =>
    KNOWN_BEFORE.has(word) ||
    !withoutCourtesy(word) ||
    isCarWord(word) ||
    /\d/.test(word) ||
    plate?.toLowerCase().includes(word) ||
    ((isCapitalised(typed[at]) || at === start - 1) && isUnfamiliar(typed[at]));
  const isPresent = (word, at) => at < before.indexOf('now') || isKnown(word, at);
  return before.every(isPresent) && before.at(-1) !== 'to' ? 'plain' : 'unclear';
}

/** The code of the one state that a text gives as the car's. `plate` is the plate it gave, if any. */
export function readState(clauses, question, plate) {
  const mentions = clauses.flatMap((clause, index) =>
    statesIn(clause.words).map((mention) => ({
      code: mention.code,
      standing: judge(mention, clause, clauses[index - 1], plate),
      isUnsure: isDoubted(clauses, index, 'state') || clause.words[mention.end] === 'or',
    })),
  );
  const labelled = mentions.filter(({ standing }) => standing === 'labelled');
  const isExpected = question === 'state' || question === 'registration' || Boolean(plate);
  const unlabelled = isExpected ? mentions.filter(({ standing }) => standing) : [];
  return onlyValue(
    (labelled.length ? labelled : unlabelled).map(({ code, standing, isUnsure }) =>
      isUnsure || standing === 'unclear' ? undefined : code,
    ),
  );
}
