// The report's figures: how far cars got, three tiles, and supply against dealerships.
import {
  formatDay,
  formatDollars,
  formatDuration,
  formatNumber,
} from '@dealer-car-buying/rules/formats';
import { STAGE_LABELS } from '@dealer-car-buying/rules/report';
import { STATE_CODES } from '@dealer-car-buying/rules/states';
import Clock from 'lucide-react-native/icons/clock';
import Handshake from 'lucide-react-native/icons/handshake';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, RADIUS, SHADOWS, SPACING, TEXT } from '../../constants/theme';
import ChipRow from '../controls/ChipRow';
import Card from '../layout/Card';
import Row from '../layout/Row';
import SupplyTable from './SupplyTable';

const STATE_OPTIONS = [undefined, ...STATE_CODES].map((value) => ({
  value,
  label: value ?? 'All',
}));

/** Plain bars, to the scale of the longest. Each of `bars` is `{ label, count }`. */
function Bars({ bars }) {
  const longest = Math.max(1, ...bars.map(({ count }) => count));

  return (
    <View role="list" style={styles.bars}>
      {bars.map(({ label, count }) => (
        <View key={label} role="listitem" style={styles.barRow}>
          <Text style={styles.barLabel}>{label}</Text>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * count) / longest}%` }]} />
          </View>
          <Text style={styles.barCount}>{formatNumber(count)}</Text>
        </View>
      ))}
    </View>
  );
}

/** A filled tile with an icon, a large number and its label. */
function CountTile({ icon: Icon, count, label }) {
  return (
    <View style={styles.tile}>
      <View style={styles.top}>
        <Icon aria-hidden size={24} color={COLORS.textOnBrand} />
        <Text style={styles.count}>{count}</Text>
      </View>
      <Text style={styles.label}>{label}</Text>
    </View>
  );
}

export default function ReportFigures({ report }) {
  const { from, to, medianMsToPublish: median, quotesPerCar, acceptedValue } = report;
  const [state, setState] = useState();
  const byBodyType = state
    ? report.byStateAndBodyType.filter((row) => row.state === state)
    : report.byBodyType;

  return (
    <>
      <Card title="Cars" subtitle={`${formatDay(from)} to ${formatDay(to)}, on Sydney’s clock`}>
        <Bars
          bars={Object.entries(STAGE_LABELS).map(([name, label]) => ({
            label,
            count: report[name],
          }))}
        />
      </Card>
      <Row minWidth={150}>
        <CountTile
          icon={Clock}
          count={median === null ? '–' : formatDuration(median)}
          label="Median time to publish"
        />
        <CountTile icon={Tag} count={quotesPerCar?.toFixed(1) ?? '–'} label="Quotes a car" />
        <CountTile icon={Handshake} count={formatDollars(acceptedValue)} label="Offers accepted" />
      </Row>
      <Row minWidth={320}>
        <Card title="By state" subtitle="Cars published, and the dealerships that buy there today">
          <SupplyTable heading="State" by="state" rows={report.byState} />
        </Card>
        <Card title="By body type">
          <ChipRow label="State" options={STATE_OPTIONS} value={state} onChange={setState} />
          <SupplyTable heading="Body type" by="bodyType" rows={byBodyType} />
        </Card>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...SHADOWS.card,
    flexGrow: 1,
    padding: SPACING.md,
    gap: SPACING.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: COLORS.slate,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  count: { ...TEXT.headline, flex: 1, textAlign: 'right', color: COLORS.textOnBrand },
  label: { ...TEXT.label, color: COLORS.textOnBrand },
  bars: { gap: 12, paddingVertical: SPACING.xs },
  barRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  barLabel: { ...TEXT.label, minWidth: 88 },
  track: { flex: 1, borderRadius: SPACING.xs, overflow: 'hidden', backgroundColor: COLORS.muted },
  bar: { height: 20, backgroundColor: COLORS.accent },
  barCount: { ...TEXT.value, minWidth: 64, textAlign: 'right' },
});
