// The frame of a signed-in screen: header, banner, body and a footer that stays above the keyboard.
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, LAYOUT, SPACING } from '../../constants/theme';
import { ChromeContext } from '../../context/ChromeContext';
import Header from './Header';

const MAX_WIDTHS = { form: LAYOUT.formWidth, page: LAYOUT.pageWidth, full: '100%' };

export default function Screen({
  title,
  subtitle,
  actions,
  banner,
  footer,
  width = 'form',
  scroll = true,
  contentStyle,
  children,
}) {
  const { aboveTabBar, ...chrome } = useContext(ChromeContext);
  const insets = useSafeAreaInsets();
  const column = [styles.column, { maxWidth: MAX_WIDTHS[width] }];
  const clearOfHomeBar = { paddingBottom: aboveTabBar ? 0 : insets.bottom };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Header {...chrome} title={title ?? chrome.title} subtitle={subtitle} actions={actions} />
      {banner}
      <View role="main" style={[styles.fill, !footer && clearOfHomeBar]}>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.scrolled, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, clearOfHomeBar]}>
            <View style={[column, styles.footerContent]}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.page },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  scrolled: { flexGrow: 1, padding: SPACING.md, gap: SPACING.md },
  footer: { backgroundColor: COLORS.card, borderTopWidth: 1, borderTopColor: COLORS.border },
  footerContent: { paddingHorizontal: SPACING.md, paddingVertical: 12, gap: SPACING.sm },
});
