// What staff and owners are sent about dealerships.
import { carTitle } from '@dealer-car-buying/rules/formats';
import { PROFILE_FIELDS } from '@dealer-car-buying/rules/routing';
import { pick } from '../utils/pick.js';
import { presentListedMember, presentUnmailedLinks } from './accountPresenter.js';
import { toIso } from './common.js';

export const presentProfile = (dealership) => pick(dealership, Object.keys(PROFILE_FIELDS));

export const presentDealership = (dealership) => ({
  ...pick(dealership, ['id', 'name', 'licenceNumber', 'phone', 'status']),
  closedAt: toIso(dealership.closedAt),
  ...presentProfile(dealership),
});

export const presentListedDealership = (dealership) => ({
  ...presentDealership(dealership),
  neverSignedIn: Boolean(dealership.neverSignedIn),
});

export function presentImport(rows) {
  const invitations = rows.map(({ invitation }) => invitation).filter(Boolean);
  return {
    rows: rows.map((row) => ({
      ...pick(row, ['line', 'name', 'isDuplicate']),
      problem: row.problem || null,
    })),
    created: invitations.length,
    links: presentUnmailedLinks(invitations),
  };
}

export const presentDealershipDetail = ({
  dealership,
  members,
  openQuoteCount,
  unfinishedDeals,
}) => ({
  ...presentDealership(dealership),
  members: members.map(presentListedMember),
  openQuoteCount,
  unfinishedDeals: unfinishedDeals.map((deal) => ({
    listingId: deal.listingId,
    title: carTitle(deal),
    amount: deal.amount,
  })),
});
