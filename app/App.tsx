/** Builds the root component from the services that an entry point supplies. */
import './src/i18n';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, type ReactNode, Suspense } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ScreenErrorBoundary } from './src/components/ui/ScreenErrorBoundary';
import { ToastHost } from './src/components/ui/ToastHost';
import { RuntimeProvider } from './src/contexts/RuntimeContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { AppServices } from './src/services/appServices';
import { createRuntimeLoader } from './src/services/runtime';
import { colors } from './src/theme';

export function createApp(services: AppServices): ComponentType {
  const runtimeLoader = createRuntimeLoader(services);

  return function App(): ReactNode {
    return (
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="light" />
          <ScreenErrorBoundary onReset={runtimeLoader.clearFailure}>
            <Suspense>
              <RuntimeProvider loader={runtimeLoader}>
                <RootNavigator />
              </RuntimeProvider>
            </Suspense>
          </ScreenErrorBoundary>
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
