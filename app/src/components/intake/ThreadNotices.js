// What a thread asks of staff: a waiting choice, each open task, and texts or questions on hold.
import { FACT_LABELS, formatFact } from '@dealer-car-buying/rules/carFacts';
import { formatMoment } from '@dealer-car-buying/rules/formats';
import { StyleSheet, View } from 'react-native';
import { joinFacts } from '../../utils/joinFacts';
import { canDraft, carName, carOf } from '../../utils/threads';
import Banner from '../feedback/Banner';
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

/**
 * An open task in the seller's own words, with its remedy. `cars` has `show(car)`,
 * `openListing(car)` and `isShown(car)`.
 */
function TaskNotice({ thread, task, actions, cars, onAsk, guardKey }) {
  const car = carOf(thread, task);
  const running = (title, name, target) => ({
    title,
    busy: actions.isBusy(name, target),
    onPress: () => actions.run(name, target),
  });
  const isOutOfSight = car && !cars.isShown(car);
  const offered = {
    openListing: car?.listingId &&
      !cars.isBeside(car) && { title: 'Open listing', onPress: () => cars.openListing(car) },
    showCar: isOutOfSight && { title: 'Show car', onPress: () => cars.show(car) },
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
      guardKey={guardKey}
    >
      <CarPictures thread={thread} pictures={unfiled} actions={actions} />
    </Notice>
  );
}

/** `choiceActions` is left out where the choice is already shown beside the thread. */
export default function ThreadNotices({ thread, actions, cars, choiceActions, onAsk }) {
  const { choice, tasks, paused, questionsHeld } = thread;
  // A notice that comes or goes moves the others.
  const guardKey = [
    Boolean(choiceActions),
    thread.cars.length,
    ...tasks.map(({ id }) => id),
  ].join();
  const button = (title, name) => ({
    title,
    busy: actions.isBusy(name),
    onPress: () => actions.run(name),
  });

  return (
    <>
      {choice && choiceActions && (
        <Notice
          tone="success"
          title={`The seller chose offer ${choice.offerNumber}`}
          quote={choice.text}
          about={joinFacts(
            thread.listings.find(({ id }) => id === choice.listingId)?.title,
            formatMoment(choice.at),
          )}
        >
          <View style={styles.wholeLine}>{choiceActions}</View>
        </Notice>
      )}
      {tasks.map((task) => (
        <TaskNotice key={task.id} {...{ thread, task, actions, cars, onAsk, guardKey }} />
      ))}
      {paused && !tasks.some(({ kind }) => kind === 'maybeStop') && (
        <Notice
          title="Automatic texts are paused"
          guardKey={guardKey}
          buttons={[
            button('Resume texts', 'resumeTexts'),
            { title: 'Stop texts', onPress: () => onAsk('stopTexts') },
          ]}
        />
      )}
      {questionsHeld && !paused && (
        <Notice
          tone="info"
          title="Our questions are on hold"
          guardKey={guardKey}
          buttons={[button('Resume', 'resumeQuestions'), button('End', 'endQuestions')]}
        />
      )}
      {thread.closed && (
        <Banner tone="info" message="Closed as spam. It gets no automatic texts." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wholeLine: { width: '100%' },
});
