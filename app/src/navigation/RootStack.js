// The stack of screens, with the sidebar beside it on a wide screen.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import HomeTabs from './HomeTabs';
import Scene, { STACK_OPTIONS } from './Scene';
import ScreenFrame from './ScreenFrame';
import Sidebar from './Sidebar';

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
