// Evens out the ways in which phones and people type the same thing.

const EMOJI = /[\p{Extended_Pictographic}\p{Regional_Indicator}]/gu;
const FRIENDLY_EMOJI = /[👍👌🙏🙂😊😀😃😁☺✅✔☑🎉🥳🤝👏🙌❤🚗🚙🛻💰🤞💪]/u;

/** Stands in for any other emoji, whose meaning is unknown: it may be a laugh or a thumbs-down. */
export const UNKNOWN_EMOJI = '¤';

/** Plain characters, single spaces, and a semicolon for each friendly emoji. */
export const tidyText = (text) =>
  text
    .replace(/[‘’‛`´]/g, "'")
    // A fraction or a raised digit would otherwise join the number before it.
    .replace(/\p{No}/gu, UNKNOWN_EMOJI)
    .normalize('NFKC')
    .replace(/\u20e3|\p{Variation_Selector}|\p{Emoji_Modifier}|\p{Cf}/gu, '')
    .replace(/[“”„«»]/g, '"')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/[❓❔]/g, '?')
    .replace(EMOJI, (emoji) => (FRIENDLY_EMOJI.test(emoji) ? ';' : UNKNOWN_EMOJI))
    .replace(/:-?\)/g, ';')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n\s*/g, '\n')
    .trim();
