// The queues under their count tiles. With room, the open thread and its listing stand beside them.
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/feedback/EmptyState';
import OfflineBanner from '../../components/feedback/OfflineBanner';
import { Panel } from '../../components/intake/PaneBar';
import QueueTiles from '../../components/intake/QueueTiles';
import RestoreHold from '../../components/intake/RestoreHold';
import ServerWarnings from '../../components/intake/ServerWarnings';
import Screen from '../../components/layout/Screen';
import { SPACING } from '../../constants/theme';
import { useStaffStatus } from '../../hooks/intake/useStaffStatus';
import { useThreadQueue } from '../../hooks/intake/useThreadQueue';
import { useOffline } from '../../hooks/useConnection';
import { useLayout } from '../../hooks/useLayout';
import { useSession } from '../../hooks/useSession';
import DeskThread from './DeskThread';
import PracticeSheet from './PracticeSheet';
import QueuePane from './QueuePane';

const THREE_PANES_FROM = 1040;

export default function IntakeDesk({ phone, onOpen }) {
  const { wide, contentWidth } = useLayout();
  const offline = useOffline();
  const status = useStaffStatus();
  const { me } = useSession();
  const queue = useThreadQueue();
  const [practising, setPractising] = useState(false);
  const practice = status.canPractise && {
    icon: FlaskConical,
    label: 'New practice seller',
    onPress: () => setPractising(true),
  };

  const tiles = (
    <QueueTiles roomy={wide} counts={queue.counts} value={queue.name} onChange={queue.choose} />
  );
  const warnings = (
    <>
      {status.hold && (
        <RestoreHold hold={status.hold} onRelease={me?.isAdmin ? status.release : undefined} />
      )}
      <ServerWarnings status={status} />
    </>
  );
  const queuePane = (
    <QueuePane
      queue={queue}
      tiles={!wide && tiles}
      practice={practice}
      openPhone={wide ? phone : undefined}
      onOpen={onOpen}
    />
  );

  return (
    <Screen
      title="Intake"
      scroll={false}
      width="full"
      actions={[practice]}
      banner={offline ? <OfflineBanner /> : warnings}
    >
      {wide ? (
        <>
          <View style={styles.tiles}>{tiles}</View>
          <View style={styles.panes}>
            <View style={styles.queue}>{queuePane}</View>
            {phone ? (
              <DeskThread key={phone} phone={phone} withCar={contentWidth >= THREE_PANES_FROM} />
            ) : (
              <Panel label="Thread">
                <EmptyState
                  icon={MessagesSquare}
                  title="No thread open"
                  hint="Pick a seller from the queue to read their texts and reply."
                  action={practice && { ...practice, title: practice.label }}
                />
              </Panel>
            )}
          </View>
        </>
      ) : (
        queuePane
      )}
      {practising && <PracticeSheet onSent={onOpen} onClose={() => setPractising(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { paddingHorizontal: SPACING.md, paddingTop: 12 },
  panes: { flex: 1, flexDirection: 'row', paddingLeft: SPACING.sm, paddingRight: SPACING.xs },
  queue: { width: '26%', minWidth: 290, maxWidth: 380, marginRight: SPACING.xs },
});
