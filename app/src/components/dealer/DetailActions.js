// The buttons of a listing that has not been won: Quote, and beside it Pass and Skip, or Next car.
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import Button from '../controls/Button';
import CaptionedButton from './CaptionedButton';

/**
 * `onNext` is left out when there is no car to go on to. `isGuarded` says that this car took
 * another's place under the finger.
 */
export default function DetailActions({
  listing,
  isOpen,
  offline,
  isGuarded,
  onQuote,
  onToggle,
  onNext,
}) {
  const { myQuote, passed } = listing;
  const canPass = isOpen && !myQuote;
  const leadsOn = !canPass && Boolean(onNext);
  const meaning = `${passed} ${myQuote?.amount} ${myQuote?.status}`;

  return (
    <View style={styles.row}>
      {canPass && (
        <Button
          variant="secondary"
          icon={passed ? Undo2 : EyeOff}
          title={passed ? 'Restore' : 'Pass'}
          disabled={offline}
          meaning={meaning}
          onPress={onToggle}
        />
      )}
      <Button
        variant={leadsOn ? 'secondary' : 'primary'}
        title={myQuote && myQuote.status !== 'withdrawn' ? 'Raise quote' : 'Quote'}
        disabled={!isOpen || offline}
        meaning={isGuarded ? meaning : undefined}
        onPress={onQuote}
        style={styles.share}
      />
      {canPass && onNext && (
        <CaptionedButton icon={ArrowRight} caption="Skip" meaning={meaning} onPress={onNext} />
      )}
      {leadsOn && (
        <Button
          icon={ArrowRight}
          title="Next car"
          meaning={meaning}
          onPress={onNext}
          style={styles.share}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 12 }, share: { flex: 1 } });
