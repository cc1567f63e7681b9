// Picks out the numbers, amounts, dealerships and cars that a reply to the menu names.
import { AMOUNT } from '../../../limits.js';
import { findMake } from '../../../vehicles.js';
import { wordsOf } from '../clauses.js';
import { figuresIn } from '../figures.js';
import { NUMBER_WORDS, spellInDigits } from '../numberWords.js';
import { withoutCourtesy } from '../words/courtesy.js';
import { isEveryday } from '../words/everydayWords.js';

const LONGEST_NAME_WORDS = 8;
const SPELLING = [
  // Only "no 4" and "no. 4" say number; "no, 4" and "no thanks 4" start with a refusal.
  [/\bno\b(?!\.? ?#?(?:\d|two|three|four|five))/gi, 'refusal'],
  [/\b(offer|option|opt|number|no|accept)(?=\d)/gi, '$1 '],
  // An apology may be a refusal or a correction.
  [/\bsorry\b/gi, 'refusal'],
  [/#/g, ' '],
  [/@/g, ' at '],
  // Text-speak: "happy 2 accept", "thanks 4 that".
  [
    /\b(want|like|happy|going|have|ok|okay|good|love) 2 (?=accept|go|take|lock|confirm)/gi,
    '$1 to ',
  ],
  [/\b(thanks|thx|ta|cheers|you) 4 (?=[a-z])/gi, '$1 for '],
  [/(?<=\d) (?=000\b|k\b|grand\b|dollars\b)|(?<=\$) |(?<=\$\d{1,3}) (?=\d{3}\b)/gi, ''],
];
const COUNTS_ONE = /^(?:|offer|option|number|no|accept|with)$/;

const squash = (name) => wordsOf(String(name ?? '')).join('');

/** Whether a name, in lower case without spaces, is a car's plate, make or model. */
export function fitsCar(name, { registration, year, make, model }) {
  const descriptions = [make, model, wordsOf(model)[0], `${make} ${model}`];
  const names = [registration, ...descriptions, ...descriptions.map((each) => `${year} ${each}`)];
  return names.some((each) => squash(each) === name) || findMake(name) === make;
}

/** Whether a name, in lower case without spaces, is a dealership's name or its first words. */
export function fitsDealership(name, dealershipName) {
  const words = wordsOf(dealershipName.replace('&', ' '));
  return words.some((_, last) => {
    const start = words.slice(0, last + 1);
    const isTelling = last === words.length - 1 || !start.every(isEveryday);
    return isTelling && [name, name.replace(/s$/, '')].includes(start.join(''));
  });
}

/** The longest name of a dealership or car that starts at `words[start]`. */
function nameAt(words, start, { dealershipNames, cars }) {
  for (let end = Math.min(start + LONGEST_NAME_WORDS, words.length); end > start; end -= 1) {
    const name = words.slice(start, end).join('');
    // Alone, these are numbers and amounts, even with a 2000 Mazda 3 or a Two Wells Motors in play.
    if (/^\d{1,5}$/.test(name) || NUMBER_WORDS.has(name)) continue;
    if (cars.some((car) => fitsCar(name, car))) return { kind: 'CAR', value: name, end };
    if (dealershipNames.some((each) => fitsDealership(name, each))) {
      return { kind: 'DEALER', value: name, end };
    }
  }
  return null;
}

function numberAt(words, start) {
  const word = words[start];
  const end = start + 1;
  if (/^[1-9]\d{0,2}$/.test(word) && Number(word) < AMOUNT.min) {
    return { kind: 'NUMBER', value: Number(word), end };
  }
  // In "the Ford one" and "I'll take one", one is no number.
  if (NUMBER_WORDS.get(word) && (word !== 'one' || COUNTS_ONE.test(words[start - 1] ?? ''))) {
    return { kind: 'NUMBER', value: NUMBER_WORDS.get(word), end };
  }
  const [figure] = figuresIn(word);
  const isAmount = figure?.value >= AMOUNT.min && figure.unit !== 'km' && !figure.after.length;
  return isAmount ? { kind: 'AMOUNT', value: figure.value, end } : null;
}

/** The `outline` of a text, with each thing that it names as its kind, and the things `named`. */
export function outlineOf(body, known) {
  const text = SPELLING.reduce((said, spelling) => said.replace(...spelling), spellInDigits(body));
  const words = withoutCourtesy(wordsOf(text).join(' ')).split(' ');
  const named = { NUMBER: [], AMOUNT: [], DEALER: [], CAR: [] };
  const outline = [];
  for (let at = 0; at < words.length;) {
    const thing = nameAt(words, at, known) ?? numberAt(words, at);
    if (thing) named[thing.kind].push(thing.value);
    outline.push(thing?.kind ?? words[at]);
    at = thing?.end ?? at + 1;
  }
  return { outline: outline.join(' '), named };
}
