import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { PlatformContext, type Platform } from '../hooks/platform';
import { ToastProvider, useColors } from '../ui';
import { AppErrorBoundary } from './error-boundary';
import { LocaleProvider } from './locale-provider';
import { Startup } from './startup';

export function App({ platform }: { platform: Platform }) {
  const colors = useColors();
  return (
    <PlatformContext value={platform}>
      <View style={{ flex: 1, backgroundColor: colors.canvas }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          <LocaleProvider>
            <ToastProvider>
              <AppErrorBoundary>
                <Startup />
              </AppErrorBoundary>
            </ToastProvider>
          </LocaleProvider>
        </SafeAreaProvider>
      </View>
    </PlatformContext>
  );
}
