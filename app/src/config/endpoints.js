// Every path that the app calls on the server.
const staffListing = (id) => `/staff/listings/${encodeURIComponent(id)}`;
const dealership = (id) => `/staff/dealerships/${encodeURIComponent(id)}`;
const listing = (id) => `/listings/${encodeURIComponent(id)}`;
const thread = (phone) => `/staff/threads/${encodeURIComponent(phone)}`;

export const ENDPOINTS = {
  health: '/health',
  operator: '/operator',

  signIn: '/auth/login',
  signOut: '/auth/logout',
  activate: '/auth/activate',
  recoverPassword: '/auth/forgot',
  firstAdmin: '/auth/setup',
  me: '/me',
  myPassword: '/me/password',
  settleAction: (id) => `/me/actions/${id}/settle`,
  pushToken: '/me/push-token',
  notifications: '/me/notifications',
  notificationsSeen: '/me/notifications/seen',

  listings: '/listings',
  listing,
  listingRead: (id) => `${listing(id)}/read`,
  listingQuote: (id) => `${listing(id)}/quote`,
  listingPass: (id) => `${listing(id)}/pass`,
  listingStar: (id) => `${listing(id)}/star`,
  listingNotes: (id) => `${listing(id)}/notes`,
  withdrawalRequest: (id) => `${listing(id)}/withdrawal-request`,
  passRest: '/listings/pass-rest',
  myFilter: '/me/filter',
  completeDeal: (id) => `/deals/${id}/complete`,
  dealProblems: (id) => `/deals/${id}/problems`,
  dealsCsv: '/deals.csv',

  buyingProfile: '/dealership/profile',
  team: '/dealership/members',
  teamMember: (id) => `/dealership/members/${id}`,
  teamMemberResend: (id) => `/dealership/members/${id}/resend`,

  staffStatus: '/staff/status',
  threads: '/staff/threads',
  thread,
  threadMessages: (phone) => `${thread(phone)}/messages`,
  threadClaim: (phone) => `${thread(phone)}/claim`,
  threadResolve: (phone) => `${thread(phone)}/resolve`,
  threadClose: (phone) => `${thread(phone)}/close`,
  threadEnquiries: (phone) => `${thread(phone)}/enquiries`,
  threadDraft: (phone) => `${thread(phone)}/draft`,
  practiceTexts: '/staff/practice-texts',

  staffListings: '/staff/listings',
  staffListingCounts: '/staff/listings/counts',
  staffListing,
  /** `action` is verify, publish, accept, withdraw, fall-through, dismiss-choice, relist or pictures. */
  staffListingAction: (id, action) => `${staffListing(id)}/${action}`,
  withdrawQuote: (id, quoteId) => `${staffListing(id)}/quotes/${quoteId}/withdraw`,
  uploadPhoto: (id) => `${listing(id)}/photos`,
  listingPhoto: (id, photoId) => `${staffListing(id)}/photos/${photoId}`,
  photoOrder: (id) => `${staffListing(id)}/photos/order`,
  places: '/staff/places',
  routingPreview: '/staff/routing-preview',

  dealerships: '/staff/dealerships',
  dealership,
  dealershipStatus: (id) => `${dealership(id)}/status`,
  dealershipOwners: (id) => `${dealership(id)}/owners`,
  accounts: '/staff/members',
  account: (id) => `/staff/members/${id}`,
  accountResend: (id) => `/staff/members/${id}/resend`,
  accountResetLink: (id) => `/staff/members/${id}/reset-link`,
  eraseSeller: '/staff/sellers/erase',
};
