// What an admin is shown before erasing a seller.
import { carTitle } from '@dealer-car-buying/rules/formats';
import { pick } from '../utils/pick.js';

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
