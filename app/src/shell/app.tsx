import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { PlatformContext, type Platform } from '../hooks/platform';
import { AppearanceProvider, ToastProvider, useColors } from '../ui';
import { AppErrorBoundary } from './error-boundary';
import { LocaleProvider } from './locale-provider';
import { Startup } from './startup';

function Canvas({ children }: { children: ReactNode }) {
  return <View style={{ flex: 1, backgroundColor: useColors().canvas }}>{children}</View>;
}

export function App({ platform }: { platform: Platform }) {
  return (
    <PlatformContext value={platform}>
      <AppearanceProvider>
        <Canvas>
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
        </Canvas>
      </AppearanceProvider>
    </PlatformContext>
  );
}
