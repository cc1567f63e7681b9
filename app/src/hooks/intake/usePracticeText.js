// The form of a text that staff send as if from a seller, to try the flow with the local gateway.
import { intakeApi } from '../../store/intakeApi';
import { useForm } from '../useForm';

const findProblems = ({ body }) => ({ body: !body.trim() && 'Type what the seller says' });

/** With no `from`, the server picks an unused number. `onSent` gets the thread's phone. */
export function usePracticeText(from, onSent) {
  const form = useForm({ from, body: '' });
  const [post] = intakeApi.useIntakePracticeTextMutation();

  const deliver = async (values) => onSent((await post(values).unwrap()).phone);

  return {
    form,
    send: () => form.submit(deliver, findProblems),
    sendPictures: () =>
      form.submit(({ body }) =>
        deliver({ from, body: body.trim() || 'Here are the photos', withPictures: true }),
      ),
  };
}
