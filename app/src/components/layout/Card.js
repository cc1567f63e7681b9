// A white card with an optional title; it becomes a button when given onPress.
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { COLORS, RADIUS, SHADOWS, SPACING, TEXT } from '../../constants/theme';

export default function Card({ title, subtitle, onPress, style, children, ...rest }) {
  const content = (
    <>
      {title ? (
        <View style={styles.titles}>
          <Text style={TEXT.title}>{title}</Text>
          {subtitle ? <Text style={TEXT.secondary}>{subtitle}</Text> : null}
        </View>
      ) : null}
      {children}
    </>
  );

  if (!onPress) {
    return (
      <View style={[styles.card, style]} {...rest}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.card, style, pressed && styles.pressed]}
      {...rest}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...SHADOWS.card,
    padding: SPACING.md,
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.card,
  },
  pressed: { backgroundColor: COLORS.muted },
  titles: { gap: 2 },
});
