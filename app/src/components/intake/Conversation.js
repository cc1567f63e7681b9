// A thread's texts as a chat. It starts at the latest and follows new ones, unless scrolled back.
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLORS, SHADOWS, SPACING } from '../../constants/theme';
import IconButton from '../controls/IconButton';
import EmptyState from '../feedback/EmptyState';
import TextBubble from './TextBubble';

const NEAR_END = 48;

// An automatic text, such as a menu, may be out of date by now.
const isFailedReply = ({ status, authorName }) => status === 'failed' && Boolean(authorName);

export default function Conversation({ messages, onReuse }) {
  const scroller = useRef(null);
  const lastOffset = useRef(0);
  const [following, setFollowing] = useState(true);

  const showLatest = () => scroller.current?.scrollToEnd({ animated: false });
  const keepUp = () => following && showLatest();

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
        onContentSizeChange={keepUp}
        contentContainerStyle={styles.texts}
      >
        {messages.length === 0 && (
          <EmptyState icon={MessageSquare} title="No texts yet" hint="Write the first one below." />
        )}
        {messages.map((message) => (
          <TextBubble
            key={message.id}
            message={message}
            onReuse={isFailedReply(message) ? onReuse : undefined}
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
  texts: { flexGrow: 1, justifyContent: 'flex-end', gap: 12, padding: 12 },
  toLatest: {
    ...SHADOWS.raised,
    position: 'absolute',
    bottom: SPACING.sm,
    alignSelf: 'center',
    backgroundColor: COLORS.card,
  },
});
