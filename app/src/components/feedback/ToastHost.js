// Draws the toasts that services/toast.js asks for. They lie over the header's title, the one
// place with no control under it, and every tap but one on their own button passes through.
import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { COLORS, LAYOUT, RADIUS, SHADOWS, SPACING, STATES, TEXT } from '../../constants/theme';
import { useTapGuard } from '../../hooks/useTapGuard';

// A toast that slid in would cross controls on its way.
const AT_ONCE = { type: 'timing', duration: 0 };

function ToastCard({ icon: Icon, message, action, number, onDone }) {
  const isGuarded = useTapGuard(number);
  const act = () => {
    onDone();
    action.onPress();
  };

  return (
    <View role="status" style={styles.toast}>
      <View style={styles.words}>
        <Icon aria-hidden size={20} color={COLORS.textOnBrand} />
        <Text style={styles.message}>{message}</Text>
      </View>
      {action && (
        <Pressable
          role="button"
          disabled={isGuarded}
          onPress={act}
          style={({ pressed }) => [
            styles.action,
            isGuarded && styles.passive,
            pressed && STATES.pressed,
          ]}
        >
          <Text style={styles.actionTitle}>{action.title}</Text>
        </Pressable>
      )}
    </View>
  );
}

// The library only fades a hidden toast, which would leave its button in reach of a screen reader.
const drawWith = (icon) =>
  function drawToast({ isVisible, text1, props, hide }) {
    return isVisible && <ToastCard icon={icon} message={text1} {...props} onDone={hide} />;
  };

const TOAST_KINDS = {
  success: drawWith(CircleCheck),
  error: drawWith(CircleAlert),
  news: drawWith(Bell),
};

export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_KINDS}
      topOffset={top + SPACING.xs}
      animationConfig={AT_ONCE}
      swipeable={false}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    ...SHADOWS.raised,
    pointerEvents: 'box-none',
    maxWidth: 480,
    minHeight: 48,
    // Leaves Back and the avatar in sight.
    marginHorizontal: LAYOUT.touchTarget + SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.night,
  },
  words: {
    pointerEvents: 'none',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  message: { ...TEXT.label, flexShrink: 1, paddingVertical: SPACING.xs, color: COLORS.textOnBrand },
  passive: { pointerEvents: 'none' },
  action: {
    minWidth: LAYOUT.touchTarget,
    minHeight: LAYOUT.touchTarget,
    justifyContent: 'center',
  },
  actionTitle: { ...TEXT.button, color: COLORS.brandTint, textDecorationLine: 'underline' },
});
