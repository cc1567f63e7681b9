// The navigators: the stack, the tabs at its foot, and the sidebar beside it on a wide screen.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChromeContext } from '../context/ChromeContext';
import { useLayout } from '../hooks/useLayout';
import { useSession } from '../hooks/useSession';
import Scene, { STACK_OPTIONS } from './Scene';
import Sidebar from './Sidebar';
import TabBar from './TabBar';

/** Wraps each screen: tells its header what to show. */
function ScreenFrame({ title, navigation, isTab = false, children }) {
  const { me } = useSession();
  const { wide } = useLayout();
  const userName = me?.displayName;

  const chrome = useMemo(
    () => ({
      title,
      wide,
      userName,
      aboveTabBar: isTab && !wide,
      onBack: isTab ? undefined : () => navigation.goBack(),
      onOpenSettings: isTab ? () => navigation.navigate('Settings') : undefined,
    }),
    [title, wide, userName, isTab, navigation],
  );

  return <ChromeContext value={chrome}>{children}</ChromeContext>;
}

const Tabs = createBottomTabNavigator();

/** The role's main screens: bottom tabs on a phone; on a wide screen the sidebar switches them. */
function HomeTabs({ tabs }) {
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

const Stack = createNativeStackNavigator();

export default function RootStack({ screens }) {
  const { wide } = useLayout();
  const { home, tabs, stack } = screens;
  const signedIn = tabs.length > 0;

  return (
    <Stack.Navigator
      initialRouteName={home}
      screenOptions={STACK_OPTIONS}
      layout={({ state, navigation, children }) => (
        <View style={styles.row}>
          {/* Beside the sidebar the header is white. */}
          {wide && signedIn && <StatusBar style="dark" />}
          {wide && signedIn && <Sidebar screens={screens} state={state} navigation={navigation} />}
          <View style={styles.content}>{children}</View>
        </View>
      )}
    >
      {signedIn && (
        <Stack.Screen name="Tabs">
          {() => (
            <Scene>
              <HomeTabs tabs={tabs} />
            </Scene>
          )}
        </Stack.Screen>
      )}
      {stack.map(({ name, title, component }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={{ title }}
          layout={({ navigation, children }) => (
            <Scene>
              <ScreenFrame title={title} navigation={navigation}>
                {children}
              </ScreenFrame>
            </Scene>
          )}
        />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
