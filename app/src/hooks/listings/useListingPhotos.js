// A listing's photos: picking them, sending each with its own progress and retry, ordering, removing.
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useDispatch } from 'react-redux';
import { pickPhotos, takeInterruptedPhotos } from '../../services/photoPicker';
import {
  dropUpload,
  getUploads,
  retryUpload,
  startUploads,
  watchUploads,
} from '../../store/photoUploads';
import { staffListingApi, uploadListingPhoto } from '../../store/staffListingApi';

export const idsOfPhotos = (photos) => photos.map(({ id }) => id);

/** The photos that wait, are being sent or have failed. With no `id`, those of the new listing. */
export function useUploads(id) {
  const all = useSyncExternalStore(watchUploads, getUploads);
  const uploads = all.filter(({ listingId }) => listingId === id);
  return { uploads, dropUploads: () => uploads.forEach(dropUpload) };
}

export function useListingPhotos(id, listing, requireId) {
  const dispatch = useDispatch();
  const [sendOrder] = staffListingApi.useOrderListingPhotosMutation();
  const [sendRemoval] = staffListingApi.useRemoveListingPhotoMutation();
  const [pendingOrder, setPendingOrder] = useState(null);
  const [failure, setFailure] = useState(null);

  const send = async (file, options) =>
    dispatch(uploadListingPhoto(await requireId(), file, options));

  const resume = useEffectEvent((photos) => photos.length && startUploads(id, photos, send));
  useEffect(() => {
    takeInterruptedPhotos(id).then((photos) => resume(photos), setFailure);
  }, [id]);

  /** `source` is camera or library. */
  async function add(source) {
    setFailure(null);
    try {
      startUploads(id, await pickPhotos(source, id), send);
    } catch (error) {
      setFailure(error);
    }
  }

  async function move(from, to) {
    const photos = [...listing.photos];
    photos.splice(to, 0, ...photos.splice(from, 1));
    setPendingOrder(photos);
    const order = { photoIds: idsOfPhotos(photos), seenPhotoIds: idsOfPhotos(listing.photos) };
    const { error } = await sendOrder({ id, ...order });
    // The listing's own banner follows up a lost reply.
    setFailure(error?.settled ? null : error);
    setPendingOrder(null);
  }

  return {
    ...useUploads(id),
    stored: pendingOrder ?? listing?.photos ?? [],
    isOrdering: Boolean(pendingOrder),
    failure,
    add,
    move,
    dismiss: dropUpload,
    retry: retryUpload,
    remove: (photo) => sendRemoval({ id, photoId: photo.id }).unwrap(),
  };
}
