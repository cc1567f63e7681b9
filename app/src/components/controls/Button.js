// A labelled button. While busy it shows a spinner and takes no presses.
import { ActivityIndicator, Pressable, StyleSheet, Text } from 'react-native';
import { COLORS, LAYOUT, RADIUS, SPACING, STATES, TEXT } from '../../constants/theme';
import { useTapGuard } from '../../hooks/useTapGuard';

const VARIANTS = {
  primary: { ink: COLORS.textOnBrand, fill: COLORS.brand, pressedFill: COLORS.brandPressed },
  success: { ink: COLORS.textOnBrand, fill: COLORS.success, pressedFill: COLORS.successPressed },
  secondary: {
    ink: COLORS.slate,
    fill: COLORS.muted,
    pressedFill: COLORS.border,
    edge: COLORS.pale,
  },
  danger: {
    ink: COLORS.danger,
    fill: COLORS.brandWash,
    pressedFill: COLORS.brandTint,
    edge: COLORS.danger,
  },
  quiet: { ink: COLORS.textOnMuted, fill: COLORS.clear, pressedFill: COLORS.border },
  link: { ink: COLORS.brandPressed, fill: COLORS.clear, pressedFill: COLORS.brandTint },
};

/** With a `meaning`, it ignores taps for a moment after it appears and whenever that changes. */
export default function Button({
  title,
  label = title,
  icon: Icon,
  variant = 'primary',
  compact = false,
  busy = false,
  disabled = false,
  meaning,
  style,
  ...rest
}) {
  const isGuarded = useTapGuard(meaning);
  const { ink, fill, pressedFill, edge = COLORS.clear } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy || isGuarded}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        { backgroundColor: pressed ? pressedFill : fill, borderColor: edge },
        disabled && STATES.disabled,
        isGuarded && STATES.guarded,
        style,
      ]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {Icon && !busy && <Icon aria-hidden size={18} color={ink} />}
      <Text style={[compact ? TEXT.label : TEXT.button, styles.title, { color: ink }]}>
        {title}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: LAYOUT.fieldHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: LAYOUT.touchTarget, paddingHorizontal: 12 },
  title: { flexShrink: 1, textAlign: 'center' },
});
