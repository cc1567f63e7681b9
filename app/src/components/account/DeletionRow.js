// Asks for the member's own account to be deleted, or takes that back.
import { formatDate } from '@dealer-car-buying/rules/formats';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useOwnDeletion } from '../../hooks/account/useAccount';
import ConfirmAction from '../feedback/ConfirmAction';
import SettingsRow from './SettingsRow';

const asking = (operator) => ({
  isAsked: true,
  title: 'Delete your account?',
  message: `${operator.name} will be asked to delete your sign-in, email and mobile. Your name stays on past quotes and records. You can use the app, or change your mind, until they do.`,
  confirmTitle: 'Ask to delete',
  doneMessage: 'Your request has been sent',
});

const TAKING_BACK = {
  isAsked: false,
  danger: false,
  title: 'Keep your account?',
  message: 'Your request to delete it will be taken back.',
  confirmTitle: 'Keep it',
  doneMessage: 'Your account will be kept',
};

export default function DeletionRow({ me: { deletionAskedAt, operator } }) {
  const setAsked = useOwnDeletion();
  const [question, setQuestion] = useState(null);
  const { isAsked, ...dialog } = question ?? {};

  return (
    <>
      <SettingsRow
        opens
        icon={UserX}
        title={deletionAskedAt ? 'Deletion requested' : 'Delete my account'}
        detail={deletionAskedAt && `Sent to ${operator.name} on ${formatDate(deletionAskedAt)}`}
        onPress={() => setQuestion(deletionAskedAt ? TAKING_BACK : asking(operator))}
      />
      {question && (
        <ConfirmAction
          {...dialog}
          action={() => setAsked(isAsked)}
          onClose={() => setQuestion(null)}
        />
      )}
    </>
  );
}
