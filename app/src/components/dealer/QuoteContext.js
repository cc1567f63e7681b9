// The car, its figures and its condition, small enough to stay in view above the keypad.
import { carTitle } from '@dealer-car-buying/rules/formats';
import { standingAmount } from '@dealer-car-buying/rules/quotes';
import { StyleSheet, Text, View } from 'react-native';
import { RADIUS, SPACING, TEXT } from '../../constants/theme';
import Photo from '../display/Photo';
import Card from '../layout/Card';
import { ConditionTiles } from './Condition';
import Figure from './Figure';

export default function QuoteContext({ listing }) {
  const current = standingAmount(listing.myQuote);

  return (
    <Card style={styles.card}>
      <View style={styles.car}>
        <Photo url={listing.photos[0]?.cardUrl} style={styles.photo} />
        <View style={styles.words}>
          <Text numberOfLines={1} style={TEXT.button}>
            {carTitle(listing)}
          </Text>
          <View style={styles.figures}>
            <Figure label="Asking price" amount={listing.askingPrice} />
            {current !== null && <Figure label="Current quote" amount={current} />}
          </View>
        </View>
      </View>
      <ConditionTiles listing={listing} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10 },
  car: { flexDirection: 'row', gap: 12 },
  photo: { width: 88, minHeight: 62, maxHeight: 72, borderRadius: RADIUS.control },
  words: { flex: 1, gap: SPACING.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
});
