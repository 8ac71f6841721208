import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsPresenting } from '../hooks/presentation-mode';
import { useGoBack } from '../hooks/use-go-back';
import { BackButton, ScreenChromeContext, type ScreenChrome } from '../ui';
import { AppErrorBoundary } from './error-boundary';
import { StatusBanner } from './status-banner';
import { SyncChip } from './sync-chip';
import { useHasTabRail } from './tab-bar';

/** Keeps `children` clear of the system bars and the keyboard. The tab bar pads `tabBarEdge` itself. */
export function SafeFrame({ tabBarEdge, children }: { tabBarEdge?: 'bottom' | 'left'; children: ReactNode }) {
  const insets = { ...useSafeAreaInsets(), ...(tabBarEdge && { [tabBarEdge]: 0 }) };
  const padding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <View role="main" style={[styles.fill, padding]}>
      {/* Android needs `padding` too: an edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

export function StackScreenFrame({ hasBackButton, children }: { hasBackButton: boolean; children: ReactNode }) {
  const goBack = useGoBack();
  const isPresenting = useIsPresenting();
  const chrome = useMemo(
    () => ({ hasBackButton, banners: !isPresenting && <StatusBanner /> }),
    [hasBackButton, isPresenting],
  );
  return (
    <SafeFrame>
      <AppErrorBoundary onBack={goBack}>
        {hasBackButton && <BackButton onPress={goBack} />}
        <ScreenChromeContext value={chrome}>{children}</ScreenChromeContext>
      </AppErrorBoundary>
    </SafeFrame>
  );
}

const tabChrome: ScreenChrome = { isTab: true, status: <SyncChip />, banners: <StatusBanner /> };

export function TabScreenFrame({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const hasRail = useHasTabRail();
  const clearSelection = () => navigation.dispatch(CommonActions.replaceParams({}));
  return (
    <SafeFrame tabBarEdge={hasRail ? 'left' : 'bottom'}>
      <AppErrorBoundary onBack={clearSelection}>
        <ScreenChromeContext value={tabChrome}>{children}</ScreenChromeContext>
      </AppErrorBoundary>
    </SafeFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
