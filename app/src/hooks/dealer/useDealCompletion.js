// Asks before marking a deal Completed, since it cannot be undone. Spread `dialog` on a ConfirmDialog.
import { carTitle } from '@dealer-car-buying/rules/formats';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { confirmByTouch } from '../../services/haptics';
import { showToast } from '../../services/toast';
import { completeDeal } from '../../store/listings/listingThunks';
import { useForm } from '../useForm';

export function useDealCompletion() {
  const dispatch = useDispatch();
  const [listing, setListing] = useState(null);
  const form = useForm({});

  function close() {
    setListing(null);
    form.reset({});
  }

  async function complete() {
    await dispatch(completeDeal(listing));
    confirmByTouch();
    showToast('Deal completed');
    close();
  }

  return {
    ask: setListing,
    dialog: {
      visible: listing !== null,
      title: 'Mark this deal Completed?',
      message: listing && `Do this once the ${carTitle(listing)} has been handed over.`,
      confirmTitle: 'Completed',
      cancelTitle: 'Not yet',
      busy: form.busy,
      error: form.failure,
      onConfirm: () => form.submit(complete),
      onCancel: close,
    },
  };
}
