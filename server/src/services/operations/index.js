// The entry point of operations.
export { eraseDormantSellers, eraseSeller, finishErasures } from './eraseSeller.js';
export { findErased } from './findErased.js';
export { requireHealthy } from './health.js';
export { copyJournal } from './journal.js';
export { buildReport } from './report.js';
export {
  countRequest,
  createRequestRates,
  forgetRequestCounts,
  shareRequestCounts,
} from './requestRates.js';
export { isHeld, releaseHold, viewHold } from './restoreHold.js';
export { viewHoldings } from './sellerHoldings.js';
export {
  createServerState,
  listFailingJobs,
  listServerWarnings,
  noteUntrustedProxy,
} from './serverState.js';
