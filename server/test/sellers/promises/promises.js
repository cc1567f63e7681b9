// The conversation's four promises. Each takes a seller, their thread before and after, and the act between.
import assert from 'node:assert/strict';
import { formatFact } from '@dealer-car-buying/rules/carFacts';
import { LAPSE_AFTER } from '@dealer-car-buying/rules/conversation';
import { ownCar } from './sellers.js';

/** The kinds of task that each remedy may end. A seller's own text can also take away a task's cause. */
const REMEDIES = {
  reply: ['question', 'message', 'unclear'],
  draft: ['readyForDraft', 'unclear'],
  consent: ['optedOut', 'maybeStop'],
  text: ['unclear', 'maybeStop', 'whichCar', 'readyForDraft'],
};

const isUnfinished = ({ stage }) => stage === 'asking' || stage === 'confirming';
const isNewIn =
  (list) =>
  ({ id }) =>
    !list.some((old) => old.id === id);

const newTexts = (before, after, direction) =>
  after.messages.filter(isNewIn(before.messages)).filter((text) => text.direction === direction);

const isSilenced = ({ optedOut, paused, tasks }) =>
  optedOut || paused || tasks.some(({ kind }) => kind === 'tooManyReplies');

function nothingGoesUnheard({ before, after, act }) {
  const [text] = newTexts(before, after, 'in');
  const hasTask = after.tasks.some(({ messageId }) => messageId === text?.id);
  if (act.isForStaff) assert.ok(hasTask, 'a text for staff opened no task');
  if (act.isAnswer && !isSilenced(after)) {
    assert.ok(hasTask || newTexts(before, after, 'out').length, 'a text had no reply and no task');
  }
  const mayEnd = REMEDIES[act.remedy ?? (text && 'text')] ?? [];
  for (const { id, kind } of before.tasks.filter(isNewIn(after.tasks))) {
    assert.ok(act.shownIds?.includes(id) || mayEnd.includes(kind), `a task (${kind}) ended unseen`);
  }
}

function checkCar(seller, car, old, replies) {
  const { truth, slips, pictureWidth } = ownCar(seller, car) ?? { truth: {}, slips: [] };
  const isConfirmed = car.stage === 'ready' || Boolean(car.listingId);
  for (const [name, value] of Object.entries({ ...truth, name: seller.name })) {
    const held = car.facts[name];
    const mayBeLacking = !isConfirmed || name === 'vin';
    const isAllowed =
      held === value ||
      (held === undefined && mayBeLacking) ||
      (!isConfirmed && slips.includes(held));
    assert.ok(
      isAllowed,
      `${truth.registration} is ${car.stage} with ${name} ${held}, not ${value}`,
    );
    if (replies !== null && ![undefined, held].includes(old?.facts[name])) {
      assert.ok(
        replies.includes(formatFact(name, held)),
        `a change of ${name} was not repeated back`,
      );
    }
  }
  for (const { width } of car.pictures) assert.equal(width, pictureWidth, "another car's picture");
}

function noFactChangesUnseen({ seller, before, after, act }) {
  const replies = isSilenced(after)
    ? null
    : newTexts(before, after, 'out')
        .map(({ body }) => body)
        .join();
  for (const car of after.cars) {
    const old = before.cars.find(({ id }) => id === car.id);
    checkCar(seller, car, old, replies);
    if (car.stage === 'ready' && old?.stage !== 'ready')
      assert.equal(act.text, 'YES', 'a car is ready unconfirmed');
  }
  const plates = after.cars.map(({ facts }) => facts.registration).filter(Boolean);
  assert.equal(new Set(plates).size, plates.length, 'one car became two');
}

function itIsSomebodysMove({ after, act }) {
  for (const car of after.cars) {
    if (car.stage === 'ready' || ['draft', 'verified'].includes(car.listingStatus)) {
      assert.equal(after.queue, 'reply', `a ${car.stage} car is not before staff`);
    }
    if (!isUnfinished(car)) continue;
    assert.ok(after.queue, 'an unfinished car is in no queue');
    assert.ok(after.question, 'an unfinished car has no question');
    assert.ok(!(act.waited > LAPSE_AFTER), 'an unfinished car has no end');
  }
  if (after.tasks.length || after.paused) assert.equal(after.queue, 'reply');
}

function onlyTheSellerSilencesUs({ seller, before, after }) {
  assert.equal(after.optedOut, seller.hasStopped, 'consent is not what the seller asked for');
  const sent = newTexts(before, after, 'out');
  if (after.optedOut) {
    assert.deepEqual(
      sent.map(({ body }) => /opted out/.test(body)),
      before.optedOut ? [] : [true],
      'a text followed STOP',
    );
  }
  if (after.paused)
    assert.ok(
      sent.every(({ authorName }) => authorName),
      'a text broke a pause',
    );
}

export const PROMISES = [
  nothingGoesUnheard,
  noFactChangesUnseen,
  itIsSomebodysMove,
  onlyTheSellerSilencesUs,
];
