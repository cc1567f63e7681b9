// A dealership's details, unfinished deals, members and status.
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import MemberCard from '../../components/account/MemberCard';
import DealershipFacts from '../../components/admin/DealershipFacts';
import DetailsSheet from '../../components/admin/DetailsSheet';
import StatusCard from '../../components/admin/StatusCard';
import UnfinishedDeals from '../../components/admin/UnfinishedDeals';
import Button from '../../components/controls/Button';
import ErrorState from '../../components/feedback/ErrorState';
import FailureBanner from '../../components/feedback/FailureBanner';
import { SkeletonCards } from '../../components/feedback/Skeleton';
import Card from '../../components/layout/Card';
import Screen from '../../components/layout/Screen';
import { useDealership } from '../../hooks/useDealerships';
import { useAdminActions } from '../../hooks/useMembers';
import { useSession } from '../../hooks/useSession';

const INVITATION = {
  title: 'Invite another owner',
  about: 'Owners quote, and manage the team and the buying profile.',
};

export default function DealershipDetail({ id, onOpenListing }) {
  const isAdmin = useSession().can('administer');
  const { dealership, error, refetch, edit, setStatus } = useDealership(id);
  const actions = useAdminActions(id);
  const [editing, setEditing] = useState(false);

  if (!dealership) {
    return (
      <Screen>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonCards count={3} />}
      </Screen>
    );
  }
  return (
    <Screen>
      <FailureBanner error={error} onRetry={refetch} />
      <Card>
        <DealershipFacts dealership={dealership} />
        {isAdmin && (
          <Button
            compact
            variant="secondary"
            icon={Pencil}
            title="Edit details"
            onPress={() => setEditing(true)}
          />
        )}
      </Card>
      <UnfinishedDeals dealership={dealership} onOpen={onOpenListing} />
      <MemberCard
        title="Members"
        members={dealership.members}
        actions={isAdmin ? actions : null}
        invitation={dealership.status === 'closed' ? null : INVITATION}
      />
      <StatusCard dealership={dealership} onChange={setStatus} />
      {editing && (
        <DetailsSheet dealership={dealership} onSave={edit} onClose={() => setEditing(false)} />
      )}
    </Screen>
  );
}
