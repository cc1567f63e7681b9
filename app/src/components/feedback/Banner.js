// A strip that carries a notice, across the screen or rounded inside a form.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { BANNER_TONES, LAYOUT, RADIUS, SPACING, STATES, TEXT } from '../../constants/theme';
import IconButton from '../controls/IconButton';

const ICONS = { warning: TriangleAlert, error: CircleAlert, info: Info, success: CircleCheck };

export default function Banner({
  message,
  detail,
  tone = 'warning',
  icon: Icon = ICONS[tone],
  action,
  onDismiss,
  rounded = false,
}) {
  const { color, backgroundColor } = BANNER_TONES[tone];

  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.banner, rounded && styles.rounded, { backgroundColor }]}
    >
      <Icon aria-hidden size={18} color={color} />
      <View style={styles.words}>
        <Text style={[TEXT.label, { color }]}>{message}</Text>
        {detail ? <Text style={[TEXT.secondary, { color }]}>{detail}</Text> : null}
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          style={({ pressed }) => [styles.action, pressed && STATES.pressed]}
        >
          <Text style={[styles.actionTitle, { color }]}>{action.title}</Text>
        </Pressable>
      )}
      {onDismiss && (
        <IconButton
          icon={X}
          label="Dismiss"
          size={18}
          color={color}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: SPACING.md },
  rounded: { borderRadius: RADIUS.control, paddingHorizontal: 12 },
  words: { flex: 1, paddingVertical: 10, gap: 2 },
  action: {
    minWidth: LAYOUT.touchTarget,
    minHeight: LAYOUT.touchTarget,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  dismiss: { marginLeft: -SPACING.sm, marginRight: -12 },
  actionTitle: { ...TEXT.label, textAlign: 'right', textDecorationLine: 'underline' },
});
