// A note being written on a listing. Like an edit, it is kept on the device until it is saved.
import { readField } from '@dealer-car-buying/rules/fields';
import { STAFF_NOTE_FIELD } from '@dealer-car-buying/rules/listingFields';
import { useDispatch, useSelector } from 'react-redux';
import { editsDropped, editsSaved, fieldEdited, selectEdits } from '../../store/listingEditsSlice';
import { useForm } from '../useForm';
import { useListingAction } from './useStaffListing';

const key = 'note';

export function useListingNote(id) {
  const dispatch = useDispatch();
  const act = useListingAction(id);
  const sending = useForm({ note: '' });
  const typed = useSelector((state) => selectEdits(state, id)[key]?.typed ?? '');

  async function save() {
    const clear = () => dispatch(editsSaved({ id, savedId: id, sent: [{ key, typed }] }));
    // The outcome may be learnt after this screen has gone, and a saved note must not wait to be sent.
    const send = () =>
      act('notes', 'your note', { note: typed }).then(clear, (refusal) => {
        refusal.settled?.then((isSaved) => isSaved && clear());
        throw refusal;
      });
    const validate = () => ({ note: readField(STAFF_NOTE_FIELD, typed).error });
    await sending.submit(send, validate);
  }

  function onChange(text) {
    sending.setErrors({});
    dispatch(text ? fieldEdited({ id, key, typed: text }) : editsDropped({ id, keys: [key] }));
  }

  const { busy, failure, errors } = sending;
  return { save, busy, failure, field: { value: typed, error: errors.note, onChange } };
}
