// Asks before an action that is hard to undo, and shows the refusal if it fails.
import { Text } from 'react-native';
import { TEXT } from '../../constants/theme';
import Button from '../controls/Button';
import Row from '../layout/Row';
import Dialog from './Dialog';
import FailureBanner from './FailureBanner';

/** `guardKey` is anything else that the answer depends on. A change to it guards the button. */
export default function ConfirmDialog({
  visible,
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  danger = false,
  busy = false,
  error,
  guardKey = '',
  onConfirm,
  onCancel,
  children,
}) {
  const buttons = (
    <Row>
      <Button variant="secondary" title={cancelTitle} guardKey="" onPress={() => onCancel()} />
      <Button
        variant={danger ? 'danger' : 'primary'}
        title={confirmTitle}
        guardKey={`${title} ${confirmTitle} ${guardKey}`}
        busy={busy}
        onPress={() => onConfirm()}
      />
    </Row>
  );

  return (
    <Dialog visible={visible} title={title} onClose={() => onCancel()} footer={buttons}>
      {message ? <Text style={TEXT.body}>{message}</Text> : null}
      {children}
      <FailureBanner error={error} />
    </Dialog>
  );
}
