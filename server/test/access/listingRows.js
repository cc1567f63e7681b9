// Who may call the routes about listings, photos, quotes and deals.
import { chooseOffer, fileRequest } from '../listings/support.js';
import { photoForm, sampleJpeg } from '../support/market.js';
import { DEALERS, ITS_DEALERS, ITS_DEALERS_AND_STAFF, ITS_OWNER, STAFF, sending } from './scene.js';

const REASON = { reason: 'A sample reason' };

const STAGES = {
  draft: (scene) => scene.addDraft(),
  verified: async (scene) =>
    scene.staff.post(`/staff/listings/${(await scene.addDraft()).id}/verify`),
  open: (scene) => scene.publish(),
  quoted: (scene) => scene.quoted(),
  async chosen(scene) {
    const listing = await scene.quoted();
    await chooseOffer(scene, listing, 1);
    return listing;
  },
  won: (scene) => scene.won(),
  async unsold(scene) {
    const { id } = await scene.won();
    return scene.staff.post(`/staff/listings/${id}/fall-through`, REASON);
  },
  async troubled(scene) {
    const listing = await scene.won();
    await fileRequest(scene, listing, listing.deal.dealershipId, 'problem');
    return scene.staff.get(`/staff/listings/${listing.id}`);
  },
  withdrawn: async (scene) =>
    scene.staff.post(`/staff/listings/${(await scene.publish()).id}/withdraw`),
};

/** A call on a new listing at that stage. `more` gives the rest of the call from the listing. */
const on = (stage, more) => async (scene) => {
  const listing = await STAGES[stage](scene);
  return { id: listing.id, ...(await more?.(listing)) };
};
const firstPhoto = ({ photos }) => ({ photoId: photos[0].id, size: 'card' });

export const LISTING_ROWS = {
  'GET /listings': [DEALERS, () => ({ query: { tab: 'new' } })],
  'GET /listings/:id': [ITS_DEALERS, on('open')],
  'POST /listings/:id/read': [ITS_DEALERS, on('open')],
  'PUT /listings/:id/pass': [ITS_DEALERS, on('open')],
  'DELETE /listings/:id/pass': [ITS_DEALERS, on('open')],
  'PUT /listings/:id/quote': [ITS_DEALERS, on('open', sending({ amount: 18_000 }))],
  'PUT /listings/:id/star': [ITS_DEALERS, on('open')],
  'DELETE /listings/:id/star': [ITS_DEALERS, on('open')],
  'POST /listings/:id/notes': [ITS_DEALERS, on('open', sending({ body: 'A sample note' }))],
  'DELETE /listings/:id/notes/:noteId': [ITS_DEALERS, on('open', ({ id }) => ({ noteId: id }))],
  'POST /listings/:id/withdrawal-request': [ITS_DEALERS, on('quoted')],
  'PUT /me/filter': [DEALERS, sending({ yearFrom: 2015 })],
  'POST /listings/pass-rest': [DEALERS],
  'DELETE /listings/pass-rest/:id': [DEALERS, () => ({ id: crypto.randomUUID() })],
  'GET /deals.csv': [DEALERS],
  'GET /staff/deals.csv': [STAFF],
  'GET /dealership/members/:id/quotes': [
    ITS_OWNER,
    ({ callers }) => ({ id: callers.manager.me.id }),
  ],
  'PATCH /dealership/members/:id': [
    ITS_OWNER,
    ({ callers }) => ({ id: callers.manager.me.id, body: { quoteLimit: 50_000 } }),
  ],
  'POST /deals/:id/problems': [
    ITS_DEALERS,
    on('won', ({ deal }) => ({ id: deal.id, body: { reason: 'not_as_described' } })),
  ],
  'POST /deals/:id/complete': [ITS_DEALERS, on('won', ({ deal }) => ({ id: deal.id }))],

  'GET /listings/:id/photos/:photoId/:size': [ITS_DEALERS_AND_STAFF, on('open', firstPhoto)],
  'POST /listings/:id/photos': [
    STAFF,
    on('draft', async () => ({ body: photoForm(await sampleJpeg()) })),
  ],
  'PUT /staff/listings/:id/photos/order': [
    STAFF,
    on('draft', ({ photos }) => ({ body: { photoIds: photos.map(({ id }) => id).reverse() } })),
  ],
  'DELETE /staff/listings/:id/photos/:photoId': [STAFF, on('draft', firstPhoto)],

  'GET /staff/listings': [STAFF],
  'GET /staff/listings/counts': [STAFF],
  'GET /staff/places': [STAFF, () => ({ query: { q: 'rich' } })],
  'GET /staff/routing-preview': [
    STAFF,
    () => ({ query: { state: 'VIC', bodyType: 'Sedan', make: 'Toyota' } }),
  ],
  'POST /staff/listings': [STAFF, sending({ registration: 'ABC123' })],
  'GET /staff/listings/:id': [STAFF, on('open')],
  'PATCH /staff/listings/:id': [STAFF, on('draft', sending({ colour: 'Blue' }))],
  'POST /staff/listings/:id/verify': [STAFF, on('draft')],
  'POST /staff/listings/:id/publish': [STAFF, on('verified')],
  'POST /staff/listings/:id/withdraw': [STAFF, on('open')],
  'POST /staff/listings/:id/accept': [STAFF, on('quoted', sending({ offerNumber: 1 }))],
  'POST /staff/listings/:id/dismiss-choice': [STAFF, on('chosen')],
  'POST /staff/listings/:id/fall-through': [STAFF, on('won', sending(REASON))],
  'POST /staff/listings/:id/relist': [STAFF, on('withdrawn')],
  'POST /staff/listings/:id/correct': [STAFF, on('open')],
  'POST /staff/listings/:id/complete': [STAFF, on('won')],
  'POST /staff/listings/:id/notes': [STAFF, on('open', sending({ note: 'A sample note' }))],
  'POST /staff/listings/:id/set-aside': [STAFF, on('unsold')],
  'GET /staff/listings/:id/texts': [STAFF, on('open')],
  'POST /staff/listings/:id/requests/:requestId/answer': [
    STAFF,
    on('troubled', ({ requests }) => ({ requestId: requests[0].id })),
  ],
  'POST /staff/listings/:id/quotes/:quoteId/withdraw': [
    STAFF,
    on('quoted', ({ quotes }) => ({ quoteId: quotes[0].id, body: REASON })),
  ],
};
