// An open task in the seller's own words, with its remedy.
import { FACT_LABELS, formatFact } from '@dealer-car-buying/rules/carFacts';
import { joinFacts } from '../../utils/joinFacts';
import { canDraft, carName, carOf } from '../../utils/threads';
import CarPictures from './CarPictures';
import Notice from './Notice';

const REMEDIES = {
  wantsToWithdraw: ['openListing', 'dropCar'],
  withdrawalAnswer: ['openListing', 'dropCar'],
  secondThoughts: ['openListing', 'dropCar'],
  maybeStop: ['resumeTexts', 'stopTexts'],
  sendFailed: ['sendAgain'],
  sendUnknown: ['sendAgain', 'confirmText'],
  pictures: ['addPictures'],
  readyForDraft: ['showCar'],
  changedFact: ['openListing'],
  listingRequest: ['openListing'],
  vinPhoto: ['openListing'],
  dealerSilent: ['openListing'],
};

// Closing these would settle nothing: the car would still be ready, and the texts still paused.
const NEEDS_ITS_REMEDY = ['readyForDraft', 'maybeStop'];

function describeChange({ field, from, to }) {
  const shown = (value) =>
    value === null || value === undefined ? 'none' : formatFact(field, value);
  return `${FACT_LABELS[field]}: ${shown(from)} → ${shown(to)}`;
}

/** `cars` has `show(car)`, `openListing(car)` and `isShown(car)`. */
export default function TaskNotice({ thread, task, actions, cars, onAsk, meaning }) {
  const car = carOf(thread, task);
  const running = (title, name, target) => ({
    title,
    busy: actions.isBusy(name, target),
    onPress: () => actions.run(name, target),
  });
  const isAway = car && !cars.isShown(car);
  const offered = {
    openListing: car?.listingId &&
      !cars.isBeside(car) && { title: 'Open listing', onPress: () => cars.openListing(car) },
    showCar: isAway && { title: 'Show car', onPress: () => cars.show(car) },
    dropCar: car && canDraft(car) && { title: 'Drop car', onPress: () => onAsk('dropCar', car) },
    addPictures: car?.listingId && running('Add pictures', 'addPictures', car),
    resumeTexts: running('Resume texts', 'resumeTexts'),
    stopTexts: { title: 'Stop texts', onPress: () => onAsk('stopTexts') },
    sendAgain: running('Send again', 'sendAgain', task),
    confirmText: running('It arrived', 'confirmText', task),
  };
  const buttons = [
    ...(REMEDIES[task.kind] ?? []).map((name) => offered[name]),
    !NEEDS_ITS_REMEDY.includes(task.kind) && {
      title: 'Dealt with',
      onPress: () => actions.run('resolve', [task]),
    },
  ].filter(Boolean);
  const unfiled = car
    ? []
    : (thread.messages.find(({ id }) => id === task.messageId)?.pictures ?? []);

  return (
    <Notice
      title={task.label}
      quote={task.kind !== 'readyForDraft' && (task.text ?? task.note)}
      about={joinFacts(
        car && thread.cars.length > 1 && carName(car),
        task.change && describeChange(task.change),
      )}
      buttons={buttons}
      meaning={meaning}
    >
      <CarPictures thread={thread} pictures={unfiled} actions={actions} />
    </Notice>
  );
}
