// A listing's photos: picking them, sending each with its own progress and retry, ordering, removing.
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { REQUEST_TIMEOUT_MS } from '../../config/server';
import { pickPhotos, prepareUpload } from '../../services/photoPicker';
import { showToast } from '../../services/toast';
import { staffListingApi, uploadListingPhoto } from '../../store/staffListingApi';

export function useListingPhotos(listing, requireId) {
  const dispatch = useDispatch();
  const [sendOrder] = staffListingApi.useOrderListingPhotosMutation();
  const [sendRemoval] = staffListingApi.useRemoveListingPhotoMutation();
  const [uploads, setUploads] = useState([]);
  const [pendingOrder, setPendingOrder] = useState(null);
  const [failure, setFailure] = useState(null);
  // One at a time keeps the order in which they were picked, and suits a weak signal.
  const queue = useRef(Promise.resolve());
  const isShown = useRef(false);

  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
    };
  }, []);

  const update = ({ key }, values) =>
    setUploads((all) => all.map((each) => (each.key === key ? { ...each, ...values } : each)));

  function dismiss({ key, attempt }) {
    attempt?.abort();
    setUploads((all) => all.filter((each) => each.key !== key));
  }

  async function send(upload, signal) {
    if (signal.aborted) return;
    const slowTimer = setTimeout(() => update(upload, { isSlow: true }), REQUEST_TIMEOUT_MS);
    try {
      const file = await prepareUpload(upload);
      const onProgress = (progress) => signal.aborted || update(upload, { progress });
      const options = { retryKey: upload.key, signal, onProgress };
      await dispatch(uploadListingPhoto(await requireId(), file, options));
      dismiss(upload);
    } catch (error) {
      if (signal.aborted) return;
      update(upload, { error });
      if (!isShown.current) showToast(`${upload.name} was not added`, { tone: 'error' });
    } finally {
      clearTimeout(slowTimer);
    }
  }

  /** Sends a photo after the others, in place of any attempt that is still under way. */
  function enqueue(upload) {
    upload.attempt?.abort();
    const attempt = new AbortController();
    update(upload, { attempt, progress: 0, isSlow: false, error: null });
    queue.current = queue.current.then(() => send(upload, attempt.signal));
  }

  /** `source` is camera or library. */
  async function add(source) {
    setFailure(null);
    try {
      const picked = (await pickPhotos(source)).map((photo) => ({ ...photo, key: nanoid() }));
      setUploads((all) => [...all, ...picked]);
      picked.forEach(enqueue);
    } catch (error) {
      setFailure(error);
    }
  }

  async function move(from, to) {
    const photos = [...listing.photos];
    photos.splice(to, 0, ...photos.splice(from, 1));
    setPendingOrder(photos);
    const { error } = await sendOrder({ id: listing.id, photoIds: photos.map(({ id }) => id) });
    setFailure(error);
    setPendingOrder(null);
  }

  return {
    stored: pendingOrder ?? listing?.photos ?? [],
    isOrdering: Boolean(pendingOrder),
    uploads,
    failure,
    add,
    move,
    dismiss,
    retry: enqueue,
    remove: (photo) => sendRemoval({ id: listing.id, photoId: photo.id }).unwrap(),
  };
}
