// Draws the toasts that services/toast.js asks for, above the tab bar or a screen's footer.
import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { COLORS, LAYOUT, RADIUS, SHADOWS, SPACING, STATES, TEXT } from '../../constants/theme';

function ToastCard({ icon: Icon, message, action, onDone }) {
  const act = () => {
    onDone();
    action.onPress();
  };

  return (
    <View role="status" style={styles.toast}>
      <Icon aria-hidden size={20} color={COLORS.textOnBrand} />
      <Text style={styles.message}>{message}</Text>
      {action && (
        <Pressable
          role="button"
          onPress={act}
          style={({ pressed }) => [styles.action, pressed && STATES.pressed]}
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
    return (
      isVisible && <ToastCard icon={icon} message={text1} action={props.action} onDone={hide} />
    );
  };

const TOAST_KINDS = {
  success: drawWith(CircleCheck),
  error: drawWith(CircleAlert),
  news: drawWith(Bell),
};

export default function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={TOAST_KINDS} position="bottom" bottomOffset={bottom + 88} />;
}

const styles = StyleSheet.create({
  toast: {
    ...SHADOWS.raised,
    width: '92%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.night,
  },
  message: { ...TEXT.label, flex: 1, paddingVertical: SPACING.md, color: COLORS.textOnBrand },
  action: {
    minWidth: LAYOUT.touchTarget,
    minHeight: LAYOUT.touchTarget,
    justifyContent: 'center',
  },
  actionTitle: { ...TEXT.button, color: COLORS.brandTint, textDecorationLine: 'underline' },
});
