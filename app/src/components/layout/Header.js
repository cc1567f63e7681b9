// The bar atop a screen: red on a phone, white beside the sidebar on a desk.
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, LAYOUT, RADIUS, SPACING, TEXT } from '../../constants/theme';
import { useOfferToastRoom } from '../../hooks/useToastRoom';
import IconButton from '../controls/IconButton';
import Avatar from '../display/Avatar';

export default function Header({
  title,
  subtitle,
  actions = [],
  onBack,
  userName,
  onOpenSettings,
  wide,
}) {
  const { top } = useSafeAreaInsets();
  const color = wide ? COLORS.text : COLORS.textOnBrand;
  const buttons = actions.filter(Boolean);
  const reachOf = (...controls) =>
    (wide ? SPACING.md : SPACING.sm) + controls.filter(Boolean).length * LAYOUT.touchTarget;
  useOfferToastRoom(reachOf(onBack), reachOf(...buttons, onOpenSettings));

  return (
    <View role="banner" style={[wide ? styles.desk : styles.phone, { paddingTop: top }]}>
      <View style={styles.row}>
        {onBack && <IconButton icon={ArrowLeft} label="Back" color={color} onPress={onBack} />}
        <View style={styles.titles}>
          <Text role="heading" aria-level={1} numberOfLines={1} style={[TEXT.title, { color }]}>
            {title}
          </Text>
          {subtitle ? (
            <Text numberOfLines={1} style={[TEXT.caption, { color }]}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {buttons.map((action) => (
          <IconButton key={action.label} color={color} {...action} />
        ))}
        {onOpenSettings && (
          <View style={styles.avatar}>
            <Avatar name={userName} onBrand={!wide} />
            <Pressable
              role="button"
              aria-label="Settings"
              onPress={onOpenSettings}
              style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  phone: { backgroundColor: COLORS.brand, paddingHorizontal: SPACING.sm },
  desk: {
    backgroundColor: COLORS.card,
    paddingHorizontal: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
  },
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  pressed: { borderRadius: RADIUS.round, backgroundColor: COLORS.scrim, opacity: 0.4 },
  avatar: {
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
