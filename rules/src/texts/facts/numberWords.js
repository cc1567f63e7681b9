// Amounts that are spelt out: "eighty five thousand", "18 and a half grand".

const UNITS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
export const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

/** The value of each number word below a hundred. */
export const NUMBER_WORDS = new Map([
  ...UNITS.map((word, index) => [word, index]),
  ...TENS.map((word, index) => [word, (index + 2) * 10]),
  ['fourty', 40],
  ['ninty', 90],
]);

const SMALL = [...NUMBER_WORDS.keys()].join('|');

/** The source of a pattern for two or more words that spell an amount. */
export const SPELT =
  `(?:${SMALL}|a(?= hundred| thousand| grand)|(?<!couple |few )hundred|\\d{1,3}(?= (?:hundred|and a half|thousand (?:and )?\\w{1,5} hundred)))` +
  `(?:(?: |(?<=hundred|thousand) and )(?:${SMALL}|hundred|thousand|thou|grand|k|and a half|\\d(?= hundred))\\b){1,12}`;

/** The value of up to two words below a hundred, or NaN: "eighteen five" is no number. */
function belowHundred(words) {
  const [first = 0, second, ...rest] = words.map((word) => NUMBER_WORDS.get(word) ?? Number(word));
  if (second === undefined) return first;
  return rest.length === 0 && first >= 20 && first % 10 === 0 && second < 10 ? first + second : NaN;
}

function belowThousand(words) {
  if (words.at(-1) === 'half') return belowThousand(words.slice(0, -1)) + 0.5;
  const at = words.indexOf('hundred');
  if (at < 0) return belowHundred(words);
  return (at ? belowHundred(words.slice(0, at)) : 1) * 100 + belowHundred(words.slice(at + 1));
}

/** The value of words that SPELT matches, or NaN. */
export function valueOfSpelt(spelt) {
  const words = spelt
    .replace('thousand k', 'thousand')
    .split(' ')
    .filter((word) => word !== 'and' && word !== 'a');
  const at = words.findIndex((word) => /^(?:thousand|thou|grand|k)$/.test(word));
  if (at < 0) return belowThousand(words);
  const thousands = at ? belowThousand(words.slice(0, at)) : 1;
  const rest = belowThousand(words.slice(at + 1));
  // "Eighteen thousand five" may be 18,005 or 18,500.
  return rest >= 1 && rest < 20 ? NaN : thousands * 1000 + (rest === 0.5 ? 500 : rest);
}
