// Deals with their cars, for a spreadsheet. No seller's name or phone is read, since a file that has
// been saved is beyond erasure's reach.
import { withLatestRevision } from './QuoteRevision.js';

/** Oldest first: a dealership's or everyone's, and those won in a period or at any time. */
export const list = (db, { dealershipId, period }) =>
  db
    .selectFrom('deals as deal')
    .innerJoin('listings as l', 'l.id', 'deal.listingId')
    .innerJoin('dealerships as d', 'd.id', 'deal.dealershipId')
    .innerJoin('quotes as q', 'q.id', 'deal.quoteId')
    .$call(withLatestRevision)
    .select(['deal.amount', 'deal.pricePaid', 'deal.stockNumber'])
    .select(['deal.acceptedAt', 'deal.completedAt', 'deal.fellThroughAt'])
    .select(['l.registration', 'l.state', 'l.vin', 'l.year', 'l.make', 'l.model', 'l.variant'])
    .select(['l.odometerKm', 'l.askingPrice', 'latest.memberName'])
    .select(['d.name as dealershipName', 'd.licenceNumber'])
    .$if(Boolean(dealershipId), (all) => all.where('deal.dealershipId', '=', dealershipId))
    .$if(Boolean(period), (all) =>
      all.where('deal.acceptedAt', '>=', period.from).where('deal.acceptedAt', '<', period.until),
    )
    .orderBy('deal.acceptedAt')
    .execute();
