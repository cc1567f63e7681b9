// Corrects a dealership's details.
import { DEALERSHIP_FIELDS } from '@dealer-car-buying/rules/dealerships';
import { useState } from 'react';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../services/toast';
import { checkWith } from '../../utils/fieldErrors';
import { joinFacts } from '../../utils/joinFacts';
import Banner from '../feedback/Banner';
import FormSheet from '../forms/FormSheet';
import DetailFields from './DetailFields';

export default function DetailsSheet({ dealership, onSave, onClose }) {
  const { name, licenceNumber, phone } = dealership;
  const stored = { name, licenceNumber, phone };
  const [opened] = useState(stored);
  const [seen, setSeen] = useState(stored);
  const form = useForm({ ...opened, phone: opened.phone ?? '' });

  /** Only what was edited is sent, so that a colleague's change to another field stands. */
  async function send(values) {
    const edits = Object.entries(values).filter(
      ([field, typed]) => typed !== (opened[field] ?? ''),
    );
    // A clash is shown with the colleague's values, so a second Save has seen them.
    const sent = form.failure?.code === 'edit_conflict' ? stored : seen;
    setSeen(sent);
    await onSave({ ...Object.fromEntries(edits), seen: sent });
  }

  async function save() {
    if (!(await form.submit(send, checkWith(DEALERSHIP_FIELDS)))) return;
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
      {form.failure?.code === 'edit_conflict' && (
        <Banner
          rounded
          tone="info"
          message={`It is now: ${joinFacts(name, licenceNumber, phone)}`}
        />
      )}
    </FormSheet>
  );
}
