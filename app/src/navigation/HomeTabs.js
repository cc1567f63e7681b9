// The role's main screens: bottom tabs on a phone; on a wide screen the sidebar switches them.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import ScreenFrame from './ScreenFrame';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

// On the web a covered tab stays in the page, where the keyboard could still reach it.
function TabScene({ children }) {
  const isFocused = useIsFocused();
  return (
    <View inert={!isFocused} style={styles.scene}>
      {children}
    </View>
  );
}

export default function HomeTabs({ tabs }) {
  const { wide } = useLayout();

  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => !wide && <TabBar tabs={tabs} {...bar} />}
      screenLayout={({ options, navigation, children }) => (
        <TabScene>
          <ScreenFrame isTab title={options.title} navigation={navigation}>
            {children}
          </ScreenFrame>
        </TabScene>
      )}
    >
      {tabs.map(({ name, title, component }) => (
        <Tabs.Screen key={name} name={name} component={component} options={{ title }} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
