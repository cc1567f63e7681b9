// Evens out the ways in which phones and people type the same thing.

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
