// The owner's list of the dealership's members.
import { PagedMemberCard } from '../../components/account/MemberCard';
import Screen from '../../components/layout/Screen';
import { useOwnerActions, useTeam } from '../../hooks/account/useMembers';
import { useSession } from '../../hooks/useSession';

const INVITATION = {
  title: 'Invite a manager',
  about:
    'Managers view listings, quote and complete deals. They cannot change the team or the buying profile.',
};

export default function TeamScreen() {
  const { me } = useSession();
  const team = useTeam();
  const actions = useOwnerActions();

  return (
    <Screen subtitle={me.dealership.name}>
      <PagedMemberCard
        title="Members"
        list={team}
        myId={me.id}
        actions={actions}
        invitation={INVITATION}
      />
    </Screen>
  );
}
