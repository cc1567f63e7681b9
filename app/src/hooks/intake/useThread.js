// One seller's thread and what staff can do to it. Key its component by the phone.
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { SAFETY_POLL } from '../../constants/intake';
import { showToast } from '../../services/toast';
import { intakeApi, useIntakeThreadQuery } from '../../store/intakeApi';

const { intakeAction, intakeDraft, intakePictures, intakeDismissChoice } = intakeApi.endpoints;

const onThread = (action) => (thread) => intakeAction.initiate({ action, phone: thread.phone });

/** `done` is said only where the screen would not show it by itself. */
const ACTIONS = {
  claim: { start: onThread('claim') },
  release: { start: onThread('release') },
  resolve: { start: onThread('resolve'), done: 'Marked as dealt with' },
  close: { start: onThread('close'), done: 'Closed as spam' },
  startEnquiry: { start: onThread('startEnquiry'), done: 'Ready for another car' },
  makeDraft: { start: ({ phone }) => intakeDraft.initiate(phone) },
  addPictures: {
    start: ({ currentListingId }) => intakePictures.initiate(currentListingId),
    done: 'Pictures added',
  },
  dismissChoice: {
    start: ({ choice }) => intakeDismissChoice.initiate(choice.listingId),
    done: 'Choice dismissed',
  },
};

export function useThread(phone) {
  const dispatch = useDispatch();
  const { currentData: thread, error, refetch } = useIntakeThreadQuery(phone, SAFETY_POLL);
  const [pending, setPending] = useState(null);
  const [failure, setFailure] = useState(null);

  /** Resolves to the server's answer, or to null with the refusal left in `failure`. */
  async function run(name) {
    const { start, done } = ACTIONS[name];
    setPending(name);
    setFailure(null);
    const { data = null, error: refusal } = await dispatch(start(thread));
    setPending(null);
    if (refusal) setFailure(refusal);
    else if (done) showToast(done);
    return data;
  }

  const clearFailure = () => setFailure(null);
  return { thread, error, refetch, actions: { run, pending, failure, clearFailure } };
}
