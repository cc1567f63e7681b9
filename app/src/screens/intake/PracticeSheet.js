// Lets staff play a seller: a new one, or the seller of `thread`.
import Images from 'lucide-react-native/icons/images';
import { Text } from 'react-native';
import Button from '../../components/controls/Button';
import FailureBanner from '../../components/feedback/FailureBanner';
import Sheet from '../../components/feedback/Sheet';
import TextField from '../../components/forms/TextField';
import { TEXT } from '../../constants/theme';
import { usePracticeText } from '../../hooks/intake/useThread';
import { sellerTitle } from '../../utils/threads';

export default function PracticeSheet({ thread, onSent, onClose }) {
  const { form, send, sendPictures } = usePracticeText(thread?.phone, (phone) => {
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
      <TextField
        autoFocus
        label="The seller's text"
        placeholder={thread ? undefined : 'Selling my car, rego ABC123'}
        hint="It is handled like a real text, and marked as practice with your name."
        enterKeyHint="send"
        onSubmitEditing={send}
        {...form.field('body')}
        error={form.errors.body ?? form.errors.from}
      />
      {thread && (
        <Button
          compact
          variant="secondary"
          icon={Images}
          title="Send sample pictures"
          disabled={form.busy}
          onPress={sendPictures}
        />
      )}
      <FailureBanner error={form.failure} onRetry={send} />
    </Sheet>
  );
}
