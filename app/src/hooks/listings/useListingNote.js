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
    const send = () => act('notes', 'your note', { note: typed });
    const validate = () => ({ note: readField(STAFF_NOTE_FIELD, typed).error });
    if (await sending.submit(send, validate)) {
      dispatch(editsSaved({ id, savedId: id, sent: [{ key, typed }] }));
    }
  }

  function onChange(text) {
    sending.setErrors({});
    dispatch(text ? fieldEdited({ id, key, typed: text }) : editsDropped({ id, keys: [key] }));
  }

  const { busy, failure, errors } = sending;
  return { save, busy, failure, field: { value: typed, error: errors.note, onChange } };
}
