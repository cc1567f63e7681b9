// The reply being typed to a thread, and whether anyone has texted since it was begun.
import { SAVED_REPLIES } from '@dealer-car-buying/rules/sellerWording';
import { useDispatch, useSelector } from 'react-redux';
import { ENDPOINTS } from '../../config/endpoints';
import { intakeApi, subjectOfThread } from '../../store/intakeApi';
import { replySent, replyTyped, selectUnsentReplies } from '../../store/unsentRepliesSlice';
import { textsSeenIn, textSince } from '../../utils/threads';
import { useForm } from '../useForm';

/** "We're looking into it" answers nothing, so the seller's question stays open. */
const keepsTasks = (body) =>
  SAVED_REPLIES.some((saved) => saved.keepsTasks && saved.body === body.trim());

export const useUnsentReply = (phone) => useSelector((state) => selectUnsentReplies(state)[phone]);

export function useReply(thread) {
  const { phone, lastMessageId } = thread;
  const dispatch = useDispatch();
  const unsent = useUnsentReply(phone);
  const [post] = intakeApi.useChangeThreadMutation();
  const form = useForm({});
  const body = unsent?.body ?? '';
  const isUnsettled = form.busy || form.failure?.code === 'unknown_outcome';
  const newerText = unsent && !isUnsettled ? textSince(thread, unsent.reading) : undefined;

  async function sendAfter(afterMessageId) {
    if (!body.trim()) return;
    let latest = thread;
    const isSent = await form.submit(async () => {
      latest = await post({
        url: ENDPOINTS.threadAction(phone, 'messages'),
        data: { body, afterMessageId, taskIds: keepsTasks(body) ? [] : undefined },
        action: { subject: subjectOfThread(thread), what: 'your reply' },
      }).unwrap();
    });
    if (isSent) dispatch(replySent({ phone, body, reading: textsSeenIn(latest) }));
  }

  return {
    body,
    sending: form.busy,
    newerText,
    // A conflict shows as `newerText` once the thread has been fetched again.
    failure: newerText && form.failure?.code === 'edit_conflict' ? undefined : form.failure,
    type(typed) {
      if (form.failure) form.reset({});
      dispatch(replyTyped({ phone, body: typed, reading: textsSeenIn(thread) }));
    },
    send: () => sendAfter(unsent?.reading.lastMessageId),
    sendAnyway: () => sendAfter(lastMessageId),
  };
}
