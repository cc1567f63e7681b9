// The reply being typed to a thread, and whether anyone has texted since it was begun.
import { useDispatch, useSelector } from 'react-redux';
import { intakeApi } from '../../store/intakeApi';
import { replySent, replyTyped, selectUnsentReplies } from '../../store/unsentRepliesSlice';
import { readingOf, textSince } from '../../utils/threads';

export function useReply(thread) {
  const { phone, lastMessageId } = thread;
  const dispatch = useDispatch();
  const unsent = useSelector((state) => selectUnsentReplies(state)[phone]);
  const [post, { isLoading: sending, error, reset }] = intakeApi.useIntakeReplyMutation();
  const body = unsent?.body ?? '';
  const overtakenBy = unsent && !sending ? textSince(thread, unsent.reading) : undefined;

  async function sendAfter(afterMessageId) {
    if (sending || !body.trim()) return;
    const { data } = await post({ phone, body, afterMessageId });
    if (data) dispatch(replySent({ phone, body, reading: readingOf(data) }));
  }

  return {
    body,
    sending,
    overtakenBy,
    // A conflict shows as `overtakenBy` once the thread has been fetched again.
    failure: overtakenBy && error?.code === 'edit_conflict' ? undefined : error,
    type(typed) {
      if (error) reset();
      dispatch(replyTyped({ phone, body: typed, reading: readingOf(thread) }));
    },
    send: () => sendAfter(unsent?.reading.lastMessageId),
    sendAnyway: () => sendAfter(lastMessageId),
  };
}
