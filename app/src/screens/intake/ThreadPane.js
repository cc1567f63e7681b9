// One seller's thread: their cars, what it asks of staff, the texts and the reply box.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../components/controls/Button';
import ErrorState from '../../components/feedback/ErrorState';
import NotLoaded from '../../components/feedback/NotLoaded';
import Sheet from '../../components/feedback/Sheet';
import CarAnswers from '../../components/intake/CarAnswers';
import CarBar from '../../components/intake/CarBar';
import ThreadDetailsSheet from '../../components/intake/ThreadDetailsSheet';
import ThreadNotices from '../../components/intake/ThreadNotices';
import ThreadQuestion from '../../components/intake/ThreadQuestion';
import { ButtonRow } from '../../components/layout/Row';
import ListingDialog from '../../components/listings/ListingDialog';
import { SPACING } from '../../constants/theme';
import { useKeyboardOpen } from '../../hooks/useLayout';
import { carName, carOf, carsInPlay } from '../../utils/threads';
import ChatPane from './ChatPane';

/** The two answers to a seller's waiting choice, each one press and one confirmation. */
function ChoiceActions({ listingId }) {
  // The question keeps its listing, should the seller go on to choose for another car.
  const [asking, setAsking] = useState(null);
  const asks = (name) => () => setAsking({ id: listingId, question: { name } });

  return (
    <>
      <ButtonRow>
        <Button compact title="Record acceptance" onPress={asks('accept')} />
        <Button
          compact
          variant="secondary"
          title="Dismiss"
          label="Dismiss choice"
          onPress={asks('dismissChoice')}
        />
      </ButtonRow>
      {asking && <ListingDialog {...asking} onClose={() => setAsking(null)} />}
    </>
  );
}

/**
 * `overlay` is what is open over the thread: `{ name: 'more' }`, `{ name: 'car', target }` or a
 * question. `beside` is given on a desk with a pane for one car: `{ car, show(car) }`.
 */
export default function ThreadPane({
  thread,
  error,
  refetch,
  actions,
  beside,
  overlay,
  onOverlay,
}) {
  const navigation = useNavigation();
  // The keyboard leaves a small phone room for the texts and the reply box only.
  const typing = useKeyboardOpen();

  if (error?.code === 'not_found') {
    return <ErrorState title="There is no thread with this number" />;
  }
  if (!thread)
    return <NotLoaded error={error} onRetry={refetch} cardCount={2} style={styles.loading} />;

  const open = (name, target) => onOverlay({ name, target });
  const close = () => onOverlay(null);
  const navigateTo = (id) => navigation.navigate('ListingEditor', { id });
  const isBeside = (car) => Boolean(car) && car.id === beside?.car?.id;
  const showBeside = (car) => {
    close();
    beside.show(car);
  };
  const cars = {
    isBeside,
    isShown: (car) => !beside || isBeside(car),
    show: beside ? showBeside : (car) => open('car', car),
    openListing: beside
      ? showBeside
      : (car) => {
          close();
          navigateTo(car.listingId);
        },
  };

  async function makeDraft(car) {
    const draft = await actions.run('makeDraft', car);
    if (draft) navigateTo(draft.id);
  }

  function drawOverlay({ name, target }) {
    if (name === 'more') {
      return (
        <ThreadDetailsSheet thread={thread} onClose={close} onShowCar={cars.show} onAsk={open} />
      );
    }
    if (name !== 'car') {
      return (
        <ThreadQuestion
          question={overlay}
          latest={thread.lastMessageId}
          actions={actions}
          onClose={close}
        />
      );
    }
    const car = carOf(thread, { carId: target.id });
    const footer = car?.listingId && !beside && (
      <Button variant="secondary" title="Open listing" onPress={() => cars.openListing(car)} />
    );
    return (
      car && (
        <Sheet visible title={carName(car)} footer={footer} onClose={close}>
          <CarAnswers
            thread={thread}
            car={car}
            actions={actions}
            onDrop={() => open('dropCar', car)}
          />
        </Sheet>
      )
    );
  }

  const { choice } = thread;
  const choiceActions = choice && !isBeside(carOf(thread, choice)) && (
    <ChoiceActions listingId={choice.listingId} />
  );

  return (
    <>
      {!typing && (
        <ScrollView tabIndex={0} style={styles.needs}>
          {!beside &&
            carsInPlay(thread).map((car, position) => (
              <CarBar
                key={car.id}
                car={car}
                position={position}
                busy={actions.isBusy('makeDraft', car)}
                onShow={() => cars.show(car)}
                onMakeDraft={() => makeDraft(car)}
                onOpenListing={() => cars.openListing(car)}
              />
            ))}
          <ThreadNotices {...{ thread, actions, cars, choiceActions }} onAsk={open} />
        </ScrollView>
      )}
      <ChatPane thread={thread} actions={actions} />
      {overlay && drawOverlay(overlay)}
    </>
  );
}

const styles = StyleSheet.create({
  loading: { padding: SPACING.md },
  needs: { flexGrow: 0, maxHeight: '50%' },
});
