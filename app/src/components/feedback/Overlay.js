// What a dialog and a sheet share: a titled, scrolling panel over a scrim, clear of the keyboard.
import X from 'lucide-react-native/icons/x';
import { useLayoutEffect } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SHADOWS, SPACING, TEXT } from '../../constants/theme';
import { useTapGuard } from '../../hooks/useTapGuard';
import { putKeyboardAway } from '../../services/keyboard';
import IconButton from '../controls/IconButton';
import Layer from './Layer';

export default function Overlay({
  visible,
  title,
  onClose,
  footer,
  scrimStyle,
  panelStyle,
  children,
}) {
  // The second half of the double tap that opened it lands on the scrim.
  const isJustOpened = useTapGuard(visible);
  const { top } = useSafeAreaInsets();
  // KeyboardAvoidingView makes no room for a keyboard that was open before it appeared.
  useLayoutEffect(() => {
    if (visible) putKeyboardAway();
  }, [visible]);
  if (!visible) return null;

  return (
    <Layer label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top }]}>
        <View style={[styles.fill, scrimStyle]}>
          <View style={[styles.panel, panelStyle]}>
            <View style={styles.head}>
              <Text role="heading" aria-level={2} style={styles.title}>
                {title}
              </Text>
              <IconButton icon={X} label="Dismiss" onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={isJustOpened ? undefined : onClose}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: COLORS.scrim },
  fill: { flex: 1, alignItems: 'center' },
  panel: {
    ...SHADOWS.raised,
    zIndex: 1,
    width: '100%',
    maxHeight: '90%',
    backgroundColor: COLORS.card,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 12,
    paddingLeft: SPACING.lg,
    paddingRight: 12,
  },
  title: { ...TEXT.title, flex: 1 },
  body: { padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg, gap: SPACING.sm },
});
