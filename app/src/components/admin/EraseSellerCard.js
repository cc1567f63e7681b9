// Finds what is held on a seller's phone number, when they ask for it to be erased.
import { SELLER_FIELDS } from '@dealer-car-buying/rules/listingFields';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useForm } from '../../hooks/useForm';
import { checkWith } from '../../utils/fieldErrors';
import Button from '../controls/Button';
import UnknownOutcomes from '../feedback/UnknownOutcomes';
import TextField from '../forms/TextField';
import Card from '../layout/Card';
import ErasureDialog from './ErasureDialog';

const check = checkWith({ phone: { ...SELLER_FIELDS.phone, required: true } });

export default function EraseSellerCard() {
  const form = useForm({ phone: '' });
  const [phone, setPhone] = useState(null);
  const ask = () => form.submit((typed) => setPhone(typed.phone.trim()), check);

  function close({ isErased } = {}) {
    if (isErased) form.reset({ phone: '' });
    setPhone(null);
  }

  return (
    <Card
      title="Erase a seller"
      subtitle="For a seller who asks for their personal details to be deleted. You are shown who it is first."
      style={styles.card}
    >
      {!phone && <UnknownOutcomes subject="erasure" />}
      <TextField
        label="Seller’s phone"
        kind="phone"
        onSubmitEditing={ask}
        {...form.field('phone')}
      />
      <Button variant="danger" title="Erase seller" onPress={ask} />
      {phone && <ErasureDialog phone={phone} onClose={close} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
