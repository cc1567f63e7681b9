// A dealership's details as fields, and the sheet that corrects them.
import { DEALERSHIP_FIELDS } from '@dealer-car-buying/rules/dealerships';
import { useState } from 'react';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../services/toast';
import { checkWith } from '../../utils/forms';
import { joinFacts } from '../../utils/joinFacts';
import Banner from '../feedback/Banner';
import FormSheet from '../forms/FormSheet';
import TextField from '../forms/TextField';
import Row from '../layout/Row';

/** A dealership's name, licence number and phone. */
export function DetailFields({ form }) {
  return (
    <>
      <TextField label="Dealership name" autoCapitalize="words" {...form.field('name')} />
      <Row minWidth={220}>
        <TextField label="Licence number" kind="code" {...form.field('licenceNumber')} />
        <TextField
          label="Phone (optional)"
          kind="phone"
          hint="Texted to a seller who accepts their offer"
          {...form.field('phone')}
        />
      </Row>
    </>
  );
}

export default function DetailsSheet({ dealership, onSave, onClose }) {
  const { name, licenceNumber, phone } = dealership;
  const stored = { name, licenceNumber, phone };
  const [atOpening] = useState(stored);
  const [seen, setSeen] = useState(stored);
  const form = useForm({ ...atOpening, phone: atOpening.phone ?? '' });

  /** Only what was edited is sent, so that a colleague's change to another field stands. */
  async function send(values) {
    const edits = Object.entries(values).filter(
      ([field, typed]) => typed !== (atOpening[field] ?? ''),
    );
    // A clash shows the colleague's values, so the next Save counts them as seen.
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
