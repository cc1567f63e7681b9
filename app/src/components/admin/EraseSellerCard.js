// Finds what is held on a seller's phone number, when they ask for it to be erased.
import { formatCount, formatPhone } from '@dealer-car-buying/rules/formats';
import { SELLER_FIELDS } from '@dealer-car-buying/rules/listingFields';
import { useRef, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { SPACING, TEXT } from '../../constants/theme';
import { useEraseSeller } from '../../hooks/admin/useOversight';
import { useForm } from '../../hooks/useForm';
import { checkWith } from '../../utils/forms';
import { joinFacts } from '../../utils/joinFacts';
import Button from '../controls/Button';
import Banner from '../feedback/Banner';
import ConfirmAction from '../feedback/ConfirmAction';
import Dialog from '../feedback/Dialog';
import NotLoaded from '../feedback/NotLoaded';
import UnknownOutcomes from '../feedback/UnknownOutcomes';
import TextField from '../forms/TextField';
import Card from '../layout/Card';

const EFFECTS =
  'Their name, number, texts and pictures, and all notes on their cars, are deleted for good. A draft is withdrawn. Quotes and deals stay on record.';

function Holdings({ phone, cars, messageCount, pictureCount }) {
  const counts = [formatCount(messageCount, 'text'), formatCount(pictureCount, 'picture')];

  return (
    <>
      <Text style={TEXT.secondary}>{joinFacts(formatPhone(phone), ...counts)}</Text>
      {cars.map(({ title, registration, status, obstacle }, index) =>
        obstacle ? (
          <Banner key={index} rounded tone="error" message={obstacle} detail={registration} />
        ) : (
          <Text key={index} style={TEXT.value}>
            {joinFacts(title, registration !== title && registration, status ?? 'not listed')}
          </Text>
        ),
      )}
    </>
  );
}

/** Names a seller and their cars before they are erased, or says why they cannot be yet. */
function ErasureDialog({ phone, onClose }) {
  const { holdings, error, refetch, erase } = useEraseSeller(phone);
  const isErased = useRef(false);
  const close = () => onClose({ isErased: isErased.current });
  const explaining = (title, content) => (
    <Dialog
      visible
      title={title}
      onClose={close}
      footer={<Button variant="secondary" title="Done" onPress={close} />}
    >
      {content}
    </Dialog>
  );

  if (!holdings)
    return explaining(phone, <NotLoaded error={error} onRetry={refetch} cardCount={1} />);
  const { names, cars, messageCount, version } = holdings;
  const seller = names.join(' / ') || formatPhone(holdings.phone);
  if (cars.some(({ obstacle }) => obstacle)) {
    return explaining(`${seller} cannot be erased yet`, <Holdings {...holdings} />);
  }

  const isUnknown = cars.length + messageCount === 0;
  return (
    <ConfirmAction
      title={`Erase ${seller}?`}
      message={
        isUnknown
          ? 'No text or listing has this number. Check it. Erasing still clears it from the history of any listing that once had it.'
          : EFFECTS
      }
      confirmTitle="Erase"
      guardKey={version}
      doneMessage="The seller was erased"
      action={async () => (isErased.current = Boolean(await erase()))}
      onClose={close}
    >
      {!isUnknown && <Holdings {...holdings} />}
    </ConfirmAction>
  );
}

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

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
