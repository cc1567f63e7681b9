// A dealership's stored name, with a pill beside it when it no longer trades.
import { StyleSheet, Text, View } from 'react-native';
import { SPACING, TEXT } from '../../constants/theme';
import Pill from './Pill';

const INACTIVE_PILLS = {
  closed: { label: 'Closed', tone: 'red' },
  suspended: { label: 'Suspended', tone: 'amber' },
};

export default function DealershipName({ name, status, textStyle }) {
  const pill = INACTIVE_PILLS[status];

  return (
    <View style={styles.row}>
      <Text style={[styles.name, textStyle]}>{name}</Text>
      {pill && <Pill {...pill} style={styles.pill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  name: { ...TEXT.value, flexShrink: 1 },
  pill: { alignSelf: 'center' },
});
