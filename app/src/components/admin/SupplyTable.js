// Cars published against the dealerships that buy them, a row for each state or body type.
import { formatNumber } from '@dealer-car-buying/rules/formats';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../constants/theme';

const COLUMNS = { cars: 'Cars', quoted: 'Quoted', dealerships: 'Dealerships' };

/** Each of `rows` has the COLUMNS, and its name under `by`. */
export default function SupplyTable({ heading, by, rows }) {
  return (
    <View role="table" aria-label={`By ${heading.toLowerCase()}`}>
      <View role="row" style={[styles.row, styles.head]}>
        {[heading, ...Object.values(COLUMNS)].map((title, index) => (
          <Text key={title} role="columnheader" style={[TEXT.label, WIDTHS[index]]}>
            {title}
          </Text>
        ))}
      </View>
      {rows.map((row) => (
        <View key={row[by]} role="row" style={styles.row}>
          <Text role="rowheader" style={[TEXT.label, WIDTHS[0]]}>
            {row[by]}
          </Text>
          {Object.keys(COLUMNS).map((name, index) => {
            const isUnserved = name === 'dealerships' && row.cars > 0 && row.dealerships === 0;
            return (
              <Text
                key={name}
                role="cell"
                style={[styles.cell, WIDTHS[index + 1], isUnserved && styles.unserved]}
              >
                {isUnserved ? 'None' : formatNumber(row[name])}
              </Text>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const WIDTHS = [{ flex: 4 }, ...[2.6, 2.8, 4.2].map((flex) => ({ flex, textAlign: 'right' }))];

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
  },
  head: { backgroundColor: COLORS.muted },
  cell: { ...TEXT.secondary, color: COLORS.text },
  unserved: { color: COLORS.danger, fontWeight: '700' },
});
