// The buttons of a listing that has not been won: Quote, and beside it Pass and Skip, or Next car.
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import Button from '../controls/Button';
import CaptionedButton from './CaptionedButton';

/**
 * `onNext` is left out when there is no car to go on to. `followsAnother` says that this car has
 * just replaced another on the screen, so a double tap could land on its buttons.
 */
export default function DetailActions({
  listing,
  isOpen,
  offline,
  followsAnother,
  onQuote,
  onTogglePass,
  onNext,
}) {
  const { myQuote, passed } = listing;
  const canPass = isOpen && !myQuote;
  const offersNextCar = !canPass && Boolean(onNext);
  const guardKey = `${passed} ${myQuote?.amount} ${myQuote?.status}`;

  return (
    <View style={styles.row}>
      {canPass && (
        <Button
          variant="secondary"
          icon={passed ? Undo2 : EyeOff}
          title={passed ? 'Restore' : 'Pass'}
          disabled={offline}
          guardKey={guardKey}
          onPress={onTogglePass}
        />
      )}
      <Button
        variant={offersNextCar ? 'secondary' : 'primary'}
        title={myQuote && myQuote.status !== 'withdrawn' ? 'Raise quote' : 'Quote'}
        disabled={!isOpen || offline}
        guardKey={followsAnother ? guardKey : undefined}
        onPress={onQuote}
        style={styles.share}
      />
      {canPass && onNext && (
        <CaptionedButton icon={ArrowRight} caption="Skip" guardKey={guardKey} onPress={onNext} />
      )}
      {offersNextCar && (
        <Button
          icon={ArrowRight}
          title="Next car"
          guardKey={guardKey}
          onPress={onNext}
          style={styles.share}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 12 }, share: { flex: 1 } });
