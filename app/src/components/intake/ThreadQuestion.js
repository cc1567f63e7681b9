// Asks before an action on a thread that cannot be taken back.
import { carName } from '../../utils/threads';
import ConfirmDialog from '../feedback/ConfirmDialog';

const QUESTIONS = {
  startCar: () => ({
    title: 'Start a second car?',
    message: "The seller is asked for the other car's rego. Their first car is kept.",
    confirmTitle: 'Start',
  }),
  dropCar: (car) => ({
    title: `Drop the ${carName(car)}?`,
    message: 'We stop asking about it, and it leaves the queues.',
    confirmTitle: 'Drop car',
    danger: true,
  }),
  stopTexts: () => ({
    title: 'Stop all texts to this seller?',
    message: 'Nothing more can go to them, from you or automatically, until they text START.',
    confirmTitle: 'Stop texts',
    danger: true,
  }),
  close: () => ({
    title: 'Close as spam?',
    message: 'The thread leaves the queues and gets no automatic texts.',
    confirmTitle: 'Close thread',
    danger: true,
  }),
};

/** `question` is `{ name, target }`, and `latest` the seller's last text, which may change the answer. */
export default function ThreadQuestion({ question: { name, target }, latest, actions, onClose }) {
  function confirm() {
    onClose();
    actions.run(name, target);
  }

  return (
    <ConfirmDialog
      visible
      {...QUESTIONS[name](target)}
      guardKey={latest}
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
}
