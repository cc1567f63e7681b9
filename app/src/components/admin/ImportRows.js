// Some rows of an imported file, each with its line and any problem, a screenful at a time.
import { formatNumber } from '@dealer-car-buying/rules/formats';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../constants/theme';
import Button from '../controls/Button';
import Card from '../layout/Card';

const ROWS_AT_A_TIME = 20;

export default function ImportRows({ title, subtitle, rows }) {
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  if (rows.length === 0) return null;

  return (
    <Card title={`${title} (${formatNumber(rows.length)})`} subtitle={subtitle}>
      <View role="list">
        {rows.slice(0, limit).map(({ line, name, problem }) => (
          <View key={line} role="listitem" style={styles.row}>
            <Text style={styles.line}>Line {line}</Text>
            <View style={styles.words}>
              <Text style={TEXT.value}>{name || 'No name'}</Text>
              {problem ? <Text style={styles.problem}>{problem}</Text> : null}
            </View>
          </View>
        ))}
      </View>
      {rows.length > limit && (
        <Button variant="secondary" title="Show more" onPress={() => setLimit(limit * 3)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
  line: { ...TEXT.secondary, minWidth: 64 },
  words: { flex: 1, gap: 2 },
  problem: { ...TEXT.secondary, color: COLORS.danger },
});
