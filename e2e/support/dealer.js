// What the dealer's browser tests do again and again.
import { press, shown } from './browser.js';

/** The visible cards that hold `text`. Each card is a button that shows the car's kilometres. */
export const cards = (page, text = '') =>
  page.getByRole('button', { name: /\d km/ }).filter({ hasText: text });

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const openTab = (page, title) => press(page, new RegExp(`^${title}`), 'tab');

/** Picks from one of a list's tools, such as Sort. */
export async function choose(page, tool, option) {
  await press(page, new RegExp(`^${tool}:`));
  await press(page, option, 'radio');
}

export const amountField = (page) => page.getByLabel('Your quote');

export async function submitAmount(page, typed) {
  await amountField(page).fill(typed);
  await press(page, /^Submit/);
}

/** From a list: opens the car, then Quote entry. */
export async function startQuote(page, model) {
  await cards(page, model).click();
  await press(page, /^(Quote|Raise quote)$/);
  await amountField(page).waitFor();
}

export const badgeReads = (page, count) =>
  page.getByRole('tab', { name: count ? `New, ${count} unread` : 'New', exact: true }).waitFor();

export const offlineBanner = (page) => shown(page, 'Offline, showing last update');

/** Everything that the page has stored on the device, as one text. */
export const stored = (page) => page.evaluate('JSON.stringify(localStorage)');

export const storageHolds = (page, text, holds = true) =>
  page.waitForFunction(
    ([wanted, expected]) => JSON.stringify(localStorage).includes(wanted) === expected,
    [text, holds],
  );

/** Publishes `count` cars, each with the values that `valuesOf(number)` gives, oldest first. */
export async function publishMany(server, count, valuesOf) {
  const listings = [];
  for (let number = 0; number < count; number++) {
    listings.push(await server.publish({ model: `Model${number}`, ...valuesOf?.(number) }));
  }
  return listings;
}

export async function scrollTo(page, model) {
  await page.mouse.move(200, 400);
  while ((await cards(page, model).count()) === 0) await page.mouse.wheel(0, 500);
  await cards(page, model).scrollIntoViewIfNeeded();
}
