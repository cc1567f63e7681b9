// Sets or lifts the most that a manager may quote on one car.
import { QUOTE_LIMIT_FIELD } from '@dealer-car-buying/rules/dealerRequests';
import { formatNumber } from '@dealer-car-buying/rules/formats';
import { useForm } from '../../hooks/useForm';
import { checkWith } from '../../utils/forms';
import FormSheet from '../forms/FormSheet';
import TextField from '../forms/TextField';

const check = checkWith({ quoteLimit: QUOTE_LIMIT_FIELD });

export default function QuoteLimitSheet({ member, onSave, onClose }) {
  const form = useForm({ quoteLimit: member.quoteLimit ? formatNumber(member.quoteLimit) : '' });
  const save = async () =>
    (await form.submit((values) => onSave(member, values), check)) && onClose();

  return (
    <FormSheet
      title={`Limit for ${member.displayName}`}
      form={form}
      submitTitle="Save"
      onSubmit={save}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label="Quote limit"
        kind="number"
        placeholder="No limit"
        hint="The most, in dollars, that they may quote on one car. Leave it empty for no limit. Quotes that are already in still stand."
        onSubmitEditing={save}
        {...form.field('quoteLimit')}
      />
    </FormSheet>
  );
}
