// Every background job. Each is safe to run in several processes at once.
import { HOUR, SECOND } from '@dealer-car-buying/rules/durations';
import { expireDueListings } from '../services/listings/expireListings.js';
import { forgetOldRoutings } from '../services/listings/forgetOldRoutings.js';
import { forgetRequestCounts, shareRequestCounts } from '../services/operations/requestRates.js';

export const JOBS = [
  { name: 'expire listings', everyMs: SECOND, run: expireDueListings },
  { name: 'forget old routings', everyMs: HOUR, run: forgetOldRoutings },
  { name: 'share request counts', everyMs: SECOND, run: shareRequestCounts },
  { name: 'forget request counts', everyMs: HOUR, run: forgetRequestCounts },
];
