// Confirms an action and runs it, staying open on a refusal. Mount it only while it is asking.
import { readField } from '@dealer-car-buying/rules/fields';
import { REASON_FIELD } from '@dealer-car-buying/rules/listingFields';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../services/toast';
import TextField from '../forms/TextField';
import ConfirmDialog from './ConfirmDialog';

/**
 * `action` rejects with any refusal. With `reason` set to 'required' or 'optional', the dialog asks
 * for one and `action` gets { reason }. `doneMessage` is the toast that follows success.
 */
export default function ConfirmAction({
  reason,
  doneMessage,
  action,
  onClose,
  children,
  ...dialog
}) {
  const form = useForm(reason ? { reason: '' } : {});
  const required = reason === 'required';
  const validate = (values) => ({
    reason: readField({ ...REASON_FIELD, required }, values.reason).error,
  });

  async function confirm() {
    if (!(await form.submit(action, validate))) return;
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
    >
      {children}
      {reason && (
        <TextField
          autoFocus
          label={required ? 'Reason' : 'Reason (optional)'}
          onSubmitEditing={confirm}
          {...form.field('reason')}
        />
      )}
    </ConfirmDialog>
  );
}
