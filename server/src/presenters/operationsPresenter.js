// What staff are told of the server itself, and what an admin is shown before erasing a seller.
import { carTitle } from '@dealer-car-buying/rules/formats';
import { pick } from '../utils/pick.js';
import { toIso } from './common.js';

const COUNTS = ['waitingTexts', 'waitingMails', 'openListings', 'closedListings'];

export const presentServer = (warnings, hold) => ({
  warnings,
  hold: hold && {
    restoredAt: toIso(hold.restoredAt),
    lastActivityAt: toIso(hold.lastActivityAt),
    ...pick(hold, COUNTS),
  },
});

/** A car that was only texted about has no listing, and so no status. */
export const presentHoldings = (holdings) => ({
  ...pick(holdings, ['phone', 'names', 'messageCount', 'pictureCount', 'version']),
  cars: holdings.cars.map((car) => ({
    listingId: car.id ?? null,
    title: carTitle(car),
    registration: car.registration ?? null,
    status: car.status ?? null,
    obstacle: car.obstacle ?? null,
  })),
});
