// The stack of screens, with the sidebar beside it on a wide screen.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import HomeTabs from './HomeTabs';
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
      screenOptions={{ headerShown: false }}
      layout={({ state, navigation, children }) => (
        <View style={styles.row}>
          {wide && signedIn && <Sidebar screens={screens} state={state} navigation={navigation} />}
          <View style={styles.content}>{children}</View>
        </View>
      )}
    >
      {signedIn && <Stack.Screen name="Tabs">{() => <HomeTabs tabs={tabs} />}</Stack.Screen>}
      {stack.map(({ name, title, component }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={{ title }}
          layout={({ navigation, children }) => (
            <ScreenFrame title={title} navigation={navigation}>
              {children}
            </ScreenFrame>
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
