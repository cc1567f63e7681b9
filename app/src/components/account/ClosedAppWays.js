// The ways that a member is reached while the app is closed, each with whether it is on.
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useState } from 'react';
import { useOperator } from '../../hooks/account/useOperator';
import { useStayConnected } from '../../hooks/account/useStayConnected';
import { useTexts } from '../../hooks/account/useTexts';
import { describeMail, describeStayConnected, describeTexts } from '../../utils/alertWays';
import Banner from '../feedback/Banner';
import FailureBanner from '../feedback/FailureBanner';
import Card from '../layout/Card';
import SettingsRow from './SettingsRow';
import TextsSheet from './TextsSheet';
import Toggle from './Toggle';

function TextsRow() {
  const { texts, error, reload, ...changes } = useTexts();
  const [isOpen, setIsOpen] = useState(false);
  const canChange = Boolean(texts?.available || texts?.phone);

  return (
    <>
      <SettingsRow
        icon={MessageSquareText}
        title="Texts"
        detail={texts ? describeTexts(texts) : !error && 'Checking…'}
        opens={canChange}
        onPress={canChange ? () => setIsOpen(true) : undefined}
      />
      {!texts && <FailureBanner error={error} onRetry={reload} />}
      {isOpen && <TextsSheet texts={texts} {...changes} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export default function ClosedAppWays({ me }) {
  const connection = useStayConnected();
  const { mailConfigured } = useOperator();

  return (
    <Card title="While the app is closed" subtitle="How you hear of what you would miss">
      {!me.notificationsEnabled && (
        <Banner rounded message="None of these is used while Notify me is off" />
      )}
      {connection && (
        <SettingsRow
          icon={RadioTower}
          title="Stay connected"
          detail={describeStayConnected(connection.isOn)}
        >
          <Toggle
            label="Stay connected"
            value={Boolean(connection.isOn)}
            onChange={connection.change}
          />
        </SettingsRow>
      )}
      <FailureBanner error={connection?.failure} />
      {me.dealership && <TextsRow />}
      {mailConfigured !== undefined && (
        <SettingsRow icon={Mail} title="Email" detail={describeMail(mailConfigured, me.email)} />
      )}
    </Card>
  );
}
