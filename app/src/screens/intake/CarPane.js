// Beside a thread on a desk: one of the seller's cars, as their answers or, once drafted, its listing.
import CarIcon from 'lucide-react-native/icons/car';
import FilePlus from 'lucide-react-native/icons/file-plus';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../components/controls/Button';
import ChipRow from '../../components/controls/ChipRow';
import EmptyState from '../../components/feedback/EmptyState';
import CarAnswers from '../../components/intake/CarAnswers';
import { CarStage } from '../../components/intake/CarBar';
import PaneBar from '../../components/intake/PaneBar';
import { COLORS, SPACING } from '../../constants/theme';
import { canDraft, carName, carsInPlay, plateOf } from '../../utils/threads';
import ListingPane from '../listings/ListingPane';

export default function CarPane({ thread, car, actions, onShow, onOverlay }) {
  if (!car) {
    return (
      <EmptyState
        icon={CarIcon}
        title="No car yet"
        hint="It shows here once the seller texts a rego."
      />
    );
  }
  const offered = thread.cars.filter((each) => each === car || carsInPlay(thread).includes(each));
  const open = (name) => () => onOverlay({ name, target: car });

  return (
    <>
      {offered.length > 1 && (
        <ChipRow
          wrap
          label="Car"
          options={offered.map((each) => ({ label: carName(each), value: each }))}
          value={car}
          onChange={onShow}
          style={styles.cars}
        />
      )}
      {car.listingId ? (
        <>
          {Object.keys(car.sources).length > 0 && (
            <Button
              compact
              variant="link"
              icon={MessageSquareQuote}
              title="The seller's answers"
              onPress={open('car')}
            />
          )}
          <ListingPane key={car.listingId} id={car.listingId} narrow />
        </>
      ) : (
        <>
          <PaneBar title={car.title} detail={plateOf(car)}>
            <View>
              <CarStage car={car} />
            </View>
          </PaneBar>
          <ScrollView tabIndex={0} contentContainerStyle={styles.answers}>
            <CarAnswers thread={thread} car={car} actions={actions} onDrop={open('dropCar')} />
          </ScrollView>
          {canDraft(car) && (
            <View style={styles.foot}>
              <Button
                icon={FilePlus}
                variant={car.stage === 'ready' ? 'primary' : 'secondary'}
                title="Make draft"
                guardKey={car.id}
                busy={actions.isBusy('makeDraft', car)}
                onPress={() => actions.run('makeDraft', car)}
              />
            </View>
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cars: { paddingHorizontal: 12, borderBottomWidth: 1, borderBottomColor: COLORS.border },
  answers: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, gap: SPACING.sm },
  foot: { padding: 12, borderTopWidth: 1, borderTopColor: COLORS.border },
});
