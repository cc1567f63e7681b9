// Counts down to the close of quoting, and grows more urgent as that nears.
import { HOUR } from '@dealer-car-buying/rules/durations';
import { formatTimeLeft } from '@dealer-car-buying/rules/formats';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, Text } from 'react-native';
import { COLORS, TEXT } from '../../constants/theme';
import { useCountdown } from '../../hooks/useCountdown';
import Pill from '../display/Pill';

function toneFor(left) {
  if (left <= 0 || left > 6 * HOUR) return 'grey';
  return left > HOUR ? 'amber' : 'red';
}

export default function TimeLeft({ closesAt, pill = false, style }) {
  const reading = useCountdown(
    closesAt,
    (now) => `${formatTimeLeft(closesAt, now)}|${toneFor(Date.parse(closesAt) - now)}`,
  );
  const [label, tone] = reading.split('|');

  if (pill) return <Pill icon={Clock} label={label} tone={tone} style={style} />;
  return <Text style={[TEXT.caption, styles[tone], style]}>{label}</Text>;
}

const styles = StyleSheet.create({
  grey: { color: COLORS.textOnMuted },
  amber: { color: COLORS.warning, fontWeight: '600' },
  red: { color: COLORS.danger, fontWeight: '600' },
});
