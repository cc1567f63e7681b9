// The red sidebar of a wide screen, which narrows to a rail of icons.
import { ROLE_LABELS } from '@dealer-car-buying/rules/roles';
import { getFocusedRouteNameFromRoute, StackActions } from '@react-navigation/native';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Logo from '../components/display/Logo';
import { PRODUCT_NAME } from '../constants/product';
import { COLORS, LAYOUT, RADIUS, SPACING, TEXT } from '../constants/theme';
import { useLayout } from '../hooks/useLayout';
import { useSession } from '../hooks/useSession';
import TabButton from './TabButton';

function currentTab({ tabs, stack }, { routes, index }) {
  const detail = stack.find((screen) => screen.name === routes[index].name);
  return detail?.tab ?? getFocusedRouteNameFromRoute(routes[0]) ?? tabs[0].name;
}

export default function Sidebar({ screens, state, navigation }) {
  const { me, role } = useSession();
  const { rail } = useLayout();
  const { top } = useSafeAreaInsets();
  const current = currentTab(screens, state);

  return (
    <View role="navigation" style={[styles.sidebar, rail && styles.rail, { paddingTop: top }]}>
      <View style={styles.brand}>
        <Logo size={38} style={styles.logo} />
        {!rail && <Text style={styles.product}>{PRODUCT_NAME}</Text>}
      </View>
      <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
        {screens.tabs.map((tab) => {
          const selected = tab.name === current;
          const color = selected ? COLORS.text : COLORS.textOnBrand;
          return (
            <TabButton
              key={tab.name}
              tab={tab}
              selected={selected}
              color={color}
              style={[styles.tab, selected && styles.selected]}
              badgeStyle={styles.badge}
              onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: tab.name }))}
            >
              {!rail && <Text style={[TEXT.button, { color }]}>{tab.title}</Text>}
            </TabButton>
          );
        })}
      </View>
      {!rail && (
        <View style={styles.account}>
          <Text numberOfLines={2} style={styles.employer}>
            {me.dealership?.name ?? me.operator.name}
          </Text>
          <Text numberOfLines={2} style={styles.person}>
            {`${me.displayName} · ${ROLE_LABELS[role]}`}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: LAYOUT.sidebarWidth, paddingHorizontal: 11, backgroundColor: COLORS.brand },
  rail: { width: LAYOUT.railWidth },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 5, marginVertical: 12 },
  logo: { borderWidth: 2, borderColor: COLORS.card },
  product: { ...TEXT.button, flex: 1, fontWeight: '700', color: COLORS.textOnBrand },
  tabs: { flex: 1, gap: SPACING.xs, paddingTop: SPACING.sm },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: 12,
    borderRadius: RADIUS.control,
  },
  badge: { left: SPACING.lg },
  selected: { backgroundColor: COLORS.card },
  account: {
    gap: 2,
    padding: 12,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.brandPressed,
  },
  employer: { ...TEXT.label, color: COLORS.textOnBrand },
  person: { ...TEXT.caption, color: COLORS.textOnBrand },
});
