// A ConfirmDialog that runs its request, stays open on a refusal and closes on success.
import { useForm } from '../../hooks/useForm';
import ConfirmDialog from './ConfirmDialog';

export default function ConfirmAction({ action, onClose, ...dialog }) {
  const request = useForm({});

  return (
    <ConfirmDialog
      {...dialog}
      visible
      busy={request.busy}
      error={request.failure}
      onConfirm={async () => (await request.submit(action)) && onClose()}
      onCancel={onClose}
    />
  );
}
