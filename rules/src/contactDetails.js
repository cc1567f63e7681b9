// Finds words that would lead a dealer to the seller, in text that every routed dealer sees.
import { tidyLine } from './typed.js';

const plain = (typed) =>
  tidyLine(typed)
    .normalize('NFKC')
    .replace(/\p{Pd}/gu, '-');

/** Blanks out each match letter for letter, so that a later match keeps its place in the text. */
const without = (text, pattern, applies = () => true) =>
  text.replace(pattern, (words, ...parts) =>
    applies(...parts) ? 'n'.repeat(words.length) : words,
  );

const YEAR = String.raw`(?:19|20)\d\d`;
// Toyota's part numbers look like 04465-33471 and Holden's like 92068246, so the label decides.
const PART_LABEL = String.raw`\b(?:parts?|p/n|oem|genuine|kit|pads|filter|invoice|receipt|serial|engine)`;
const PART_NUMBER = new RegExp(
  String.raw`${PART_LABEL}(?: (?:no|number))?[.:]? #?(?:\d{5}-\d{5}|[1-9]\d{7})\b`,
  'gi',
);
const DATES_AND_FIGURES = [
  String.raw`[0-3]?\d[/.-][01]?\d[/.-](?:19|20)?\d\d`,
  String.raw`${YEAR}-[01]\d-[0-3]\d`,
  String.raw`[01]?\d/${YEAR}`,
  String.raw`\d{1,3}(?:,\d{3})+`,
  String.raw`[A-HJ-NPR-Z\d]{17}`,
].join('|');
// One that runs on into more digits, as in 04.00.12.10.11, is part of something longer.
const HARMLESS = new RegExp(String.raw`(?<!\d[/.,-])\b(?:${DATES_AND_FIGURES})\b(?![/.-]\d)`, 'g');
const WHOLE_PHONE =
  /(?<!\d)(?:(?:\+?61[\W_]{0,3}0?|\(?0)[\W_]{0,3}[2-578](?:[\W_]{0,3}\d){8}|4\d\d(?:[ .-]?\d{3}){2}|1[38]00(?:[ .-]?\d{3}){2})(?!\d)/;

// Eight digits with no area code also spell two years, or a range of prices or distances.
const QUANTITY = new RegExp(String.raw`\b${YEAR}\b|\$ ?\d+|\b\d{1,6} ?(?:kms?|cc|kg|rpm)\b`, 'gi');
const ROUND_RANGE =
  /(?<!\b(?:call|ring|phone|ph|tel)(?: on)?[:.]? ?)\b(\d{3}[05])[ -](\d{3}[05])\b/gi;
const QUOTED_RANGE =
  /\b(?:quoted?|est|estimated?|costs?|between)(?: (?:at|of|about|around))?[:.]? (\d{4}) ?- ?(\d{4})\b/gi;
const isRising = (low, high) => low < high;
const LOCAL_PHONE = /(?<!\d)[2-9]\d{3}[ .-]?\d{4}(?!\d)/;

const LOOKALIKE_WORD = /\b[\doil]{1,12}\b/gi;
const asDigits = (text) =>
  text
    .replace(/o(?=\d)|(?<=\d ?)o(?= ?\d)/gi, '0')
    .replace(LOOKALIKE_WORD, (word) =>
      /\d|^o{2,}$/i.test(word) ? word.replace(/o/gi, '0').replace(/[il]/gi, '1') : word,
    );

function findPhoneInDigits(text) {
  const matchIn = (candidate) => WHOLE_PHONE.exec(without(candidate, HARMLESS));
  const local = () => {
    const rest = without(without(asDigits(text), HARMLESS), QUANTITY);
    return LOCAL_PHONE.exec(without(rest, ROUND_RANGE, isRising));
  };
  const match = matchIn(text) ?? matchIn(asDigits(text)) ?? local();
  return match && text.slice(match.index, match.index + match[0].length);
}

const DIGIT_WORD = 'zero|oh|one|two|three|four|five|six|seven|eight|nine|double|triple';
const SPELT_PHONE = new RegExp(
  String.raw`\b(?:zero|oh)(?:[ ,.-]{1,2}(?:${DIGIT_WORD}|\d)\b){7,14}`,
  'i',
);
// Exactly ten digits, of which some are spelt out or have a filler between them.
const FILLER = '(?:[ ,.-]{0,2}|x| (?:then|dash) )';
const MIXED_PHONE = new RegExp(
  String.raw`\b(?:zero|oh|0)${FILLER}(?:four|4)(?:${FILLER}(?:${DIGIT_WORD}|\d)){8}\b`,
  'i',
);

function findPhone(written) {
  const text = without(without(written, PART_NUMBER), QUOTED_RANGE, isRising);
  const inWords = () => SPELT_PHONE.exec(text) ?? MIXED_PHONE.exec(without(text, HARMLESS));
  return findPhoneInDigits(text) ?? inWords()?.[0];
}

const MAILBOX = String.raw`[\w.+-]{1,64}`;
const AT = String.raw`(?: ?@ ?| at | ?[([]at[)\]] ?)`;
const DOT = String.raw`(?:\.| \. | dot | ?[([]dot[)\]] ?)`;
// "Serviced @ Toyota.New tyres" has the shape of an address, so a spaced one needs a real ending.
const EMAIL = new RegExp(
  [
    String.raw`${MAILBOX}${AT}[a-z\d-]{1,63}${DOT}(?:com|net|org|edu|gov)\b(?:${DOT}au\b)?`,
    String.raw`${MAILBOX}${AT}(?:gmail|hotmail|outlook|yahoo|bigpond|icloud)\b`,
    String.raw`${MAILBOX}@[a-z][a-z\d-]{0,62}(?:\.[a-z]{2,12}){1,3}`,
    String.raw`${MAILBOX}@[a-z]{3,63}`,
  ].join('|'),
  'i',
);
const LINK = new RegExp(
  [
    String.raw`\b(?:https?://|www\.|(?:bit\.ly|(?:wa|m|t)\.me)/)\S{1,200}`,
    String.raw`\b[a-z\d-]{1,63}\.(?:com|net|org)\b(?:\.au)?`,
    String.raw`\b(?:insta|instagram|facebook|fb|snapchat|tiktok):? ?@[\w.]{1,40}`,
  ].join('|'),
  'i',
);

const FINDERS = {
  'a phone number': findPhone,
  'an email address': (text) => EMAIL.exec(text)?.[0],
  'a web address': (text) => LINK.exec(text)?.[0],
};

/** The first phone number, email or web address, as `{ kind, words }`; undefined if there is none. */
export function findContactDetail(typed) {
  const text = plain(typed);
  return Object.entries(FINDERS)
    .map(([kind, find]) => ({ kind, words: find(text) }))
    .find(({ words }) => words);
}

// Names that are also said of a car. One of these counts only where it plainly means a person.
const ALSO_ABOUT_CARS = new Set(
  `mark marks will may june april august bill bell key keys rust dent hood wood light long short
   new young good best park lane hill street day king chip rod jack max van ray cam bar battery
   black white brown green grey gray blue gold silver pearl ford holden mercedes cooper morris
   austin harley bentley martin sydney victoria adelaide seller owner sample test the
   rusty dusty sandy misty matt rose ruby amber jade ash clay rich miles wade drew`.split(/\s+/),
);
const LEADS_TO_PERSON = new Set(
  'call ring text phone contact email ask seller owner mr mrs ms miss dr'.split(' '),
);

const wordsOf = (typed) =>
  [...plain(typed).matchAll(/\p{L}[\p{L}\p{M}]*/gu)].map(({ 0: word, index }) => ({
    key: word.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase(),
    isCapitalised: word !== word.toLowerCase(),
    start: index,
    end: index + word.length,
  }));

/**
 * The words of `typed` that name the seller, or undefined. Two parts of the name together always
 * do. With `alone`, so does one part that reads as a person's name.
 */
export function findSellerName(typed, sellerName, { alone = true } = {}) {
  const keys = wordsOf(sellerName ?? '').map(({ key }) => key);
  const [givenName] = keys;
  const joinedName = keys.length > 1 && keys.join('');
  const parts = new Set([...keys, joinedName]);
  const words = wordsOf(typed);
  const isPart = (at) => parts.has(words[at]?.key);
  const startsWholeName = (at) =>
    words[at].key === joinedName || (isPart(at + 1) && words[at].key !== words[at + 1].key);
  const meansPerson = (at) => {
    const { key, isCapitalised } = words[at];
    const lead = words[at - 1]?.key === 'for' ? words[at - 2]?.key : words[at - 1]?.key;
    // Surnames are often plain words, such as Power or Glass, so one counts only with its capital.
    return LEADS_TO_PERSON.has(lead)
      ? key.length > 1
      : key.length > 2 && (isCapitalised || key === givenName) && !ALSO_ABOUT_CARS.has(key);
  };

  const first = words.findIndex(
    (_, at) => isPart(at) && (startsWholeName(at) || (alone && meansPerson(at))),
  );
  if (first < 0) return undefined;
  let last = first;
  while (isPart(last + 1)) last += 1;
  return plain(typed).slice(words[first].start, words[last].end);
}

/** A seller's own words with dots in place of their name and of any way to reach them. */
export function maskLeaks(typed, sellerName) {
  const text = plain(typed);
  const words = findContactDetail(text)?.words ?? findSellerName(text, sellerName);
  const masked = words ? text.replace(words, '...') : text;
  return masked === text ? text : maskLeaks(masked, sellerName);
}
