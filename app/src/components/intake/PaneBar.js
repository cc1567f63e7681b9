// The white panes of the desk, and the bar at the top of one.
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { COLORS, LAYOUT, RADIUS, SHADOWS, SPACING, STATES, TEXT } from '../../constants/theme';

/** A title over a grey line, then its buttons. With `onPress`, the words open something. */
export default function PaneBar({ title, detail, onPress, children }) {
  const words = (
    <>
      <View style={styles.heading}>
        <Text numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {onPress && <ChevronDown aria-hidden size={16} color={COLORS.slate} />}
      </View>
      {detail ? (
        <Text numberOfLines={1} style={TEXT.secondary}>
          {detail}
        </Text>
      ) : null}
    </>
  );

  return (
    <View style={styles.bar}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          style={({ pressed }) => [styles.words, pressed && STATES.pressed]}
        >
          {words}
        </Pressable>
      ) : (
        <View style={styles.words}>{words}</View>
      )}
      {children}
    </View>
  );
}

/** A white pane of the desk. */
export function Panel({ label, style, children }) {
  return (
    <View role="region" aria-label={label} style={[styles.panel, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: 12,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  words: { flex: 1, minHeight: LAYOUT.touchTarget, justifyContent: 'center' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { ...TEXT.button, flexShrink: 1, fontWeight: '700' },
  panel: {
    ...SHADOWS.card,
    flex: 1,
    marginVertical: 12,
    marginRight: 12,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.card,
  },
});
