// How many listings are under way, and how many need attention.
import { staffListingApi } from '../../store/staffListingApi';

// A listing can come to need attention just because time has passed, which no event announces.
const RECOUNT = { pollingInterval: 60_000 };

export const useListingCounts = ({ skip = false } = {}) =>
  staffListingApi.useStaffListingCountsQuery(undefined, { ...RECOUNT, skip });
