// A seller's choice that waits for staff, in the seller's own words.
import { formatMoment } from '@dealer-car-buying/rules/formats';
import { StyleSheet, Text, View } from 'react-native';
import { BANNER_TONES, COLORS, SPACING, TEXT } from '../../constants/theme';
import { joinFacts } from '../../utils/joinFacts';
import Button from '../controls/Button';

export default function ChoiceNotice({ choice, car, onRecord, onDismiss }) {
  return (
    <View role="status" style={styles.notice}>
      <View>
        <Text style={styles.title}>{`The seller chose offer ${choice.offerNumber}`}</Text>
        <Text selectable numberOfLines={4} style={TEXT.body}>{`“${choice.text}”`}</Text>
        <Text style={styles.when}>{joinFacts(car, formatMoment(choice.at))}</Text>
      </View>
      <View style={styles.buttons}>
        <Button compact title="Record acceptance" onPress={onRecord} style={styles.record} />
        <Button compact variant="secondary" title="Dismiss" onPress={onDismiss} />
      </View>
    </View>
  );
}

const { color, backgroundColor } = BANNER_TONES.success;

const styles = StyleSheet.create({
  notice: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: 10, backgroundColor },
  title: { ...TEXT.label, color },
  when: { ...TEXT.caption, color: COLORS.textOnMuted },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  record: { flexGrow: 1 },
});
