// The admin's list of staff accounts, the way to the audit trail, and the erasure of a seller's details.
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { PagedMemberCard } from '../../components/account/MemberCard';
import SettingsRow from '../../components/account/SettingsRow';
import DeletionRequests from '../../components/admin/DeletionRequests';
import EraseSellerCard from '../../components/admin/EraseSellerCard';
import Card from '../../components/layout/Card';
import Screen from '../../components/layout/Screen';
import { useAdminActions, useStaffAccounts } from '../../hooks/account/useMembers';
import { useDeletionRequests } from '../../hooks/admin/useOversight';
import { useSession } from '../../hooks/useSession';

const INVITATION = {
  title: 'Invite staff',
  about: 'Staff run Intake and listings. Admins also manage dealerships and accounts.',
  offersAdmin: true,
};

export default function StaffAccountsScreen({ navigation }) {
  const { me } = useSession();
  const accounts = useStaffAccounts();
  const actions = useAdminActions();
  const deletions = useDeletionRequests();

  return (
    <Screen>
      <DeletionRequests {...deletions} />
      <PagedMemberCard
        title="Accounts"
        list={accounts}
        myId={me.id}
        actions={actions}
        invitation={INVITATION}
      />
      <Card>
        <SettingsRow
          opens
          icon={ScrollText}
          title="Audit trail"
          detail="Who changed an account or a dealership, or erased a seller"
          onPress={() => navigation.navigate('Audit')}
        />
      </Card>
      <EraseSellerCard />
    </Screen>
  );
}
