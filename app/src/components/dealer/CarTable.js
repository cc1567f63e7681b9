// My Quotes and Deal Done on a desk. The car leads each row, and the list gives the other columns:
// { title, flex, cell }, or with `width` in place of `flex` for one that holds a button.
import { carTitle, formatKilometres } from '@dealer-car-buying/rules/formats';
import { memo } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { COLORS, RADIUS, SPACING, TEXT } from '../../constants/theme';
import { subjectOfListing } from '../../utils/failures';
import { joinFacts } from '../../utils/joinFacts';
import Photo from '../display/Photo';
import UnknownOutcomes from '../feedback/UnknownOutcomes';
import { LatestNote } from './CarCard';

/** A cell's value, over a grey line that says more. */
export function Cell({ value, detail, strong = false }) {
  return (
    <>
      <Text numberOfLines={1} style={strong ? styles.strong : styles.value}>
        {value}
      </Text>
      {detail ? (
        <Text numberOfLines={1} style={styles.detail}>
          {detail}
        </Text>
      ) : null}
    </>
  );
}

function CarCell({ listing }) {
  const { photos, registration, state, odometerKm, note } = listing;
  const detail = joinFacts(registration, state, formatKilometres(odometerKm));

  return (
    <View style={styles.car}>
      <Photo url={photos[0]?.cardUrl} style={styles.photo} />
      <View style={styles.fill}>
        <Cell strong value={carTitle(listing)} detail={detail} />
        {note ? <LatestNote note={note} /> : null}
      </View>
    </View>
  );
}

const CAR = { title: 'Car', flex: 3.6, cell: (props) => <CarCell {...props} /> };

const cellsOf = (columns, draw) =>
  columns.map((column) => (
    <View key={column.title} style={{ flex: column.flex, width: column.width }}>
      {draw(column)}
    </View>
  ));

export function TableHead({ columns }) {
  return (
    <View style={[styles.cells, styles.head]}>
      {cellsOf([CAR, ...columns], ({ title }) => (
        <Text style={TEXT.label}>{title}</Text>
      ))}
    </View>
  );
}

export const TableRow = memo(function TableRow({ columns, onOpen, ...props }) {
  const draw = ({ cell }) => cell(props);
  const buttons = columns.filter(({ width }) => width);

  return (
    <View style={styles.row}>
      <View style={styles.split}>
        <Pressable
          role="button"
          onPress={() => onOpen(props.listing)}
          style={({ pressed, hovered }) => [
            styles.cells,
            styles.fill,
            (pressed || hovered) && styles.pointedAt,
          ]}
        >
          {cellsOf([CAR, ...columns.filter(({ flex }) => flex)], draw)}
        </Pressable>
        {buttons.length > 0 && (
          <View style={[styles.cells, styles.buttons]}>{cellsOf(buttons, draw)}</View>
        )}
      </View>
      <UnknownOutcomes subject={subjectOfListing(props.listing.id)} rounded={false} />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  split: { flexDirection: 'row' },
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  cells: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: SPACING.sm,
  },
  buttons: { paddingLeft: 0 },
  head: {
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: COLORS.muted,
  },
  pointedAt: { backgroundColor: COLORS.page },
  car: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  photo: { width: 72, height: 48, borderRadius: RADIUS.control },
  value: { ...TEXT.secondary, color: COLORS.text },
  strong: { ...TEXT.label, lineHeight: 20, color: COLORS.text },
  detail: TEXT.caption,
});
