// A won car's seller, with the buttons that call them and finish the deal.
import { formatPhone } from '@dealer-car-buying/rules/formats';
import Check from 'lucide-react-native/icons/check';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, Text, View } from 'react-native';
import { SPACING, TEXT } from '../../constants/theme';
import { callingProps } from '../../services/calling';
import Button from '../controls/Button';
import Avatar from '../display/Avatar';
import Row from '../layout/Row';

export default function SellerActions({ listing, offline, onComplete, style }) {
  const { seller, deal } = listing;
  const isToDo = !deal.completedAt && !deal.fellThroughAt;

  return (
    <View style={[styles.block, style]}>
      {seller ? (
        <View style={styles.seller}>
          <Avatar name={seller.name} />
          <View style={styles.name}>
            <Text style={TEXT.caption}>Seller</Text>
            <Text style={TEXT.value}>{seller.name}</Text>
          </View>
        </View>
      ) : (
        <Text style={TEXT.secondary}>The seller’s details are no longer available.</Text>
      )}
      {(seller || isToDo) && (
        <Row minWidth={140} style={styles.buttons}>
          {seller && (
            <Button
              compact
              variant={isToDo ? 'primary' : 'secondary'}
              icon={Phone}
              title={formatPhone(seller.phone)}
              label={`Call ${formatPhone(seller.phone)}`}
              {...callingProps(seller.phone)}
            />
          )}
          {isToDo && (
            <Button
              compact
              variant="secondary"
              icon={Check}
              title="Mark Completed"
              disabled={offline}
              onPress={() => onComplete(listing)}
              style={styles.complete}
            />
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 12 },
  seller: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { flex: 1 },
  buttons: { gap: SPACING.sm },
  complete: { paddingHorizontal: SPACING.xs, gap: SPACING.xs },
});
