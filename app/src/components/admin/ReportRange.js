// Chooses the report's days: a usual range in one tap, or any two dates.
import { formatDay } from '@dealer-car-buying/rules/formats';
import { readRange, usualRanges } from '@dealer-car-buying/rules/report';
import { useState } from 'react';
import { useForm } from '../../hooks/useForm';
import ChipRow from '../controls/ChipRow';
import FormSheet from '../forms/FormSheet';
import TextField from '../forms/TextField';

const OTHER = 'Other days';

function DatesSheet({ days, onChange, onClose }) {
  const form = useForm({ from: formatDay(days.from), to: formatDay(days.to) });
  const choose = (typed) => onChange(readRange(typed).values);
  const show = async () =>
    (await form.submit(choose, (typed) => readRange(typed).errors)) && onClose();

  return (
    <FormSheet title={OTHER} form={form} submitTitle="Show" onSubmit={show} onClose={onClose}>
      <TextField label="First day" onSubmitEditing={show} {...form.field('from')} />
      <TextField label="Last day" onSubmitEditing={show} {...form.field('to')} />
    </FormSheet>
  );
}

export default function ReportRange({ today, days, onChange }) {
  const [typing, setTyping] = useState(false);
  const ranges = usualRanges(today);
  const labels = Object.keys(ranges);
  const isShown = (label) => ranges[label].from === days.from && ranges[label].to === days.to;

  return (
    <>
      <ChipRow
        wrap
        label="Days"
        options={[...labels, OTHER].map((label) => ({ value: label, label }))}
        value={labels.find(isShown) ?? OTHER}
        onChange={(label) => (label === OTHER ? setTyping(true) : onChange(ranges[label]))}
      />
      {typing && <DatesSheet days={days} onChange={onChange} onClose={() => setTyping(false)} />}
    </>
  );
}
