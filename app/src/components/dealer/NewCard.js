// A car that awaits a quote: bold until it has been read, with a button to pass or bring it back.
import { carTitle } from '@dealer-car-buying/rules/formats';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING, TEXT } from '../../constants/theme';
import Button from '../controls/Button';
import CarCard from './CarCard';
import Figure from './Figure';
import TimeLeft from './TimeLeft';

const PASS = { title: 'Pass', verb: 'Pass on', icon: EyeOff, width: 84 };
const RESTORE = { title: 'Restore', verb: 'Restore', icon: Undo2, width: 104 };

function NewCard({ listing, tile, offline, onOpen, onToggle }) {
  const { fontScale } = useWindowDimensions();
  const { title, verb, icon, width } = listing.passed ? RESTORE : PASS;
  const toggle = (
    <Button
      compact
      variant="quiet"
      icon={icon}
      title={title}
      label={`${verb} ${carTitle(listing)}`}
      disabled={offline}
      onPress={() => onToggle(listing)}
      style={styles.toggle}
    />
  );

  return (
    <CarCard listing={listing} tile={tile} quiet={!listing.unread} onOpen={onOpen} actions={toggle}>
      <View style={[styles.figures, { paddingRight: width * fontScale }]}>
        <Figure
          label="Asking"
          amount={listing.askingPrice}
          textStyle={listing.unread ? TEXT.title : styles.readPrice}
        />
        <TimeLeft closesAt={listing.closesAt} style={styles.time} />
      </View>
    </CarCard>
  );
}

export default memo(NewCard);

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  readPrice: { ...TEXT.title, fontWeight: '500' },
  time: { alignSelf: 'center' },
  toggle: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs },
});
