// The role's main screens: bottom tabs on a phone; on a wide screen the sidebar switches them.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useLayout } from '../hooks/useLayout';
import Scene from './Scene';
import ScreenFrame from './ScreenFrame';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

export default function HomeTabs({ tabs }) {
  const { wide } = useLayout();

  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => !wide && <TabBar tabs={tabs} {...bar} />}
      screenLayout={({ options, navigation, children }) => (
        <Scene>
          <ScreenFrame isTab title={options.title} navigation={navigation}>
            {children}
          </ScreenFrame>
        </Scene>
      )}
    >
      {tabs.map(({ name, title, component }) => (
        <Tabs.Screen key={name} name={name} component={component} options={{ title }} />
      ))}
    </Tabs.Navigator>
  );
}
