// Confirms an action, with a reason if it takes one. Mount it only while it is asking.
import { readField } from '@dealer-car-buying/rules/fields';
import { REASON_FIELD } from '@dealer-car-buying/rules/listingFields';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../services/toast';
import ConfirmDialog from '../feedback/ConfirmDialog';
import TextField from '../forms/TextField';

/** `reason` is 'required' or 'optional'. `onAct` gets { reason } and rejects with any refusal. */
export default function ActionDialog({ reason, doneMessage, onAct, onClose, children, ...dialog }) {
  const form = useForm(reason ? { reason: '' } : {});
  const required = reason === 'required';
  const validate = (values) => ({
    reason: readField({ ...REASON_FIELD, required }, values.reason).error,
  });

  async function confirm() {
    if (!(await form.submit(onAct, validate))) return;
    showToast(doneMessage);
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
