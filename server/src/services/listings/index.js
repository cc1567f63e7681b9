// The entry point of listings.
export { holdChoice, withoutChoice } from './choice.js';
export { clearEndedFromNew } from './clearEndedFromNew.js';
export {
  listAllDeals,
  listOwnDeals,
  viewDealerListing,
  viewOpenQuotesOf,
  viewTab,
} from './dealerViews.js';
export { requireDecisionSeen, requirePhotosSeen } from './decision.js';
export { createDraft, editListing, insertDraft } from './editListing.js';
export { endListing, settleRequests } from './endListing.js';
export { expireDueListings } from './expireListings.js';
export { addStaffNote, setAside } from './followUp.js';
export { forgetOldRoutings } from './forgetOldRoutings.js';
export { lockListing, lockListingFor, requireAllowed } from './lockListing.js';
export {
  addNote,
  markListing,
  passTheRest,
  removeNote,
  setStar,
  undoPassTheRest,
} from './markListing.js';
export { saveFilter } from './newTab.js';
export { publishListing } from './publishListing.js';
export { correctListing, relistListing } from './relistListing.js';
export { requireRouted, routeOpenListings } from './routing.js';
export {
  countStaffListings,
  listListingTexts,
  listStaffListings,
  previewReach,
  viewStaffListing,
} from './staffViews.js';
export { verifyListing } from './verifyListing.js';
export { withdrawListing } from './withdrawListing.js';
