// One seller's thread, its older texts, and what staff can do to it.
import { useState } from 'react';
import { ENDPOINTS } from '../../config/endpoints';
import { SAFETY_POLL } from '../../constants/intake';
import { showToast } from '../../services/toast';
import { intakeApi, subjectOfThread } from '../../store/intakeApi';
import { useForm } from '../useForm';
import { useFreshWhileSeen } from '../useFreshWhileSeen';

const onThread =
  (path, dataOf) =>
  (target, { phone }) => ({
    url: ENDPOINTS.threadAction(phone, path),
    data: dataOf?.(target),
  });
const onText =
  (path) =>
  ({ messageId }) => ({ url: ENDPOINTS.textAction(messageId, path) });
const choosing = (path, action) => onThread(path, () => ({ action }));

/**
 * `request(target, thread)` builds the call for the car, task, text or picture that was pressed.
 * `what` names it if its reply is lost. `done` is said only where the screen would not show it.
 */
const ACTIONS = {
  claim: { request: onThread('claim'), method: 'PUT', what: 'your claim' },
  release: { request: onThread('claim'), method: 'DELETE', what: 'releasing the thread' },
  resolve: {
    request: onThread('resolve', (tasks) => ({ taskIds: tasks.map(({ id }) => id) })),
    what: 'marking it as dealt with',
    done: 'Marked as dealt with',
  },
  close: { request: onThread('close'), what: 'closing it as spam', done: 'Closed as spam' },
  startCar: {
    request: onThread('enquiries'),
    what: 'the second car',
    done: 'Asking about another car',
  },
  resumeQuestions: { request: choosing('questions', 'resume'), what: 'resuming the questions' },
  endQuestions: { request: choosing('questions', 'end'), what: 'ending the questions' },
  resumeTexts: { request: choosing('consent', 'resume'), what: 'resuming texts' },
  stopTexts: { request: choosing('consent', 'stop'), what: 'stopping texts' },
  makeDraft: { request: onThread('draft', (car) => ({ carId: car?.id })), what: 'the draft' },
  dropCar: {
    request: (car, thread) => onThread(`cars/${car.id}/drop`)(car, thread),
    what: 'dropping the car',
    done: 'Car dropped',
  },
  addPictures: {
    request: ({ listingId }) => ({ url: ENDPOINTS.staffListingAction(listingId, 'pictures') }),
    what: 'adding the pictures',
    done: 'Pictures added',
  },
  filePicture: {
    request: ({ id, ...data }) => ({ url: ENDPOINTS.filePicture(id), data }),
    what: 'filing the picture',
    done: 'Picture filed',
  },
  sendAgain: { request: onText('send-again'), what: 'sending the text again' },
  confirmText: { request: onText('confirm'), what: 'confirming the text' },
};

/** Key its component by the phone. */
export function useThread(phone) {
  const { currentData, error, refetch } = intakeApi.useIntakeThreadQuery(phone, SAFETY_POLL);
  const [send] = intakeApi.useChangeThreadMutation();
  const form = useForm({});
  const [pressed, setPressed] = useState(null);
  // An erased seller's thread must leave the screen, though the cache would keep showing it.
  const thread = error?.code === 'not_found' ? undefined : currentData;
  useFreshWhileSeen(refetch, (event) =>
    event.topic === 'thread'
      ? !event.phone || event.phone === phone
      : Boolean(thread?.listings.some(({ id }) => id === event.listingId)),
  );

  /** Resolves to the server's answer, or to undefined if there was none or it was a refusal. */
  async function run(name, target) {
    const { request, method = 'POST', what, done } = ACTIONS[name];
    const action = { subject: subjectOfThread(thread), what };
    let answer;
    const isSaved = await form.submit(async () => {
      setPressed({ name, target });
      answer = await send({ ...request(target, thread), method, action }).unwrap();
    });
    if (isSaved && done) showToast(done);
    return answer;
  }

  const actions = {
    run,
    isBusy: (name, target) =>
      form.busy && pressed?.name === name && (!target || pressed.target?.id === target.id),
    subject: thread && subjectOfThread(thread),
    failure: form.failure,
  };
  return { thread, error, refetch, actions };
}

/** A thread's texts, with the older ones that staff have asked for in front of the latest. */
export function useOlderTexts({ phone, messages: latest, olderCursor }) {
  const [fetchPage] = intakeApi.useLazyOlderTextsQuery();
  const form = useForm({});
  // It keeps the latest texts too, since new ones push those out of the thread's own reply.
  const [loaded, setLoaded] = useState(null);

  const latestIds = new Set(latest.map(({ id }) => id));
  const messages = [...(loaded?.messages ?? []).filter(({ id }) => !latestIds.has(id)), ...latest];
  const cursor = loaded ? loaded.cursor : olderCursor;

  const load = () =>
    form.submit(async () => {
      const { items, nextCursor } = await fetchPage({ phone, cursor }).unwrap();
      setLoaded({ messages: [...items, ...messages], cursor: nextCursor });
    });

  return { messages, older: cursor ? { load, busy: form.busy, failure: form.failure } : null };
}

const findProblems = ({ body }) => ({ body: !body.trim() && 'Type what the seller says' });

/**
 * The form of a text that staff send as if from a seller, to try the flow with the local gateway.
 * With no `from`, the server picks an unused number. `onSent` gets the thread's phone.
 */
export function usePracticeText(from, onSent) {
  const form = useForm({ from, body: '' });
  const [post] = intakeApi.useIntakePracticeTextMutation();

  const deliver = async (values) => onSent((await post(values).unwrap()).phone);

  return {
    form,
    send: () => form.submit(deliver, findProblems),
    sendPictures: () =>
      form.submit(({ body }) =>
        deliver({ from, body: body.trim() || 'Here are the photos', withPictures: true }),
      ),
  };
}
