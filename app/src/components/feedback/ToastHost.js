// Draws the toasts that services/toast.js asks for. They lie over the header's title, the one
// place with no control under it, and every tap but one on their own button passes through.
import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { COLORS, LAYOUT, RADIUS, SHADOWS, SPACING, STATES, TEXT } from '../../constants/theme';
import { useTapGuard } from '../../hooks/useTapGuard';
import { useToastRoom } from '../../hooks/useToastRoom';

// A toast that slid in would cross controls on its way.
const AT_ONCE = { type: 'timing', duration: 0 };
const WIDEST = 480;
// In less room than this, the words are smaller and stand without their icon.
const ROOMY_FROM = 260;

function ToastCard({ icon: Icon, message, action, number, onDone }) {
  const { left, right } = useToastRoom();
  const room = useWindowDimensions().width - left - right;
  const isTight = room < ROOMY_FROM;
  const isGuarded = useTapGuard(`${number} ${left} ${right}`);
  // On a phone it fills its room, so that no stub of the title shows beside it.
  const size = room > WIDEST ? { maxWidth: WIDEST } : { width: room };
  const place = { ...size, marginLeft: left, marginRight: right };
  const act = () => {
    onDone();
    action.onPress();
  };

  return (
    <View role="status" style={[styles.toast, place, isTight && styles.tight]}>
      <View style={styles.words}>
        {!isTight && <Icon aria-hidden size={20} color={COLORS.textOnBrand} />}
        <Text style={[styles.message, isTight && styles.small]}>{message}</Text>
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
          <Text style={[isTight ? TEXT.label : TEXT.button, styles.actionTitle]}>
            {action.title}
          </Text>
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
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.night,
  },
  tight: { gap: 0, paddingLeft: SPACING.sm, paddingRight: SPACING.xs },
  words: {
    pointerEvents: 'none',
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  message: { ...TEXT.label, flexShrink: 1, paddingVertical: SPACING.xs, color: COLORS.textOnBrand },
  small: { fontSize: TEXT.caption.fontSize, lineHeight: 14, paddingVertical: 2 },
  passive: { pointerEvents: 'none' },
  action: {
    minWidth: LAYOUT.touchTarget,
    minHeight: 48,
    // Stays within the header when long words make the toast hang below it.
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionTitle: { color: COLORS.textOnBrand, textDecorationLine: 'underline' },
});
