// Erases what is held on a seller's phone number, when they ask for that.
import { formatCount } from '@dealer-car-buying/rules/formats';
import { SELLER_FIELDS } from '@dealer-car-buying/rules/listingFields';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../services/toast';
import { checkWith } from '../../utils/fieldErrors';
import Button from '../controls/Button';
import ConfirmAction from '../feedback/ConfirmAction';
import TextField from '../forms/TextField';
import Card from '../layout/Card';

const PHONE_FIELD = { ...SELLER_FIELDS.phone, required: true };

export default function EraseSellerCard({ onErase }) {
  const form = useForm({ phone: '' });
  const [phone, setPhone] = useState(null);

  const ask = () =>
    form.submit((typed) => setPhone(typed.phone.trim()), checkWith({ phone: PHONE_FIELD }));

  async function erase() {
    const { listingCount, messageCount } = await onErase({ phone });
    form.reset({ phone: '' });
    showToast(
      listingCount + messageCount === 0
        ? `Nothing was held on ${phone}`
        : `Erased ${formatCount(messageCount, 'text')} and the seller of ${formatCount(listingCount, 'listing')}`,
    );
  }

  return (
    <Card
      title="Erase a seller"
      subtitle="For a seller who asks for their personal details to be deleted."
      style={styles.card}
    >
      <TextField
        label="Seller’s phone"
        kind="phone"
        onSubmitEditing={ask}
        {...form.field('phone')}
      />
      <Button variant="danger" title="Erase seller" onPress={ask} />
      {phone && (
        <ConfirmAction
          title={`Erase ${phone}?`}
          message="Their name, phone number, texts and the pictures that they sent are deleted for good. Their cars’ quotes and deals stay on record."
          confirmTitle="Erase"
          action={erase}
          onClose={() => setPhone(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
