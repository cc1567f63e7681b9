// Staff's list on a desk: a white panel with a pale head and a row for each listing.
import { carTitle, formatKilometres, formatMoment } from '@dealer-car-buying/rules/formats';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { COLORS, RADIUS, SHADOWS, SPACING, TEXT } from '../../../constants/theme';
import { joinFacts } from '../../../utils/joinFacts';
import DealershipName from '../../display/DealershipName';
import Photo from '../../display/Photo';
import List from '../../lists/List';
import ListingStatus, { QuotingTimeLeft } from '../ListingStatus';
import { askingPriceOf, offersOf, sellerPhoneOf } from './listingLines';

function Lines({ first, second }) {
  return (
    <View style={styles.lines}>
      <Text numberOfLines={1} style={styles.first}>
        {first || '–'}
      </Text>
      {second ? (
        <Text numberOfLines={1} style={styles.second}>
          {second}
        </Text>
      ) : null}
    </View>
  );
}

function CarCell({ listing }) {
  const { photos, registration, state, odometerKm } = listing;
  const distance = odometerKm !== null && formatKilometres(odometerKm);

  return (
    <View style={styles.car}>
      <Photo url={photos[0]?.cardUrl} style={styles.photo} />
      <Lines first={carTitle(listing)} second={joinFacts(registration, state, distance)} />
    </View>
  );
}

function OffersCell({ listing }) {
  const { status, dealershipName, dealershipStatus } = listing;

  return (
    <>
      <Lines
        first={offersOf(listing)}
        second={status === 'open' && <QuotingTimeLeft listing={listing} />}
      />
      {dealershipName ? (
        <DealershipName name={dealershipName} status={dealershipStatus} textStyle={styles.second} />
      ) : null}
    </>
  );
}

const COLUMNS = [
  { title: 'Car', flex: 3, cell: (listing) => <CarCell listing={listing} /> },
  {
    title: 'Seller',
    flex: 1.5,
    cell: (listing) => <Lines first={listing.seller?.name} second={sellerPhoneOf(listing)} />,
  },
  { title: 'Asking', flex: 0.9, cell: (listing) => <Lines first={askingPriceOf(listing)} /> },
  { title: 'Offers', flex: 2.3, cell: (listing) => <OffersCell listing={listing} /> },
  { title: 'Status', flex: 1.9, cell: (listing) => <ListingStatus listing={listing} /> },
  {
    title: 'Created',
    flex: 1.4,
    cell: ({ createdAt }) => <Text style={styles.second}>{formatMoment(createdAt)}</Text>,
  },
];

const cellsOf = (draw) =>
  COLUMNS.map((column) => (
    <View key={column.title} style={{ flex: column.flex }}>
      {draw(column)}
    </View>
  ));

export default function ListingTable({ onOpen, ...list }) {
  const drawRow = (listing) => (
    <Pressable
      role="button"
      onPress={() => onOpen(listing)}
      style={({ pressed, hovered }) => [styles.row, (pressed || hovered) && styles.pointedAt]}
    >
      {cellsOf(({ cell }) => cell(listing))}
    </Pressable>
  );

  return (
    <View style={styles.panel}>
      <View style={[styles.row, styles.head]}>
        {cellsOf(({ title }) => (
          <Text style={TEXT.label}>{title}</Text>
        ))}
      </View>
      <List {...list} gap={0} renderItem={drawRow} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...SHADOWS.card,
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
  },
  head: { paddingVertical: 12, backgroundColor: COLORS.muted },
  pointedAt: { backgroundColor: COLORS.page },
  car: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  photo: { width: 64, height: 48, borderRadius: RADIUS.control },
  lines: { flexShrink: 1 },
  first: { ...TEXT.label, lineHeight: 20, color: COLORS.text },
  second: { ...TEXT.secondary, fontWeight: '400' },
});
