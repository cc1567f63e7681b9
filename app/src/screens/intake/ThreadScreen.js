// One seller's thread: alone on a phone, and on the desk with its queue on a wide screen.
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import OfflineBanner from '../../components/feedback/OfflineBanner';
import Screen from '../../components/layout/Screen';
import { useThread } from '../../hooks/intake/useThread';
import { useLayout } from '../../hooks/useLayout';
import { useOffline } from '../../hooks/useOffline';
import { sellerSubtitle, sellerTitle } from '../../utils/threads';
import IntakeDesk from './IntakeDesk';
import ThreadPane from './ThreadPane';

function ThreadAlone({ phone }) {
  const loaded = useThread(phone);
  const offline = useOffline();
  const [detailsOpen, setDetailsOpen] = useState(false);
  const seller = loaded.thread ?? { phone };

  return (
    <Screen
      scroll={false}
      width="full"
      title={sellerTitle(seller)}
      subtitle={sellerSubtitle(seller)}
      banner={offline && <OfflineBanner />}
      actions={[
        loaded.thread && { icon: Ellipsis, label: 'More', onPress: () => setDetailsOpen(true) },
      ]}
    >
      <ThreadPane {...loaded} detailsOpen={detailsOpen} onDetails={setDetailsOpen} />
    </Screen>
  );
}

export default function ThreadScreen({ navigation, route }) {
  const { wide } = useLayout();
  const { phone } = route.params;

  if (!wide) return <ThreadAlone key={phone} phone={phone} />;
  return <IntakeDesk phone={phone} onOpen={(next) => navigation.setParams({ phone: next })} />;
}
