// Corrects a dealership's details.
import { DEALERSHIP_FIELDS } from '@dealer-car-buying/rules/dealerships';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../services/toast';
import { checkWith } from '../../utils/fieldErrors';
import FormSheet from '../forms/FormSheet';
import DetailFields from './DetailFields';

export default function DetailsSheet({
  dealership: { name, licenceNumber, phone },
  onSave,
  onClose,
}) {
  const form = useForm({ name, licenceNumber, phone: phone ?? '' });

  async function save() {
    if (!(await form.submit(onSave, checkWith(DEALERSHIP_FIELDS)))) return;
    showToast('Details saved');
    onClose();
  }

  return (
    <FormSheet
      title="Edit details"
      form={form}
      submitTitle="Save"
      onSubmit={save}
      onClose={onClose}
    >
      <DetailFields form={form} />
    </FormSheet>
  );
}
