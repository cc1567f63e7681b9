// Deals with their cars, for a spreadsheet. No seller's name or phone is read, since a file that has
// been saved is beyond erasure's reach.
import { withLatestRevision } from './QuoteRevision.js';

const wonBetween = (db, { from, until }) =>
  db
    .selectFrom('deals as deal')
    .innerJoin('listings as l', 'l.id', 'deal.listingId')
    .select(['deal.amount', 'deal.pricePaid', 'deal.stockNumber'])
    .select(['deal.acceptedAt', 'deal.completedAt', 'deal.fellThroughAt'])
    .select(['l.registration', 'l.state', 'l.vin', 'l.year', 'l.make', 'l.model', 'l.variant'])
    .select(['l.odometerKm', 'l.askingPrice'])
    .where('deal.acceptedAt', '>=', from)
    .where('deal.acceptedAt', '<', until)
    .orderBy('deal.acceptedAt');

export const listOwn = (db, dealershipId, period) =>
  wonBetween(db, period)
    .innerJoin('quotes as q', 'q.id', 'deal.quoteId')
    .$call(withLatestRevision)
    .select('latest.memberName')
    .where('deal.dealershipId', '=', dealershipId)
    .execute();

export const listAll = (db, period) =>
  wonBetween(db, period)
    .innerJoin('dealerships as d', 'd.id', 'deal.dealershipId')
    .select(['d.name as dealershipName', 'd.licenceNumber'])
    .execute();
