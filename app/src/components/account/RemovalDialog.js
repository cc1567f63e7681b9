// Asks before a member is removed, and says what that voids or leaves.
import { formatCount } from '@dealer-car-buying/rules/formats';
import { useRemoval } from '../../hooks/account/useMembers';
import Banner from '../feedback/Banner';
import ConfirmAction from '../feedback/ConfirmAction';
import FailureBanner from '../feedback/FailureBanner';

const MAX_NAMED = 5;

const EFFECTS = {
  pending: 'Their invitation stops working. You can invite them again later.',
  active:
    'They are signed out everywhere at once. What they did stays on record under their name, and you can invite them again later.',
};

function nameLinks(links) {
  const names = links
    .slice(0, MAX_NAMED)
    .map(({ email, dealershipName }) => (dealershipName ? `${email} (${dealershipName})` : email));
  const more = links.length > MAX_NAMED ? ` and ${links.length - MAX_NAMED} more` : '';
  return `For ${names.join(', ')}${more}. Resend any that are still wanted.`;
}

function Consequences({ voidedLinks, leavesNoOwner, remainingMemberCount }) {
  const remaining = remainingMemberCount
    ? `Its ${formatCount(remainingMemberCount, 'manager')} can still quote, but nobody can change the team or the buying profile`
    : 'Nobody can sign in, though cars still reach it and its quotes stand';

  return (
    <>
      {leavesNoOwner && (
        <Banner
          rounded
          message="This leaves the dealership with no owner"
          detail={`${remaining}. Invite another owner, or suspend it.`}
        />
      )}
      {voidedLinks.length > 0 && (
        <Banner
          rounded
          message={`This voids ${formatCount(voidedLinks.length, 'unused link')} that they issued`}
          detail={nameLinks(voidedLinks)}
        />
      )}
    </>
  );
}

export default function RemovalDialog({ member, onRemove, onClose, children }) {
  const { removal, error, refetch } = useRemoval(member.id);

  return (
    <ConfirmAction
      title={`Remove ${member.displayName}?`}
      message={EFFECTS[member.status] ?? 'They have already been removed.'}
      confirmTitle="Remove"
      guardKey={removal?.version}
      {...(!removal && { busy: !error, onConfirm: refetch })}
      doneMessage={`${member.displayName} was removed`}
      action={() => onRemove(member, removal.version)}
      onClose={onClose}
    >
      {removal ? <Consequences {...removal} /> : <FailureBanner error={error} onRetry={refetch} />}
      {children}
    </ConfirmAction>
  );
}
