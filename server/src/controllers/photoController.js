// Uploads, arranges and serves photos.
import { presentUpload } from '../presenters/staffListingPresenter.js';
import { addPhoto, orderPhotos, readPhoto, removePhoto } from '../services/photos/index.js';
import { refuseFields } from '../utils/errors.js';
import { actingOnListing } from './staffListingController.js';

/** A stored picture never changes, but only the token that fetched it may reuse it. */
export function sendJpeg(response, bytes) {
  response
    .type('jpeg')
    .vary('Authorization')
    .set('Cache-Control', 'private, max-age=604800, immutable')
    .send(bytes);
}

export async function upload(context, { member, params, headers, request }) {
  const [file] = request.files ?? [];
  if (!file) refuseFields({ photo: 'Send the picture as the multipart field "photo"' });
  const sent = { picture: file.path, idempotencyKey: headers['idempotency-key'] };
  return presentUpload(await addPhoto(context, member, params.id, sent));
}

export const download = async (context, { member, params, response }) =>
  sendJpeg(response, await readPhoto(context, member, params));

export const remove = actingOnListing(removePhoto);

export const order = actingOnListing(orderPhotos);
