// Publishes hundreds of listings quickly, through the use cases and with one stored picture.
import { VEHICLE_FIELDS } from '@dealer-car-buying/rules/listingFields';
import * as Listing from '../../../src/models/Listing.js';
import * as Photo from '../../../src/models/Photo.js';
import { insertDraft } from '../../../src/services/listings/editListing.js';
import { publishListing } from '../../../src/services/listings/publishListing.js';
import { pick } from '../../../src/utils/pick.js';
import { samplePhone } from '../../support/market.js';

/** Gives a function that resolves to the stored row of a new, open listing. */
export async function createPublisher({ context, staff, addDraft }) {
  const sample = await addDraft();
  const photos = await Photo.listOfListing(context.db, sample.id);
  let count = 0;

  return async () => {
    const number = ++count;
    const facts = {
      ...pick(sample, Object.keys(VEHICLE_FIELDS)),
      vin: String(number).padStart(17, 'X'),
      status: 'verified',
      photoCount: photos.length,
    };
    const seller = { ...sample.seller, phone: samplePhone(1000 + number) };
    const id = await context.transact(async (tx) => {
      const { id: listingId } = await insertDraft(tx, staff.me, { facts, seller });
      for (const photo of photos) await Photo.insert(tx.db, { ...photo, listingId });
      return listingId;
    });
    await publishListing(context, staff.me, id, {});
    return Listing.find(context.db, id);
  };
}
