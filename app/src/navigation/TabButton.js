// One tab of the bottom bar or the sidebar: its icon, its badge and the label that it is given.
import { Pressable, StyleSheet, Text } from 'react-native';
import { COLORS, RADIUS, STATES, TEXT } from '../constants/theme';
import { useListingCounts } from '../hooks/listings/useStaffListings';
import { useBadge } from '../hooks/useSession';

export default function TabButton({ tab, selected, color, style, badgeStyle, onPress, children }) {
  const { title, icon: Icon, showsBadge, showsAttention } = tab;
  const badge = useBadge();
  const { data: counts } = useListingCounts({ skip: !showsAttention });
  const waiting = (showsBadge ? badge : counts?.attention) ?? 0;
  const count = waiting > 99 ? '99+' : waiting;
  const state = showsBadge ? 'unread' : 'needing attention';

  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      aria-label={waiting > 0 ? `${title}, ${count} ${state}` : title}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && STATES.pressed]}
    >
      <Icon aria-hidden size={24} color={color} />
      {children}
      {waiting > 0 && (
        <Text testID="tab-badge" allowFontScaling={false} style={[styles.badge, badgeStyle]}>
          {count}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...TEXT.pill,
    position: 'absolute',
    top: 3,
    minWidth: 20,
    paddingHorizontal: 4,
    lineHeight: 16,
    textAlign: 'center',
    overflow: 'hidden',
    color: COLORS.textOnBrand,
    borderWidth: 2,
    borderColor: COLORS.card,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.brand,
  },
});
