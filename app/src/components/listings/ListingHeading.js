// A listing's cover photo beside its title, registration and status.
import { carTitle } from '@dealer-car-buying/rules/formats';
import { StyleSheet, Text, View } from 'react-native';
import { RADIUS, SPACING, TEXT } from '../../constants/theme';
import { joinFacts } from '../../utils/joinFacts';
import Photo from '../display/Photo';
import ListingStatus from './ListingStatus';

export default function ListingHeading({ listing }) {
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

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  photo: { width: 96, height: 72, borderRadius: RADIUS.control },
  words: { flex: 1, gap: SPACING.xs - 1 },
});
