// The admin's list of staff accounts, and the erasure of a seller's details.
import PagedMemberCard from '../../components/account/PagedMemberCard';
import EraseSellerCard from '../../components/admin/EraseSellerCard';
import Screen from '../../components/layout/Screen';
import { useAdminActions, useStaffAccounts } from '../../hooks/account/useMembers';
import { useEraseSeller } from '../../hooks/admin/useEraseSeller';
import { useSession } from '../../hooks/useSession';

const INVITATION = {
  title: 'Invite staff',
  about: 'Staff run Intake and listings. Admins also manage dealerships and accounts.',
  offersAdmin: true,
};

export default function StaffAccountsScreen() {
  const { me } = useSession();
  const accounts = useStaffAccounts();
  const actions = useAdminActions();
  const eraseSeller = useEraseSeller();

  return (
    <Screen>
      <PagedMemberCard
        title="Accounts"
        list={accounts}
        myId={me.id}
        actions={actions}
        invitation={INVITATION}
      />
      <EraseSellerCard onErase={eraseSeller} />
    </Screen>
  );
}
