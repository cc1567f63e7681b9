// Says what the member's filter hides, and offers to pass on all of it, or to undo that.
import { describeFilter } from '@dealer-car-buying/rules/filter';
import { formatCount } from '@dealer-car-buying/rules/formats';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, LAYOUT, RADIUS, TEXT } from '../../constants/theme';
import { joinFacts } from '../../utils/joinFacts';
import Button from '../controls/Button';

function headline(hiddenCount, passed) {
  if (passed) return `Passed on ${passed.count ? formatCount(passed.count, 'car') : 'the rest'}`;
  if (hiddenCount === undefined) return 'Your filter is on';
  return `Your filter hides ${hiddenCount ? formatCount(hiddenCount, 'car') : 'no cars'}`;
}

/** `saved` is from useSavedFilter. `onPassRest` is left out when that cannot be done. */
export default function FilterStrip({ saved, hiddenCount, onPassRest }) {
  const { filter, busy, passed, undoPassRest } = saved;
  const action = passed
    ? { title: 'Undo', onPress: undoPassRest }
    : hiddenCount > 0 && onPassRest && { title: 'Pass the rest', onPress: onPassRest };

  return (
    <View style={styles.strip}>
      <View role="status" style={styles.words}>
        <Text style={[TEXT.label, styles.ink]}>{headline(hiddenCount, passed)}</Text>
        <Text numberOfLines={1} style={[TEXT.caption, styles.ink]}>
          {joinFacts(...describeFilter(filter))}
        </Text>
      </View>
      {action && <Button compact variant="quiet" busy={busy} guardKey={action.title} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.chosenWash,
  },
  words: { flex: 1 },
  ink: { color: COLORS.chosen },
});
