// A listing's photos.
import { PHOTO_COUNT } from '@dealer-car-buying/rules/limits';
import { z } from 'zod';
import * as photos from '../controllers/photoController.js';
import { readPhotos } from '../middleware/uploads.js';
import { id, idParams, retryHeaders, photoSize } from '../utils/schemas.js';
import { routesWith } from './mountRoutes.js';

export const photoIds = z.array(id).max(PHOTO_COUNT.max);
const photoParams = z.object({ id, photoId: id });

export const photoRoutes = routesWith({ access: 'runIntake', params: idParams }, [
  {
    method: 'get',
    path: '/listings/:id/photos/:photoId/:size',
    summary: 'A photo, as a JPEG',
    access: ['quote', 'runIntake'],
    // Every phone that a new car reaches asks for its photo in the same moment.
    queue: 'photos',
    params: photoParams.extend({ size: photoSize }),
    handler: photos.download,
  },
  {
    method: 'post',
    path: '/listings/:id/photos',
    summary: 'Add a photo, sent as the multipart field "photo"',
    limit: 'uploads',
    headers: retryHeaders,
    readBody: readPhotos(1),
    takesPhotos: true,
    handler: photos.upload,
  },
  {
    method: 'put',
    path: '/staff/listings/:id/photos/order',
    summary: 'Put the photos in order',
    body: z.object({ photoIds, seenPhotoIds: photoIds.optional() }),
    handler: photos.order,
  },
  {
    method: 'delete',
    path: '/staff/listings/:id/photos/:photoId',
    summary: 'Remove a photo',
    params: photoParams,
    handler: photos.remove,
  },
]);
