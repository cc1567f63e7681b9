// One dealership, or without an id the form that creates one.
import { formatDollars } from '@dealer-car-buying/rules/formats';
import Handshake from 'lucide-react-native/icons/handshake';
import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import MemberCard from '../../components/account/MemberCard';
import SettingsRow from '../../components/account/SettingsRow';
import DealershipFacts from '../../components/admin/DealershipFacts';
import DetailsSheet from '../../components/admin/DetailsSheet';
import StatusCard from '../../components/admin/StatusCard';
import Button from '../../components/controls/Button';
import Banner from '../../components/feedback/Banner';
import FailureBanner from '../../components/feedback/FailureBanner';
import NotLoaded from '../../components/feedback/NotLoaded';
import UnknownOutcomes from '../../components/feedback/UnknownOutcomes';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import { useAdminActions } from '../../hooks/account/useMembers';
import { useDealership } from '../../hooks/admin/useDealerships';
import { useSession } from '../../hooks/useSession';
import NewDealership from './NewDealership';

const INVITATION = {
  title: 'Invite another owner',
  about: 'Owners quote, and manage the team and the buying profile.',
};

/**
 * The deals that a dealership has won and not completed. Staff must step in once it is inactive.
 */
function UnfinishedDeals({ dealership: { status, unfinishedDeals }, onOpen }) {
  if (unfinishedDeals.length === 0) return null;

  return (
    <Card title="Unfinished deals">
      {status !== 'active' && (
        <Banner
          rounded
          message="These sellers may still be waiting"
          detail="Check with each one. If a deal fell through, record that on its listing."
        />
      )}
      {unfinishedDeals.map(({ listingId, title, amount }) => (
        <SettingsRow
          key={listingId}
          opens
          icon={Handshake}
          title={title}
          detail={formatDollars(amount)}
          onPress={() => onOpen(listingId)}
        />
      ))}
    </Card>
  );
}

/** A dealership's details, unfinished deals, members and status. */
function DealershipDetail({ id, onOpenListing, onOpenHistory }) {
  const isAdmin = useSession().can('administer');
  const { dealership, error, refetch, edit, setStatus } = useDealership(id);
  const actions = useAdminActions(id);
  const [editing, setEditing] = useState(false);

  if (!dealership) {
    return (
      <Screen>
        <NotLoaded error={error} onRetry={refetch} cardCount={3} />
      </Screen>
    );
  }

  // Nobody can sign in to a closed dealership, so no link is of any use there.
  const allowedActions =
    dealership.status === 'closed' ? { subject: actions.subject, remove: actions.remove } : actions;

  return (
    <Screen>
      <FailureBanner error={error} onRetry={refetch} />
      <UnknownOutcomes subject={`dealership:${id}`} />
      <Card>
        <DealershipFacts dealership={dealership} />
        {isAdmin && (
          <Row>
            <Button
              compact
              variant="secondary"
              icon={Pencil}
              title="Edit details"
              onPress={() => setEditing(true)}
            />
            <Button
              compact
              variant="secondary"
              icon={ScrollText}
              title="Audit trail"
              onPress={onOpenHistory}
            />
          </Row>
        )}
      </Card>
      <UnfinishedDeals dealership={dealership} onOpen={onOpenListing} />
      <MemberCard
        title="Members"
        members={dealership.members}
        actions={isAdmin ? allowedActions : null}
        invitation={INVITATION}
      />
      <StatusCard dealership={dealership} onChange={setStatus} />
      {editing && (
        <DetailsSheet dealership={dealership} onSave={edit} onClose={() => setEditing(false)} />
      )}
    </Screen>
  );
}

export default function DealershipScreen({ navigation, route }) {
  const id = route.params?.id;

  // After a lost reply the new one's id is not known, and the list shows it.
  const show = (created) =>
    created
      ? navigation.setParams({ id: created })
      : navigation.popTo('Tabs', { screen: 'Dealerships' });

  if (!id) return <NewDealership onCreated={show} />;
  return (
    <DealershipDetail
      key={id}
      id={id}
      onOpenHistory={() => navigation.navigate('Audit', { dealershipId: id })}
      onOpenListing={(listingId) => navigation.navigate('ListingEditor', { id: listingId })}
    />
  );
}
