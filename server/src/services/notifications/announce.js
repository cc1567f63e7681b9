// Writes members' notifications in the transaction of their cause.
import { carTitle, formatDollars, formatKilometres } from '@dealer-car-buying/rules/formats';
import * as Announcement from '../../models/Announcement.js';
import * as Notification from '../../models/Notification.js';
import { mailDueAtFor } from './mailFallback.js';

// Each is worded from the listing alone, which holds no seller's details and no quote.
const WORDING = {
  new_listing: (car, { state, odometerKm, askingPrice }) => ({
    title: `New: ${car}`,
    body: `${state} · ${formatKilometres(odometerKm)} · asking ${formatDollars(askingPrice)}`,
  }),
  won: (car) => ({ title: `You won the ${car}`, body: 'Open Deal Done to call the seller.' }),
  lost: (car) => ({
    title: 'Accepted elsewhere',
    body: `The seller of the ${car} chose another offer.`,
  }),
  expired: (car) => ({ title: 'Quote expired', body: `The ${car} closed with no offer accepted.` }),
  withdrawn: (car) => ({ title: 'Listing withdrawn', body: `The ${car} is no longer for sale.` }),
  quote_withdrawn: (car) => ({
    title: 'Quote withdrawn',
    body: `Your quote on the ${car} was withdrawn. You can quote again while it is open.`,
  }),
  deal_fell_through: (car) => ({
    title: 'Deal fell through',
    body: `Your deal on the ${car} has been called off.`,
  }),
  choice_waiting: (car) => ({
    title: 'A seller has chosen',
    body: `Record the acceptance for the ${car}.`,
  }),
};

async function announce(tx, kind, listing, dealershipIds) {
  const words = WORDING[kind](carTitle(listing), listing);
  const sequence = await Announcement.insert(tx.db, {
    kind,
    listingId: listing.id,
    createdAt: tx.clock.now(),
    ...words,
  });
  await Notification.insertForAudience(
    tx.db,
    { sequence, mailDueAt: mailDueAtFor(tx) },
    dealershipIds,
  );
  tx.signal({ topic: 'announcement' });
}

export async function announceToDealerships(tx, kind, listing, dealershipIds) {
  if (dealershipIds.length) await announce(tx, kind, listing, dealershipIds);
}

export const announceToStaff = (tx, kind, listing) => announce(tx, kind, listing, null);
