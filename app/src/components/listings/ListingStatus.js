// A listing's status as a pill, followed by whatever needs staff's attention.
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import Pill from '../display/Pill';

export const STATUS_PILLS = {
  draft: { label: 'Draft', tone: 'grey' },
  verified: { label: 'Verified', tone: 'amber' },
  open: { label: 'Open', tone: 'blue' },
  accepted: { label: 'Accepted', tone: 'green' },
  expired: { label: 'Expired', tone: 'grey' },
  withdrawn: { label: 'Withdrawn', tone: 'red' },
};

export default function ListingStatus({ listing }) {
  const { status, hasChoice, flagged, deal } = listing;
  const { fellThroughAt } = deal ?? listing;

  return (
    <View style={styles.pills}>
      <Pill {...STATUS_PILLS[status]} />
      {hasChoice && status === 'open' && <Pill label="Choice waiting" tone="green" />}
      {flagged && <Pill label="Flagged" tone="red" icon={Flag} />}
      {fellThroughAt ? <Pill label="Fell through" tone="red" /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
