// One seller's thread: alone on a phone, and on the desk with its queue on a wide screen.
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import OfflineBanner from '../../components/feedback/OfflineBanner';
import ServerWarnings from '../../components/intake/ServerWarnings';
import Screen from '../../components/layout/Screen';
import { useStaffStatus } from '../../hooks/intake/useStaffStatus';
import { useThread } from '../../hooks/intake/useThread';
import { useOffline } from '../../hooks/useConnection';
import { useKeyboardOpen, useLayout } from '../../hooks/useLayout';
import { sellerSubtitle, sellerTitle } from '../../utils/threads';
import IntakeDesk from './IntakeDesk';
import ThreadPane from './ThreadPane';

function ThreadAlone({ phone }) {
  const loaded = useThread(phone);
  const offline = useOffline();
  const status = useStaffStatus();
  const typing = useKeyboardOpen();
  const [overlay, setOverlay] = useState(null);
  const seller = loaded.thread ?? { phone };

  return (
    <Screen
      scroll={false}
      width="full"
      title={sellerTitle(seller)}
      subtitle={sellerSubtitle(seller)}
      banner={offline ? <OfflineBanner /> : !typing && <ServerWarnings status={status} brief />}
      actions={[
        loaded.thread && {
          icon: Ellipsis,
          label: 'More',
          onPress: () => setOverlay({ name: 'more' }),
        },
      ]}
    >
      <ThreadPane {...loaded} overlay={overlay} onOverlay={setOverlay} />
    </Screen>
  );
}

export default function ThreadScreen({ navigation, route }) {
  const { wide } = useLayout();
  const { phone } = route.params;

  if (!wide) return <ThreadAlone key={phone} phone={phone} />;
  return <IntakeDesk phone={phone} onOpen={(next) => navigation.setParams({ phone: next })} />;
}
