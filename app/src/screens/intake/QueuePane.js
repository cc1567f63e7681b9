// The search box and the threads of the chosen queue.
import { SECOND } from '@dealer-car-buying/rules/durations';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';
import SearchBox from '../../components/controls/SearchBox';
import EmptyState from '../../components/feedback/EmptyState';
import ThreadRow from '../../components/intake/ThreadRow';
import List from '../../components/lists/List';
import { QUEUES } from '../../constants/intake';
import { SPACING } from '../../constants/theme';
import { useOffline } from '../../hooks/useConnection';
import { useServerNow } from '../../hooks/useServerNow';
import { useSession } from '../../hooks/useSession';
import { errorToShow } from '../../utils/failures';

const phoneOf = (thread) => thread.phone;

function emptyStateOf({ name, searching }, practice) {
  if (searching) {
    return { icon: SearchX, title: 'No thread matches', hint: 'Try a phone, rego, VIN or name.' };
  }
  if (name !== 'all') {
    return { icon: CircleCheck, title: 'This queue is clear', hint: QUEUES[name].whenEmpty };
  }
  return {
    icon: Inbox,
    title: 'No texts yet',
    hint: 'A thread starts when a seller texts their rego.',
    action: practice && { title: 'Send a practice text', onPress: practice.onPress },
  };
}

/** `tiles` scroll away with the rows, which leaves a phone's screen to the threads. */
export default function QueuePane({ queue, tiles, practice, openPhone, onOpen }) {
  const { me } = useSession();
  const now = useServerNow(15 * SECOND);
  const offline = useOffline();
  const { list } = queue;

  const header = (
    <View style={styles.header}>
      {tiles}
      <SearchBox
        placeholder="Phone, rego, VIN or name"
        label="Search by phone, rego, VIN or name"
        value={queue.search}
        onChange={queue.setSearch}
      />
    </View>
  );

  return (
    <List
      {...list}
      error={errorToShow(list, offline)}
      gap={SPACING.sm}
      contentContainerStyle={tiles ? styles.phoneRows : styles.deskRows}
      keyOf={phoneOf}
      header={header}
      empty={<EmptyState {...emptyStateOf(queue, practice)} />}
      renderItem={(thread) => (
        <ThreadRow
          thread={thread}
          now={now}
          myId={me?.id}
          selected={thread.phone === openPhone}
          onPress={() => onOpen(thread.phone)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 10 },
  phoneRows: { paddingHorizontal: 12, paddingVertical: SPACING.sm },
  deskRows: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
