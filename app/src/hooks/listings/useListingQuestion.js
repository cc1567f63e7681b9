// Runs one of the questions that staff answer about a listing. The question follows the listing
// while it is open, and a change to what the answer depends on has to be read before it is given.
import { readFields } from '@dealer-car-buying/rules/fields';
import { useState } from 'react';
import { showToast } from '../../services/toast';
import { useForm } from '../useForm';
import { useListingAction } from './useStaffListing';

/** `live` is the question as the listing now stands. utils/listingQuestions.js describes its parts. */
export function useListingQuestion(id, live, onDone) {
  const act = useListingAction(id);
  const form = useForm(live.initial ?? {});
  const [read, setRead] = useState(live);

  // One's own action can come back as a live update before its reply does.
  const isAwaitingReply = form.busy || form.failure?.code === 'unknown_outcome';
  const shown = isAwaitingReply ? read : live;
  const hasChanged = JSON.stringify(shown.seen) !== JSON.stringify(read.seen);

  function markRead() {
    setRead(live);
    form.reset(form.values);
  }

  async function confirm() {
    const { path, what, seen, fields = {}, doneMessage } = shown;
    const { values, errors } = readFields(fields, form.values);
    let answered;
    const send = async () => {
      setRead(shown);
      answered = await act(path, what, { ...form.values, ...values, ...seen });
    };
    if (!(await form.submit(send, () => errors))) return;
    showToast(doneMessage);
    onDone(answered);
  }

  return {
    shown,
    form,
    confirm,
    markRead,
    /** What is new since the question was last read, in sentences; null if nothing is. */
    changes: hasChanged
      ? (shown.facts ?? []).filter((fact) => fact && !read.facts?.includes(fact))
      : null,
  };
}
