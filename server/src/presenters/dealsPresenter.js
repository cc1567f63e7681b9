// Deals as a spreadsheet, for a dealership's books and for the operator's.
import { toCsv, toCsvRows } from '@dealer-car-buying/rules/csv';
import { dayOf } from '@dealer-car-buying/rules/months';

const field = (name) => (deal) => deal[name];
const day = (name) => (deal) => deal[name] && dayOf(deal[name]);

function statusOf({ fellThroughAt, completedAt }) {
  if (fellThroughAt) return 'Fell through';
  return completedAt ? 'Completed' : 'To complete';
}

const DEAL_COLUMNS = {
  Won: day('acceptedAt'),
  Status: statusOf,
  Registration: field('registration'),
  State: field('state'),
  VIN: field('vin'),
  Year: field('year'),
  Make: field('make'),
  Model: field('model'),
  Variant: field('variant'),
  'Odometer km': field('odometerKm'),
  'Asking price': field('askingPrice'),
  'Accepted quote': field('amount'),
  'Price paid': field('pricePaid'),
  'Stock number': field('stockNumber'),
  Completed: day('completedAt'),
};

const DEALER_COLUMNS = { ...DEAL_COLUMNS, 'Quoted by': field('memberName') };

const STAFF_COLUMNS = {
  Dealership: field('dealershipName'),
  Licence: field('licenceNumber'),
  ...DEAL_COLUMNS,
};

export const presentOwnDeals = (deals) => toCsv(DEALER_COLUMNS, deals);

export async function presentAllDeals(batches) {
  let csv = toCsv(STAFF_COLUMNS, []);
  for await (const deals of batches) csv += toCsvRows(STAFF_COLUMNS, deals);
  return csv;
}
