// Reads a VIN, however it is spaced.
import { phrase } from '../phrases.js';
import { isEveryday } from '../words/everydayWords.js';

const VIN_LENGTH = 17;
const LABEL = phrase('a label before a VIN', `(?:vin|chassis)(?: number| no)?(?: is| should be)?`, [
  'VIN is',
]);

const isPartOfCode = ({ plain }) => plain.length < 2 || !isEveryday(plain);
const isLikeVin = (code) => /^[a-z\d]{11,20}$/.test(code) && /\d\D{0,3}\d\D{0,3}\d/.test(code);
const isVin = (code) => isLikeVin(code) && code.length === VIN_LENGTH && /[a-z]/.test(code);

/** The codes that the words from `from` on can spell together, the longest first. */
function codesFrom(message, from, mostWords) {
  const codes = [];
  let code = '';
  for (let at = from; at < from + mostWords && code.length < VIN_LENGTH; at += 1) {
    const goesOn = at === from ? message.isUnclaimed(at) : message.continues(at);
    if (!goesOn || !isPartOfCode(message.words[at])) break;
    code += message.plainAt(at);
    codes.unshift({ span: { from, to: at + 1 }, code });
  }
  return codes;
}

/** A VIN has no I, O or Q, so those are slips for 1 and 0. One of the wrong length is asked for again. */
export function readVin(message, { expects, asksFor }) {
  const labelled = message
    .find(LABEL)
    .slice(0, 2)
    .map(({ to }) => to);
  for (let at = 0; at < message.words.length; at += 1) {
    const maySpread = labelled.includes(at) || (expects('vin') && at < 12);
    if (!maySpread && message.plainAt(at).length !== VIN_LENGTH) continue;
    const codes = codesFrom(message, at, maySpread ? VIN_LENGTH : 1);
    const vin = codes.find(({ code }) => isVin(code));
    if (vin) {
      message.claim(vin.span, 'fact');
      const value = vin.code.replace(/[oq]/g, '0').replaceAll('i', '1').toUpperCase();
      return [{ name: 'vin', value, span: vin.span }];
    }
    const attempt = asksFor('vin') && codes.find(({ code }) => isLikeVin(code));
    if (attempt) message.claim(attempt.span, 'unclear');
  }
  return [];
}
