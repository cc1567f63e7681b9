// The photos on their way to listings. They hold files, so they are kept beside the Redux store,
// and outside any screen, so that opening another thread or listing drops none.
import { nanoid } from '@reduxjs/toolkit';
import { REQUEST_TIMEOUT_MS } from '../config/server';
import { askBeforeClosing } from '../services/closingQuestion';
import { prepareUpload } from '../services/photoPicker';
import { createSubscribers } from '../services/push/subscribers';
import { showToast } from '../services/toast';
import { FAILURES } from '../utils/failures';
import { sessionEnded } from './events';
import { startListening } from './listeners';

// Once every byte has gone, the server needs only a moment to resize the photo.
const ANSWER_EXPECTED_MS = 4000;

/** Each is a picked photo with { key, listingId, send, attempt, progress, isStalled, error }. */
let uploads = [];
const watchers = createSubscribers();
// One at a time keeps the order in which they were picked, and suits a weak signal.
let queue = Promise.resolve();

function setUploads(next) {
  uploads = next;
  askBeforeClosing(uploads.length > 0);
  watchers.tell();
}

const update = ({ key }, values) =>
  setUploads(uploads.map((each) => (each.key === key ? { ...each, ...values } : each)));

export const getUploads = () => uploads;

export const watchUploads = watchers.add;

export function dropUpload({ key }) {
  uploads.find((each) => each.key === key)?.attempt?.abort();
  setUploads(uploads.filter((each) => each.key !== key));
}

async function noteFailure(upload, error, signal) {
  update(upload, { error });
  if (!error.settled) {
    showToast(`${upload.name} was not added`, { tone: 'error' });
  } else if (await error.settled) {
    dropUpload(upload);
  } else if (!signal.aborted) {
    update(upload, { error: FAILURES.unreachable });
  }
}

/** Calls `letNextGo` when the attempt ends or stalls, so that one bad photo holds up no others. */
async function attemptUpload(upload, signal, letNextGo) {
  let stallTimer;
  function expectProgressIn(milliseconds) {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => {
      update(upload, { isStalled: true });
      letNextGo();
    }, milliseconds);
  }
  function onProgress(progress) {
    if (signal.aborted) return;
    update(upload, { progress, isStalled: false });
    expectProgressIn(progress < 1 ? REQUEST_TIMEOUT_MS : ANSWER_EXPECTED_MS);
  }

  try {
    if (signal.aborted) return;
    expectProgressIn(REQUEST_TIMEOUT_MS);
    await upload.send(await prepareUpload(upload), { retryKey: upload.key, signal, onProgress });
    dropUpload(upload);
  } catch (error) {
    if (signal.aborted) return;
    noteFailure(upload, error, signal);
  } finally {
    clearTimeout(stallTimer);
    letNextGo();
  }
}

/** Sends a photo after the others, in place of any attempt that is still under way. */
export function retryUpload(upload) {
  upload.attempt?.abort();
  const attempt = new AbortController();
  update(upload, { attempt, progress: 0, isStalled: false, error: null });
  queue = queue.then(() => new Promise((next) => attemptUpload(upload, attempt.signal, next)));
}

/** `listingId` is undefined for a listing that is not saved yet. `send(file, options)` posts one. */
export function startUploads(listingId, photos, send) {
  const added = photos.map((photo) => ({ ...photo, key: nanoid(), listingId, send }));
  setUploads([...uploads, ...added]);
  added.forEach(retryUpload);
}

/** The new listing has been saved, so the photos that were picked for it are now its own. */
export const giveNewUploadsTo = (id) =>
  setUploads(uploads.map((each) => ({ ...each, listingId: each.listingId ?? id })));

startListening({ actionCreator: sessionEnded, effect: () => uploads.forEach(dropUpload) });
