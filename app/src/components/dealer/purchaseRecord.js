// What a dealership prints for its files about a car that it has won.
import { conditionOf } from '@dealer-car-buying/rules/condition';
import {
  carTitle,
  formatDate,
  formatDay,
  formatDollars,
  formatKilometres,
  formatPhone,
} from '@dealer-car-buying/rules/formats';
import { describeBuild, describePlace } from './wording';

export function purchaseRecordOf(listing, { dealership, operator }) {
  const { deal, seller, registration, state, vin, odometerKm, colour, ppsrDate } = listing;
  const sections = {
    Purchase: [
      ['Stock number', deal.stockNumber],
      ['Accepted quote', formatDollars(deal.amount)],
      ['Price paid', deal.pricePaid && formatDollars(deal.pricePaid)],
      ['Accepted on', formatDate(deal.acceptedAt)],
      ['Completed on', deal.completedAt ? formatDate(deal.completedAt) : 'Not yet completed'],
    ],
    Vehicle: [
      ['Vehicle', carTitle(listing)],
      ['Build', describeBuild(listing)],
      ['Colour', colour],
      ['Registration', `${registration} (${state})`],
      ['VIN', vin],
      ['Odometer', formatKilometres(odometerKm)],
    ],
    'Condition when listed': [
      ...conditionOf(listing).map(({ label, text }) => [label, text]),
      ['PPSR searched on', ppsrDate && formatDay(ppsrDate)],
      ['Notes', listing.conditionNotes],
    ],
    Seller: [
      ['Name', seller?.name],
      ['Phone', seller && formatPhone(seller.phone)],
      ['Suburb', describePlace(listing)],
    ],
    Buyer: [
      ['Dealership', dealership.name],
      ['Dealer licence', dealership.licenceNumber],
    ],
  };

  return {
    title: 'Purchase record',
    subtitle: `${carTitle(listing)}, ${registration}`,
    sections: Object.entries(sections).map(([title, rows]) => ({ title, rows })),
    footer: `Arranged through ${operator.name}. This is a record for your files, not a contract or a tax invoice.`,
  };
}
