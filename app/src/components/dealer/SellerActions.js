// A won car's seller, with the buttons that call them and finish the deal.
import { formatPhone } from '@dealer-car-buying/rules/formats';
import { isDealToDo } from '@dealer-car-buying/rules/quotes';
import Check from 'lucide-react-native/icons/check';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../constants/theme';
import { callingProps } from '../../services/calling';
import Button from '../controls/Button';
import IconRow from '../display/IconRow';
import Row from '../layout/Row';

export function CallButton({ listing: { seller, deal } }) {
  return (
    <Button
      compact
      variant={isDealToDo(deal) ? 'success' : 'secondary'}
      icon={Phone}
      title={formatPhone(seller.phone)}
      label={`Call ${formatPhone(seller.phone)}`}
      style={styles.snug}
      {...callingProps(seller.phone)}
    />
  );
}

export function CompleteButton({ listing, offline, onComplete }) {
  return (
    <Button
      compact
      variant="secondary"
      icon={Check}
      title="Mark Completed"
      disabled={offline}
      guardKey={listing.id}
      onPress={() => onComplete(listing)}
      style={styles.snug}
    />
  );
}

export default function SellerActions({ listing, style, ...completing }) {
  const { seller, deal } = listing;

  return (
    <View style={[styles.block, style]}>
      {seller ? (
        <IconRow icon={User} color={COLORS.text}>
          {seller.name}
        </IconRow>
      ) : (
        <Text style={TEXT.secondary}>The seller’s details are no longer available.</Text>
      )}
      {(seller || isDealToDo(deal)) && (
        <Row minWidth={140} style={styles.buttons}>
          {seller && <CallButton listing={listing} />}
          {isDealToDo(deal) && <CompleteButton listing={listing} {...completing} />}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 12 },
  buttons: { gap: SPACING.sm },
  snug: { paddingHorizontal: SPACING.xs, gap: SPACING.xs },
});
