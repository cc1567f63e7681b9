// A thread's texts as a chat. It starts at the latest and follows new ones, unless scrolled back.
import { canSendAgain } from '@dealer-car-buying/rules/textDelivery';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLORS, SHADOWS, SPACING } from '../../constants/theme';
import Button from '../controls/Button';
import IconButton from '../controls/IconButton';
import EmptyState from '../feedback/EmptyState';
import FailureBanner from '../feedback/FailureBanner';
import TextBubble from './TextBubble';

const NEAR_END = 48;

/** `older` is `{ load, busy, failure }` while there are texts before these. */
export default function Conversation({ messages, older, onSendAgain }) {
  const scroller = useRef(null);
  const lastOffset = useRef(0);
  const top = useRef({ id: messages[0]?.id, height: 0 });
  const [following, setFollowing] = useState(true);

  const showLatest = () => scroller.current?.scrollToEnd({ animated: false });
  const keepUp = () => following && showLatest();

  /** Older texts go in above, and must not move the one that is being read. */
  function keepPlace(_width, height) {
    const { id, height: heightBefore } = top.current;
    top.current = { id: messages[0]?.id, height };
    if (following) return showLatest();
    if (id === top.current.id) return undefined;
    const y = lastOffset.current + height - heightBefore;
    return scroller.current?.scrollTo({ y, animated: false });
  }

  function noteScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const fromEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // A new text also moves the end away, so only a move upwards stops the following.
    if (fromEnd < NEAR_END) setFollowing(true);
    else if (contentOffset.y < lastOffset.current) setFollowing(false);
    lastOffset.current = contentOffset.y;
  }

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scroller}
        role="log"
        aria-label="Texts"
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onScroll={noteScroll}
        onLayout={keepUp}
        onContentSizeChange={keepPlace}
        contentContainerStyle={styles.texts}
      >
        {older && (
          <Button
            compact
            variant="link"
            title="Show older texts"
            busy={older.busy}
            onPress={older.load}
          />
        )}
        <FailureBanner error={older?.failure} />
        {messages.length === 0 && (
          <EmptyState icon={MessageSquare} title="No texts yet" hint="Write the first one below." />
        )}
        {messages.map((message) => (
          <TextBubble
            key={message.id}
            message={message}
            onSendAgain={canSendAgain(message.status) ? onSendAgain : undefined}
          />
        ))}
      </ScrollView>
      {!following && (
        <IconButton
          icon={ArrowDown}
          label="Go to the latest text"
          onPress={showLatest}
          style={styles.toLatest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 64, backgroundColor: COLORS.page },
  texts: { overflowAnchor: 'none', flexGrow: 1, justifyContent: 'flex-end', gap: 12, padding: 12 },
  toLatest: {
    ...SHADOWS.raised,
    position: 'absolute',
    bottom: SPACING.sm,
    alignSelf: 'center',
    backgroundColor: COLORS.card,
  },
});
