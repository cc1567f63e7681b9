// The head and the rows of the table of dealerships on a desk.
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { COLORS, RADIUS, SPACING, TEXT } from '../../constants/theme';
import { describeProfile } from '../../utils/buyingProfile';
import DealershipName from '../display/DealershipName';
import Pill from '../display/Pill';

const NAME_SHARE = 3;

const COLUMNS = [
  { key: 'licenceNumber', title: 'Licence', flex: 1.4 },
  { key: 'states', title: 'States', flex: 1.6 },
  { key: 'bodyTypes', title: 'Body types', flex: 2.4 },
  { key: 'makes', title: 'Makes', flex: 2 },
];

export function DealershipTableHead() {
  return (
    <View aria-hidden style={[styles.row, styles.head]}>
      <Text style={[TEXT.label, { flex: NAME_SHARE }]}>Dealership</Text>
      {COLUMNS.map(({ title, flex }) => (
        <Text key={title} style={[TEXT.label, { flex }]}>
          {title}
        </Text>
      ))}
    </View>
  );
}

export function DealershipTableRow({ dealership, onPress }) {
  const cells = { ...dealership, ...describeProfile(dealership) };

  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ hovered, pressed }) => [styles.row, (hovered || pressed) && styles.pointedAt]}
    >
      <View style={{ flex: NAME_SHARE, gap: SPACING.xs }}>
        <DealershipName name={dealership.name} status={dealership.status} />
        {dealership.neverSignedIn && <Pill label="Never signed in" tone="amber" />}
      </View>
      {COLUMNS.map(({ key, flex }) => (
        <Text key={key} numberOfLines={2} style={[styles.cell, { flex }]}>
          {cells[key]}
        </Text>
      ))}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  head: {
    minHeight: 44,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: COLORS.muted,
  },
  pointedAt: { backgroundColor: COLORS.chosenWash },
  cell: { ...TEXT.secondary, color: COLORS.textOnMuted },
});
