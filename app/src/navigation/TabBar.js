// The bottom tabs of a phone.
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../constants/theme';
import TabButton from './TabButton';

export default function TabBar({ tabs, state, navigation, insets }) {
  const open = ({ key, name }) => {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  };

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab, position) => {
          const selected = position === state.index;
          const color = selected ? COLORS.chosen : COLORS.textSecondary;
          return (
            <TabButton
              key={tab.name}
              tab={tab}
              selected={selected}
              color={color}
              style={styles.tab}
              badgeStyle={styles.badge}
              onPress={() => open(state.routes[position])}
            >
              <Text numberOfLines={1} maxFontSizeMultiplier={1.3} style={[TEXT.pill, { color }]}>
                {tab.title}
              </Text>
            </TabButton>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: COLORS.card, borderTopWidth: 1, borderTopColor: COLORS.border },
  badge: { left: '50%', marginLeft: SPACING.xs },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: SPACING.sm },
});
