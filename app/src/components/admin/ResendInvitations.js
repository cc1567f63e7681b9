// Offers to invite again, all together, the owners of dealerships where nobody has signed in.
import { formatCount } from '@dealer-car-buying/rules/formats';
import { useState } from 'react';
import { useAwaitedOwners } from '../../hooks/admin/useDealerships';
import { showToast } from '../../services/toast';
import Button from '../controls/Button';
import Banner from '../feedback/Banner';
import ConfirmAction from '../feedback/ConfirmAction';
import Sheet from '../feedback/Sheet';
import UnmailedLinks from './UnmailedLinks';

export default function ResendInvitations() {
  const { count, resend } = useAwaitedOwners();
  const [asking, setAsking] = useState(false);
  const [unmailed, setUnmailed] = useState(null);

  async function resendAll() {
    const sent = await resend(count);
    if (sent.links.length) setUnmailed(sent.links);
    else showToast(`Emailing ${formatCount(sent.count, 'invitation')}`);
  }

  return (
    <>
      {count > 0 && (
        <Banner
          rounded
          tone="info"
          message={`${formatCount(count, 'invited owner')} ${count === 1 ? 'has' : 'have'} never signed in`}
          action={{ title: 'Resend all', onPress: () => setAsking(true) }}
        />
      )}
      {asking && (
        <ConfirmAction
          danger={false}
          title={`Resend ${formatCount(count, 'invitation')}?`}
          message="Each active dealership where nobody has ever signed in gets a new link for its owner. Earlier links stop working."
          confirmTitle="Resend"
          action={resendAll}
          onClose={() => setAsking(false)}
        />
      )}
      {unmailed && !asking && (
        <Sheet visible title="Invitation links" onClose={() => setUnmailed(null)}>
          <UnmailedLinks links={unmailed} />
          <Button variant="secondary" title="Done" onPress={() => setUnmailed(null)} />
        </Sheet>
      )}
    </>
  );
}
