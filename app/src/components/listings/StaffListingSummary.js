// The card that heads a listing: the car, its status, and where its sale stands.
import { formatCount, formatMoment, formatNumber } from '@dealer-car-buying/rules/formats';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, RADIUS, SPACING, TEXT } from '../../constants/theme';
import IconRow from '../display/IconRow';
import Card from '../layout/Card';
import ListingHeading from './ListingHeading';
import { QuotingTimeLeft } from './ListingStatus';

const FIGURES = { canSee: 'can see it', opened: 'opened', passed: 'passed', quoted: 'quoted' };

/** How far a published listing went: who can see it, and how many opened it, passed and quoted. */
function Reach({ reach }) {
  const unreached = reach.routed - reach.canSee;

  return (
    <>
      <View role="list" aria-label="Dealerships reached" style={styles.figures}>
        {Object.entries(FIGURES).map(([name, label]) => (
          <View
            key={name}
            accessible
            role="listitem"
            aria-label={`${reach[name]} ${label}`}
            style={styles.figure}
          >
            <Text style={TEXT.title}>{formatNumber(reach[name])}</Text>
            <Text style={styles.label}>{label}</Text>
          </View>
        ))}
      </View>
      {unreached > 0 && (
        <Text style={TEXT.caption}>
          {`It also matches ${formatCount(unreached, 'dealership')} where nobody has signed in, or that no longer trade${unreached === 1 ? 's' : ''}.`}
        </Text>
      )}
    </>
  );
}

export default function StaffListingSummary({ listing, brief = false, children }) {
  const { status, closesAt, publishedAt, reach } = listing;

  return (
    <Card>
      <ListingHeading listing={listing} />
      {status === 'open' && (
        <IconRow icon={Clock}>
          <QuotingTimeLeft listing={listing} /> · {formatMoment(closesAt)}
        </IconRow>
      )}
      {publishedAt && !brief ? (
        <IconRow icon={Send}>Published {formatMoment(publishedAt)}</IconRow>
      ) : null}
      {reach && !brief ? <Reach reach={reach} /> : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.muted,
  },
  figure: { flex: 1, alignItems: 'center' },
  label: { ...TEXT.caption, color: COLORS.textOnMuted },
});
