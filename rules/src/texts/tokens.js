// Evens out the ways in which phones and people type the same thing, and cuts a text into words.

const EMOJI = /[\p{Extended_Pictographic}\p{Regional_Indicator}]/gu;
const FRIENDLY_EMOJI = /[👍👌🙏🙂😊😀😃😁☺✅✔☑🎉🥳🤝👏🙌❤🚗🚙🛻💰🤞💪]/u;
const DOTTED_LETTERS = /\b[a-z]\.[a-z]\b(?:\.[a-z]\b)?/gi;
const DOTTED_ABBREVIATION = /\b(approx|reg|mrs?|ms|dr|mt|st|pt|nth|sth|no(?=\. ?\d\b))\. ?(?=\w)/gi;
const MARK_IN_A_PLATE =
  /(?<=\b[a-z]{3})(?: - |\.)(?=\d{3}(?![\w,]| \d))|(?<=(?<![\w,])\d{3})(?: - |\.)(?=[a-z]{3}\b)/gi;

/** Stands in for any other emoji, whose meaning is unknown: it may be a laugh or a thumbs-down. */
export const UNKNOWN_EMOJI = '¤';

/** Plain characters, single spaces, a semicolon for each friendly emoji, and full stops only at ends. */
export const tidyText = (text) =>
  text
    .replace(/[‘’‛`´]/g, "'")
    // A fraction or a raised digit would otherwise join the number before it.
    .replace(/\p{No}/gu, UNKNOWN_EMOJI)
    .normalize('NFKC')
    .replace(/\u20e3|\p{Variation_Selector}|\p{Emoji_Modifier}|\p{Cf}/gu, '')
    .replace(/[“”„«»「」]/g, '"')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/[❓❔]/g, '?')
    .replace(EMOJI, (emoji) => (FRIENDLY_EMOJI.test(emoji) ? ';' : UNKNOWN_EMOJI))
    .replace(/:-?\)/g, ';')
    .replace(/\s+/g, (space) => (space.includes('\n') ? '\n' : ' '))
    .replace(/(?<=\d), (?=000\b)/g, ',')
    .replace(DOTTED_LETTERS, (letters) => letters.replaceAll('.', ''))
    .replace(DOTTED_ABBREVIATION, '$1 ')
    .replace(MARK_IN_A_PLATE, ' ')
    .trim();

/** These words stand in for phone numbers, addresses, dates and times, whose digits are not facts. */
export const CONTACT = 'somecontact';
export const DATE = 'somedate';

const PHONE = /(?:(?:\+?61 ?|\(?0)[2-478]\)?(?:[ .-]?\d){8}|1[38]00(?: ?\d){6})(?!\d)/;
const ADDRESS = /(?:https?:|www\.)\S{1,200}|[\w.]{1,40}@\w{1,40}\.[\w.]{1,40}/;
const DATE_OR_TIME =
  /\d{1,2}(?:[/.-]\d{1,2}[/.-]\d{2,4}|\/(?:20\d\d|\d\d?)|:\d\d)(?![\dk]|,\d)|\d\d?(?:[.:]?\d\d)? ?[ap]m\b/;
// A comma or full stop between digits belongs to the number, unless a longer number starts there.
const WORD =
  /(?:[\p{L}\p{M}\d$]|(?<=[\p{L}\d])'(?=\p{L})|(?<=(?<!\d)\d{1,3}),(?=\d{1,3}(?!\d)|xxx)|(?<=(?<!\d)\d{1,2}),(?=\d{4}(?!\d))(?!19|20)|(?<=\d)\.(?=\d{1,3}(?!\d))){1,60}|&/u;
export const TOKEN = new RegExp(
  `(${PHONE.source}|${ADDRESS.source})|(${DATE_OR_TIME.source})|${WORD.source}`,
  'giu',
);
export const CLAUSE_END = new RegExp(`[\\n.,;!?|()${UNKNOWN_EMOJI}]| [-/]|[-/] `);

export function plainOf([typed, contact, date]) {
  if (contact || date) return contact ? CONTACT : DATE;
  if (typed === '&') return 'and';
  const lower = typed.toLowerCase();
  return /^[a-z\d]+$/.test(lower) ? lower : lower.normalize('NFD').replace(/['\p{M}]/gu, '') || '_';
}

/** The words of a tidied text in lower case, without apostrophes or accents. */
export const wordsOf = (text) => Array.from(text.matchAll(TOKEN), plainOf);
