// What a listing needs from staff, each with its remedies.
import { ATTENTION_LABELS } from '@dealer-car-buying/rules/attention';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../constants/theme';
import { needsOf } from '../../utils/attentionWording';
import Button from '../controls/Button';
import DealershipName from '../display/DealershipName';
import Pill from '../display/Pill';

function Need({ need: { reason, words, dealership, remedies }, guardKey, onRemedy }) {
  return (
    <View style={styles.need}>
      <View style={styles.wrapping}>
        <Pill label={ATTENTION_LABELS[reason]} tone="amber" style={styles.pill} />
        {dealership && (
          <DealershipName
            name={dealership.dealershipName}
            status={dealership.dealershipStatus}
            textStyle={TEXT.label}
          />
        )}
      </View>
      <Text style={styles.words}>{words}</Text>
      <View style={styles.wrapping}>
        {remedies.map((remedy, index) => (
          <Button
            key={remedy.title}
            compact
            variant={index === 0 ? 'primary' : 'secondary'}
            title={remedy.title}
            guardKey={guardKey}
            onPress={() => onRemedy(remedy)}
          />
        ))}
      </View>
    </View>
  );
}

export default function AttentionNeeds({ listing, onRemedy }) {
  return needsOf(listing).map((need, index) => (
    <Need key={need.key} need={need} guardKey={`${listing.id} ${index}`} onRemedy={onRemedy} />
  ));
}

const styles = StyleSheet.create({
  need: { gap: SPACING.sm },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  pill: { alignSelf: 'center' },
  words: { ...TEXT.secondary, color: COLORS.slate },
});
