// The short forms about one listing: a note, completing the deal, a problem, and asking to withdraw.
import {
  COMPLETION_FIELDS,
  NOTE_FIELD,
  PROBLEM_REASONS,
  REQUEST_NOTE_FIELD,
} from '@dealer-car-buying/rules/dealerRequests';
import { readFields } from '@dealer-car-buying/rules/fields';
import { carTitle, formatDollars } from '@dealer-car-buying/rules/formats';
import { useState } from 'react';
import { Text } from 'react-native';
import { TEXT } from '../../constants/theme';
import { useCarChanges } from '../../hooks/dealer/useCarChanges';
import { useForm } from '../../hooks/useForm';
import { confirmByTouch } from '../../services/haptics';
import { showToast } from '../../services/toast';
import FormSheet from '../forms/FormSheet';
import SelectField from '../forms/SelectField';
import TextField from '../forms/TextField';

const REASON_FIELD = { label: 'Reason', required: true, read: (value) => ({ value }) };
const REASONS = Object.entries(PROBLEM_REASONS).map(([value, label]) => ({ value, label }));

/** Each is named after its change in the store. A field is its rule, and the props of its input. */
const FORMS = {
  addNote: () => ({
    title: 'Add a note',
    about: 'Everyone at your dealership sees it, and nobody else.',
    fields: { body: [NOTE_FIELD, { label: 'Note', multiline: true, autoFocus: true }] },
    submitTitle: 'Save note',
    done: 'Note saved',
  }),
  completeDeal: ({ deal, ...car }) => ({
    ...(deal.completedAt
      ? { title: 'Purchase details', submitTitle: 'Save', done: 'Details saved' }
      : {
          title: 'Mark this deal Completed?',
          about: `Do this once the ${carTitle(car)} has been handed over.`,
          submitTitle: 'Completed',
          done: 'Deal completed',
        }),
    initial: deal,
    fields: {
      pricePaid: [
        COMPLETION_FIELDS.pricePaid,
        {
          kind: 'number',
          label: 'Price paid (optional)',
          hint: `Left blank, your records show the winning quote, ${formatDollars(deal.amount)}.`,
        },
      ],
      stockNumber: [
        COMPLETION_FIELDS.stockNumber,
        { kind: 'code', label: 'Stock number (optional)' },
      ],
    },
  }),
  reportProblem: () => ({
    title: 'Report a problem',
    about: 'The operator follows it up, and you will see here how it ended.',
    fields: {
      reason: [REASON_FIELD, { label: 'Reason', options: REASONS }],
      note: [REQUEST_NOTE_FIELD, { label: 'What happened (optional)', multiline: true }],
    },
    submitTitle: 'Send report',
    done: 'Problem reported',
  }),
  askToWithdraw: ({ myQuote }) => ({
    title: 'Ask to withdraw your quote',
    about: `Your ${formatDollars(myQuote.amount)} quote still stands, and can be accepted, until the operator withdraws it.`,
    fields: {
      note: [REQUEST_NOTE_FIELD, { label: 'What went wrong (optional)', multiline: true }],
    },
    submitTitle: 'Send request',
    done: 'Request sent',
  }),
};

/** `name` is a key of FORMS. Mount it only while it is open. */
export default function ListingSheet({ name, listing, onClose }) {
  const { send } = useCarChanges();
  const { about, fields, initial = {}, done, ...titles } = FORMS[name](listing);
  const entries = Object.entries(fields);
  const form = useForm(
    Object.fromEntries(entries.map(([key]) => [key, String(initial[key] ?? '')])),
  );
  const read = (typed) =>
    readFields(Object.fromEntries(entries.map(([key, [rule]]) => [key, rule])), typed);

  // A field that was left alone is not sent, so that it cannot wipe what a colleague has since saved.
  const [atOpening] = useState(initial);
  const changesIn = (values) =>
    Object.fromEntries(
      Object.entries(values).filter(([key, value]) => value !== (atOpening[key] ?? null)),
    );

  async function submit() {
    const sendValues = (typed) => send(name, { listing, ...changesIn(read(typed).values) });
    if (!(await form.submit(sendValues, (typed) => read(typed).errors))) return;
    confirmByTouch();
    showToast(done);
    onClose();
  }

  return (
    <FormSheet {...titles} guardKey={about} form={form} onSubmit={submit} onClose={onClose}>
      {about ? <Text style={TEXT.body}>{about}</Text> : null}
      {entries.map(([key, [, input]]) => {
        const Input = input.options ? SelectField : TextField;
        return <Input key={key} {...input} {...form.field(key)} />;
      })}
    </FormSheet>
  );
}
