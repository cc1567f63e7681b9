// What other features may use of listings.
export { holdChoice, withoutChoice } from './choice.js';
export { requireDecisionSeen, requirePhotosSeen } from './decision.js';
export { insertDraft } from './editListing.js';
export { endListing, settleRequests } from './endListing.js';
export { expireDueListings } from './expireListings.js';
export { lockListing, lockListingFor, requireAllowed } from './lockListing.js';
export { requireRouted, routeOpenListings } from './routing.js';
