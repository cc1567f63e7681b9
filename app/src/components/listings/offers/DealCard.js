// The deal that ended a listing: with whom, for how much, and how it went.
import { formatDollars, formatMoment } from '@dealer-car-buying/rules/formats';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Handshake from 'lucide-react-native/icons/handshake';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, Text } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../../constants/theme';
import DealershipName from '../../display/DealershipName';
import IconRow from '../../display/IconRow';
import Pill from '../../display/Pill';
import FormSection from '../../forms/FormSection';

function pillOf({ completedAt, fellThroughAt }) {
  if (fellThroughAt) return { label: 'Fell through', tone: 'red' };
  return completedAt
    ? { label: 'Completed', tone: 'green' }
    : { label: 'Awaiting handover', tone: 'amber' };
}

export default function DealCard({ deal }) {
  const { amount, acceptedAt, completedAt, fellThroughAt, fellThroughReason } = deal;

  return (
    <FormSection title="Deal" aside={<Pill {...pillOf(deal)} />} style={styles.section}>
      <Text style={TEXT.headline}>{formatDollars(amount)}</Text>
      <DealershipName name={deal.dealershipName} status={deal.dealershipStatus} />
      <IconRow icon={Handshake}>Accepted {formatMoment(acceptedAt)}</IconRow>
      {completedAt ? (
        <IconRow icon={CircleCheck}>Completed {formatMoment(completedAt)}</IconRow>
      ) : null}
      {fellThroughAt ? (
        <IconRow icon={Undo2} color={COLORS.danger}>
          Fell through {formatMoment(fellThroughAt)}
          {fellThroughReason && `: ${fellThroughReason}`}
        </IconRow>
      ) : null}
    </FormSection>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
