// One tab of the bottom bar or the sidebar: its icon, its badge and the label that it is given.
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { COLORS, RADIUS, STATES, TEXT } from '../constants/theme';
import { useBadge } from '../hooks/useBadge';

export default function TabButton({ tab, selected, color, style, onPress, children }) {
  const { title, icon: Icon, showsBadge } = tab;
  const badge = useBadge();
  const unread = showsBadge ? badge : 0;

  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      aria-label={unread > 0 ? `${title}, ${unread} unread` : title}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && STATES.pressed]}
    >
      <View>
        <Icon aria-hidden size={24} color={color} />
        {unread > 0 && (
          <View style={styles.badgeAnchor}>
            <Text testID="tab-badge" allowFontScaling={false} style={styles.badge}>
              {unread > 99 ? '99+' : unread}
            </Text>
          </View>
        )}
      </View>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  badgeAnchor: { position: 'absolute', top: -7, left: 14, width: 40, alignItems: 'flex-start' },
  badge: {
    ...TEXT.pill,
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
