// Lays standing offers out as the numbered menu that a seller is texted.
import { PART_LENGTH } from './gsm.js';
import { MENU } from './sellerWording.js';

export const MENU_PARTS = 4;
export const FULL_LIST_PARTS = 8;

/** Splits offers into runs whose lines fit `room` characters. */
function runsOf(offers, room) {
  const runs = [];
  let left = 0;
  for (const offer of offers) {
    const length = MENU.line(offer).length + 1;
    if (length > left) {
      runs.push([]);
      left = room;
    }
    runs.at(-1).push(offer);
    left -= length;
  }
  return runs;
}

/**
 * The menu's texts, each `{ body, offers }` with the offers that it lists, highest first. That is
 * one text of the best offers or, with `isFullList`, as many texts as it takes to list them all.
 */
export function menuTexts({ operator, listing, offers, hasOtherCars, isFullList, isFirst }) {
  if (!offers.length) return [{ body: MENU.empty(listing), offers }];
  const heading = MENU.heading(operator, listing);
  const footer = (isFirst ? `${MENU.noRush} ` : '') + MENU.footer(listing, hasOtherCars);
  const frame = [heading, MENU.more(offers.length), footer].join('\n') + MENU.highest;
  const sorted = offers.toSorted((a, b) => b.amount - a.amount);
  // Of equal offers, none is the highest.
  const highest = sorted[0].amount > sorted[1]?.amount && sorted[0];
  const lineOf = (offer) => MENU.line(offer) + (offer === highest ? MENU.highest : '');
  const runs = runsOf(
    sorted,
    (isFullList ? FULL_LIST_PARTS : MENU_PARTS) * PART_LENGTH - frame.length,
  );
  const textOf = (run, ...notes) => ({
    body: [heading, ...run.map(lineOf), ...notes, footer].join('\n'),
    offers: run,
  });
  if (isFullList || runs.length === 1) return runs.map((run) => textOf(run));
  return [textOf(runs[0], MENU.more(offers.length - runs[0].length))];
}
