// The members who have asked for their account to be deleted. Shows nothing while there are none.
import { formatDate } from '@dealer-car-buying/rules/formats';
import { ROLE_LABELS, roleOf } from '@dealer-car-buying/rules/roles';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { joinFacts } from '../../utils/joinFacts';
import SettingsRow from '../account/SettingsRow';
import Banner from '../feedback/Banner';
import ConfirmAction from '../feedback/ConfirmAction';
import Card from '../layout/Card';

const describeRequest = (request) =>
  joinFacts(
    request.email,
    ROLE_LABELS[roleOf(request)],
    request.dealershipName,
    `asked ${formatDate(request.askedAt)}`,
  );

export default function DeletionRequests({ requests, onDelete }) {
  const [chosen, setChosen] = useState(null);

  return (
    <>
      {requests.length > 0 && (
        <Card title="Asked to be deleted">
          {requests.map((request) => (
            <SettingsRow
              key={request.id}
              opens
              icon={UserX}
              title={request.displayName}
              detail={describeRequest(request)}
              onPress={() => setChosen(request)}
            />
          ))}
        </Card>
      )}
      {chosen && (
        <ConfirmAction
          title={`Delete the account of ${chosen.displayName}?`}
          message="Their sign-in, email and mobile go for good. Their name stays on past quotes and records."
          confirmTitle="Delete account"
          doneMessage="Account deleted"
          action={() => onDelete(chosen.id)}
          onClose={() => setChosen(null)}
        >
          {chosen.leavesNoOwner && (
            <Banner
              rounded
              message={`${chosen.dealershipName} will have no owner`}
              detail="Its open quotes still stand. Invite another owner, or close the dealership."
            />
          )}
        </ConfirmAction>
      )}
    </>
  );
}
