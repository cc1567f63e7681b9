// Changes the name that colleagues and staff see.
import { DISPLAY_NAME_FIELD } from '@dealer-car-buying/rules/accounts';
import { useForm } from '../../hooks/useForm';
import { checkWith } from '../../utils/fieldErrors';
import FormSheet from '../forms/FormSheet';
import TextField from '../forms/TextField';

const check = checkWith({ displayName: { ...DISPLAY_NAME_FIELD, required: true } });

export default function NameSheet({ displayName, onSave, onClose }) {
  const form = useForm({ displayName });
  const save = async () => (await form.submit(onSave, check)) && onClose();

  return (
    <FormSheet title="Change name" form={form} submitTitle="Save" onSubmit={save} onClose={onClose}>
      <TextField
        label="Name"
        autoComplete="name"
        onSubmitEditing={save}
        {...form.field('displayName')}
      />
    </FormSheet>
  );
}
