// Wires the providers, the error boundary, the navigator and the toast host.
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import ErrorBoundary from './src/components/feedback/ErrorBoundary';
import ToastHost from './src/components/feedback/ToastHost';
import GestureRoot from './src/components/layout/GestureRoot';
import RootNavigator from './src/navigation/RootNavigator';
import { reportCrash } from './src/services/crashReports';
import { watchBackground } from './src/services/push/foreground';
import { createAppStore } from './src/store/createAppStore';

export default function App() {
  const [{ store, persistor }] = useState(createAppStore);
  // Saving waits on a timer, and in the background the app may be killed before one fires.
  useEffect(() => watchBackground(persistor.flush), [persistor]);

  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <ErrorBoundary onError={reportCrash}>
          <Provider store={store}>
            <PersistGate persistor={persistor}>
              <RootNavigator />
            </PersistGate>
          </Provider>
        </ErrorBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </GestureRoot>
  );
}
