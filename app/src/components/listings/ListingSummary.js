// The card that heads a listing: the car, its status, and where its sale stands.
import { carTitle, formatCount, formatMoment } from '@dealer-car-buying/rules/formats';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import { StyleSheet, Text, View } from 'react-native';
import { RADIUS, SPACING, TEXT } from '../../constants/theme';
import { joinFacts } from '../../utils/joinFacts';
import IconRow from '../display/IconRow';
import Photo from '../display/Photo';
import Card from '../layout/Card';
import ListingStatus from './ListingStatus';
import TimeLeft from './TimeLeft';

export function ListingHeading({ listing }) {
  const { registration, state, bodyType, photos } = listing;
  const title = carTitle(listing);

  return (
    <View style={styles.heading}>
      <Photo url={photos[0]?.cardUrl} style={styles.photo} />
      <View style={styles.words}>
        <Text style={TEXT.title}>{title}</Text>
        <Text style={TEXT.secondary}>
          {joinFacts(registration !== title && registration, state, bodyType) || 'No details yet'}
        </Text>
        <ListingStatus listing={listing} />
      </View>
    </View>
  );
}

export default function ListingSummary({ listing, brief = false, children }) {
  const { status, closesAt, publishedAt, routedCount } = listing;

  return (
    <Card>
      <ListingHeading listing={listing} />
      {status === 'open' && (
        <IconRow icon={Clock}>
          <TimeLeft listing={listing} /> · {formatMoment(closesAt)}
        </IconRow>
      )}
      {publishedAt && !brief ? (
        <IconRow icon={Send}>
          Sent to {formatCount(routedCount, 'dealership')} · {formatMoment(publishedAt)}
        </IconRow>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  photo: { width: 96, height: 72, borderRadius: RADIUS.control },
  words: { flex: 1, gap: SPACING.xs - 1 },
});
