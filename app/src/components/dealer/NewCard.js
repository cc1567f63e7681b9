// A car that awaits a quote: bold with a dot until it has been read, with Star and Pass.
import { carTitle, formatDollars } from '@dealer-car-buying/rules/formats';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { SPACING, TEXT } from '../../constants/theme';
import { useCarChanges } from '../../hooks/dealer/useCarChanges';
import CaptionedButton from './CaptionedButton';
import CarCard from './CarCard';
import { ConditionFlags } from './Condition';
import StarButton from './StarButton';
import TimeLeft from './TimeLeft';

const PASS = { caption: 'Pass', verb: 'Pass on', icon: EyeOff };
const RESTORE = { caption: 'Restore', verb: 'Restore', icon: Undo2 };

function NewCard({ listing, tile, offline, onOpen }) {
  const { togglePass } = useCarChanges();
  const { id, unread, passed, starred, askingPrice, closesAt } = listing;
  const { verb, ...passLook } = passed ? RESTORE : PASS;
  const guardKey = `${id} ${passed}`;

  const buttons = (
    <>
      <StarButton
        listing={listing}
        label={`${starred ? 'Unstar' : 'Star'} ${carTitle(listing)}`}
        offline={offline}
        guardKey={guardKey}
      />
      <CaptionedButton
        {...passLook}
        label={`${verb} ${carTitle(listing)}`}
        disabled={offline}
        guardKey={guardKey}
        style={passed && styles.wider}
        onPress={() => togglePass(listing)}
      />
    </>
  );

  return (
    <CarCard listing={listing} tile={tile} quiet={!unread} onOpen={onOpen} corner={buttons}>
      <View style={[styles.figures, { marginRight: passed ? 80 : 70 }]}>
        <View style={styles.price}>
          <Text style={[styles.amount, !unread && styles.read]}>{formatDollars(askingPrice)}</Text>
          <TimeLeft closesAt={closesAt} />
        </View>
        <ConditionFlags listing={listing} />
      </View>
    </CarCard>
  );
}

export default memo(NewCard);

const styles = StyleSheet.create({
  figures: { minHeight: 40, justifyContent: 'flex-end', gap: 2 },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  amount: { ...TEXT.title, lineHeight: 22 },
  read: { fontWeight: '500' },
  wider: { paddingHorizontal: SPACING.xs },
});
