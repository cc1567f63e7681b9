// Confirms an action and runs it, staying open on a refusal. Mount it only while it is asking.
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../services/toast';
import ConfirmDialog from './ConfirmDialog';

/** `action` rejects with any refusal. `doneMessage` is the toast that follows success. */
export default function ConfirmAction({ doneMessage, action, onClose, ...dialog }) {
  const form = useForm({});

  async function confirm() {
    if (!(await form.submit(action))) return;
    if (doneMessage) showToast(doneMessage);
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      danger
      busy={form.busy}
      error={form.failure}
      onConfirm={confirm}
      onCancel={onClose}
      {...dialog}
    />
  );
}
