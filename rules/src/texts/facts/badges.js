// Reads the badges that make up a car's variant: "SR5", "Maxx Sport", "TDI420".
import { findBadge } from '../../models.js';
import { phrase } from '../phrases.js';

const MOST_BADGES = 5;

const ENGINE_BADGE = phrase(
  'a badge that names an engine or a series',
  `^(?:(?:tdi|tsi|tfsi|cdi|sdv|tdv|td|sd|xdrive|sdrive) ?\\d{1,3}[a-z]?|\\d{2,3} ?(?:tsi|tdi|tfsi|cdi|cgi|gti|series)|
  [1-6]\\.\\d(?: ?(?:l|lt|ltr|litre|i|t|d|r|is|il))?|(?:mk|mark|series|gen) ?(?:\\d|i{1,3})|
  [fhvg]?[dz]j\\d{2,3}r?|t3[0-3]|[2-5]\\d[di]|[46] ?cyl(?:inder)?|[24]wd)$`,
  ['TDI420', '110TSI', '200 series', '3.2L'],
);

export const isEngineBadge = (plain) => ENGINE_BADGE.isIn(plain);

/** Words as a maker would write them: "koral gli" as "Koral GLI". */
export const asOnBadge = (message, span) =>
  message
    .typedOf(span)
    .replace(/[a-z\d]{1,30}/gi, (word) =>
      /\d/.test(word) || word.length < 4
        ? word.toUpperCase()
        : word[0].toUpperCase() + word.slice(1).toLowerCase(),
    );

const withMakersCase = (badge) =>
  badge
    .replace(/(?<=\d)I$/, 'i')
    .replace(/^([XS])DRIVE/i, (_, letter) => `${letter.toLowerCase()}Drive`)
    .replace('Tfsi', 'TFSI');

/** The span of the longest badge that starts at a word. */
export const badgeAt = (message, at) =>
  message
    .spansFrom(at, 3)
    .find((span) => findBadge(message.plainOf(span, '')) || isEngineBadge(message.plainOf(span)));

/** The run of badges from a word on, with their `names`. `isUnlisted` may let other words in. */
export function badgesFrom(message, from, isUnlisted = () => false) {
  const names = [];
  let to = from;
  while (names.length < MOST_BADGES && message.isOpen(to)) {
    const span = badgeAt(message, to) ?? (isUnlisted(to) && { from: to, to: to + 1 });
    if (!span) break;
    names.push(findBadge(message.plainOf(span, '')) ?? withMakersCase(asOnBadge(message, span)));
    to = span.to;
  }
  return { from, to, names };
}
