// Lets staff play a seller: a new one, or the seller of `thread`.
import { formatPhone } from '@dealer-car-buying/rules/formats';
import { Text } from 'react-native';
import Button from '../../components/controls/Button';
import FailureBanner from '../../components/feedback/FailureBanner';
import Sheet from '../../components/feedback/Sheet';
import TextField from '../../components/forms/TextField';
import { TEXT } from '../../constants/theme';
import { usePracticeText } from '../../hooks/usePracticeText';
import { sellerTitle } from '../../utils/threads';

// Among the mobile numbers that Australia reserves for fiction.
const FICTIONAL_PHONES = ['+61491579455', '+61491579760', '+61491579212', '+61491578888'];

const unusedPhone = (taken) => FICTIONAL_PHONES.find((phone) => !taken.includes(phone)) ?? '';

export default function PracticeSheet({ thread, takenPhones, onSent, onClose }) {
  const from = thread?.phone ?? formatPhone(unusedPhone(takenPhones));
  const { form, send } = usePracticeText(from, (phone) => {
    onClose();
    onSent?.(phone);
  });
  const lastAsked = thread?.messages.findLast(({ direction }) => direction === 'out');

  return (
    <Sheet
      visible
      title={thread ? `Practice text from ${sellerTitle(thread)}` : 'New practice seller'}
      onClose={onClose}
      footer={<Button title="Send practice text" busy={form.busy} onPress={send} />}
    >
      {lastAsked && <Text style={TEXT.secondary}>{`Our last text: “${lastAsked.body}”`}</Text>}
      {!thread && <TextField label="Seller's mobile" kind="phone" {...form.field('from')} />}
      <TextField
        autoFocus
        label="The seller's text"
        placeholder={thread ? undefined : 'Selling my car, rego ABC123'}
        hint="It is handled like a real text, and marked as practice with your name."
        enterKeyHint="send"
        onSubmitEditing={send}
        {...form.field('body')}
        error={form.errors.body ?? (thread && form.errors.from)}
      />
      <FailureBanner error={form.failure} onRetry={send} />
    </Sheet>
  );
}
