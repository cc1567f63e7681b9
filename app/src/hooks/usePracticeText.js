// The form of a text that staff send as if from a seller, to try the flow with the local gateway.
import { intakeApi } from '../store/intakeApi';
import { useForm } from './useForm';

const findProblems = ({ from, body }) => ({
  from: !from.trim() && 'Enter a mobile number',
  body: !body.trim() && 'Type what the seller says',
});

/** `onSent` gets the phone of the thread that the text went to. */
export function usePracticeText(from, onSent) {
  const form = useForm({ from, body: '' });
  const [post] = intakeApi.useIntakePracticeTextMutation();

  const send = () =>
    form.submit(async (values) => onSent((await post(values).unwrap()).phone), findProblems);

  return { form, send };
}
