// A listing's status as a pill, or how far its deal has come, followed by what it needs from staff.
import { ATTENTION_LABELS, dealStageAt } from '@dealer-car-buying/rules/attention';
import { formatTimeLeft } from '@dealer-car-buying/rules/formats';
import { isQuotingOpen } from '@dealer-car-buying/rules/quotes';
import { REFUSALS } from '@dealer-car-buying/rules/refusals';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useCountdown } from '../../hooks/useCountdown';
import { useServerNow } from '../../hooks/useServerNow';
import Pill from '../display/Pill';

export const STATUS_PILLS = {
  draft: { label: 'Draft', tone: 'grey' },
  verified: { label: 'Verified', tone: 'amber' },
  open: { label: 'Open', tone: 'blue' },
  accepted: { label: 'Accepted', tone: 'green' },
  expired: { label: 'Expired', tone: 'grey' },
  withdrawn: { label: 'Withdrawn', tone: 'red' },
};

const DEAL_PILLS = {
  awaitingHandover: { label: 'Awaiting handover', tone: 'amber' },
  late: { label: 'Stalled', tone: 'red' },
  completed: { label: 'Completed', tone: 'green', icon: Check },
  fellThrough: { label: 'Fell through', tone: 'grey' },
};

export function DealPill({ deal }) {
  return <Pill {...DEAL_PILLS[dealStageAt(deal, useServerNow())]} />;
}

/** How long an open listing still takes quotes. It goes inside a Text. */
export function QuotingTimeLeft({ listing }) {
  return useCountdown(listing.closesAt, (now) =>
    isQuotingOpen(listing, now)
      ? formatTimeLeft(listing.closesAt, now)
      : REFUSALS.quoting_closed.message,
  );
}

export default function ListingStatus({ listing: { status, hasChoice, attention, deal } }) {
  return (
    <View style={styles.pills}>
      {deal ? <DealPill deal={deal} /> : <Pill {...STATUS_PILLS[status]} />}
      {hasChoice && status === 'open' && <Pill label="Choice waiting" tone="green" />}
      {attention && attention !== 'handover_late' ? (
        <Pill label={ATTENTION_LABELS[attention]} tone="amber" icon={Flag} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
