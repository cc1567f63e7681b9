// Creates drafts and edits listings, from values as staff type them.
import { readFields } from '@dealer-car-buying/rules/fields';
import {
  LISTING_FIELDS,
  SELLER_FIELDS,
  findSellerLeaks,
} from '@dealer-car-buying/rules/listingFields';
import { locate } from '@dealer-car-buying/rules/places';
import { SELLER_FIELDS_AFTER_PUBLISH, VERIFIED_FIELDS } from '@dealer-car-buying/rules/publishing';
import { searchTextOf } from '@dealer-car-buying/rules/search';
import * as Deal from '../../models/Deal.js';
import * as Listing from '../../models/Listing.js';
import * as SellerContact from '../../models/SellerContact.js';
import { Refusal, refuseFields } from '../../utils/errors.js';
import { MOBILE_MESSAGE, toMobile } from '../../utils/phones.js';
import { pick } from '../../utils/pick.js';
import { changesBetween, recordEvent } from '../recordEvent.js';
import { withoutChoice } from './choice.js';
import { lockListingFor, requireAllowed } from './lockListing.js';

const sellerErrors = (errors) =>
  Object.fromEntries(Object.entries(errors).map(([name, message]) => [`seller.${name}`, message]));

/** Values as the database takes them, with true and false as 1 and 0. */
const withStoredFlags = (values) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'boolean' ? Number(value) : value,
    ]),
  );

function readTyped(typed, now) {
  const facts = readFields(LISTING_FIELDS, typed, now);
  const seller = readFields(SELLER_FIELDS, typed.seller ?? {}, now);
  if (seller.values.phone) {
    seller.values.phone = toMobile(seller.values.phone);
    if (!seller.values.phone) seller.errors.phone = MOBILE_MESSAGE;
  }
  refuseFields({ ...facts.errors, ...sellerErrors(seller.errors) });
  return { facts: withStoredFlags(facts.values), seller: seller.values };
}

/** Adds a draft of clean values, inside the caller's transaction. `carId` is its texted car. */
export async function insertDraft(tx, member, { facts, seller, carId }) {
  const listing = await Listing.insert(tx.db, {
    ...withStoredFlags(facts),
    ...locate({ ...facts, suburb: seller.suburb }),
    searchText: searchTextOf(facts),
    createdByStaffId: member.id,
    createdAt: tx.clock.now(),
  });
  await recordEvent(tx, member, 'created', { listingId: listing.id });
  if (Object.values(seller).some(Boolean)) await SellerContact.save(tx.db, listing.id, seller);
  if (seller.phone) await tx.sellerNews.sellerPhoneChanged(tx, listing, { carId });
  return listing;
}

/** A repeat of the member's `idempotencyKey` resolves to the draft that it made the first time. */
export async function createDraft(context, member, typed, idempotencyKey) {
  const { facts, seller } = readTyped(typed, context.clock.now());
  refuseFields(findSellerLeaks(facts, seller.name));
  try {
    const draft = { facts: { ...facts, idempotencyKey }, seller };
    return await context.transact((tx) => insertDraft(tx, member, draft));
  } catch (error) {
    const key = { createdByStaffId: member.id, idempotencyKey };
    const earlier = idempotencyKey && (await Listing.findByKey(context.db, key));
    if (earlier) return earlier;
    throw error;
  }
}

async function editFacts(tx, member, listing, facts) {
  const changes = changesBetween(listing, facts);
  if (!changes.length) return listing;
  requireAllowed(listing, 'editFacts', tx.clock.now());
  const needsVerifying = changes.some(({ field }) => VERIFIED_FIELDS.includes(field));
  await recordEvent(tx, member, 'edited', { listingId: listing.id, changes });
  return Listing.update(tx.db, listing.id, {
    ...facts,
    ...(needsVerifying && { status: 'draft', verifiedAt: null, verifiedByStaffId: null }),
    searchText: searchTextOf({ ...listing, ...facts }),
    editVersion: listing.editVersion + 1,
  });
}

function requireSellerEditable(listing, changes, now) {
  for (const { field, to } of changes) {
    if (!SELLER_FIELDS_AFTER_PUBLISH.includes(field)) requireAllowed(listing, 'editFacts', now);
    if (listing.publishedAt && to === null) {
      const message = `${SELLER_FIELDS[field].label} is required once a listing is published`;
      refuseFields(sellerErrors({ [field]: message }));
    }
  }
}

async function editSeller(tx, member, listing, seller) {
  const changes = changesBetween(await SellerContact.find(tx.db, listing.id), seller);
  if (!changes.length) return;
  requireSellerEditable(listing, changes, tx.clock.now());
  await SellerContact.save(tx.db, listing.id, seller);
  await recordEvent(tx, member, 'seller_edited', { listingId: listing.id, changes });

  const deal = await Deal.findOfListing(tx.db, listing.id);
  if (deal) tx.signal({ topic: 'listing', listingId: listing.id, dealershipId: deal.dealershipId });

  const phoneChange = changes.find(({ field }) => field === 'phone');
  const edited = await Listing.update(tx.db, listing.id, {
    ...(phoneChange && withoutChoice(listing)),
    editVersion: listing.editVersion + 1,
  });
  if (phoneChange) {
    await tx.sellerNews.sellerPhoneChanged(tx, edited, { previousPhone: phoneChange.from });
  }
}

/** Where the car is after an edit. Its postcode is kept, unless that or the suburb is changed. */
async function placeAfter(tx, listing, facts, seller) {
  const stored = await SellerContact.find(tx.db, listing.id);
  const { suburb = stored?.suburb } = seller;
  const hasMoved = Boolean(stored?.suburb) && suburb !== stored.suburb;
  const { state = listing.state, postcode = hasMoved ? null : listing.postcode } = facts;
  return locate({ suburb, state, postcode });
}

/** Refuses changed facts that give the seller away. Publish checks all of them. */
async function requireNoLeaks({ db }, before, facts) {
  const changed = changesBetween(before, facts).map(({ field }) => field);
  const seller = await SellerContact.find(db, before.id);
  refuseFields(findSellerLeaks(pick(facts, changed), seller?.name));
}

export function editListing(context, member, id, typed) {
  const { facts, seller } = readTyped(typed, context.clock.now());
  return context.transact(async (tx) => {
    const listing = await lockListingFor(tx, id, 'editSeller', typed.editVersion);
    if (listing.sellerErasedAt) {
      throw new Refusal('wrong_status', 'This listing’s seller was erased, so it cannot be edited');
    }
    const place = await placeAfter(tx, listing, facts, seller);
    const edited = await editFacts(tx, member, listing, facts);
    await editSeller(tx, member, edited, seller);
    await Listing.update(tx.db, id, place);
    await requireNoLeaks(tx, listing, facts);
    await tx.sellerNews.listingEdited(tx, edited);
  });
}
