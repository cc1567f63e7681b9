// Loads labelled texts and scores the reader against them.
import { readFileSync } from 'node:fs';
import { readSellerText } from '../../src/texts/readSellerText.js';

export const COROLLA = { registration: 'BZK418', year: 2017, make: 'Toyota', model: 'Corolla' };

/** The menu behind every labelled reply to 'offer'. Offer 2 was raised and offer 3 withdrawn. */
export const MENU = [
  { offerNumber: 1, amounts: [18000], dealershipName: 'Bayside Motors' },
  { offerNumber: 2, amounts: [18600, 19250], dealershipName: 'Westgate Auto Group' },
  { offerNumber: 4, amounts: [17500], dealershipName: "Kev's Cars" },
].map((offer) => ({ ...offer, listingId: 'corolla', car: COROLLA }));

export const loadTexts = (url) =>
  readFileSync(url, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

function readingOf({ question, text }) {
  const offers = question === 'offer' ? MENU : [];
  const { facts, intent, choice } = readSellerText(text, { question, offers });
  return {
    ...facts,
    ...(intent && { intent }),
    ...(choice && { offerNumber: choice.offerNumber }),
  };
}

/** A text is `wrong` if anything read is not in its label, and `missed` if part of the label is unread. */
export function score(texts) {
  const results = texts.map((labelled) => ({ ...labelled, read: readingOf(labelled) }));
  const differs = (some, all) => Object.keys(some).some((key) => some[key] !== all[key]);
  return {
    readable: results.filter(({ expect }) => Object.keys(expect).length > 0).length,
    wrong: results.filter(({ read, expect }) => differs(read, expect)),
    missed: results.filter(({ read, expect }) => differs(expect, read)),
  };
}
