import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { loadPreferences } from '../core/session/preferences';
import { LockScreen } from '../features/sign-in/lock-screen';
import { usePlatform, type Platform } from '../hooks/platform';
import { preferencesAtom } from '../hooks/preferences';
import { isLockedAtom, resumeSessionAtom } from '../hooks/session';
import { commonTexts, useTexts } from '../i18n';
import { EmptyState, fontFamilies } from '../ui';
import { RootNavigator } from './root-navigator';
import { SafeFrame } from './screen-frames';
import { shellTexts } from './texts';
import { useBackgroundTasks } from './use-background-tasks';

const fonts = { [fontFamilies.regular]: Inter_400Regular, [fontFamilies.strong]: Inter_600SemiBold };

const startupStateAtom = atom<'idle' | 'loading' | 'blocked' | 'failed' | 'ready'>('idle');

const runStartupAtom = atom(null, async (get, set, platform: Platform) => {
  if (!['idle', 'failed'].includes(get(startupStateAtom))) return;
  set(startupStateAtom, 'loading');
  try {
    set(preferencesAtom, await loadPreferences(platform.device.secrets));
    await platform.acquireStorage(() => set(startupStateAtom, 'blocked'));
    await set(resumeSessionAtom, platform.device);
    set(startupStateAtom, 'ready');
  } catch (error) {
    platform.device.reportFault(error);
    set(startupStateAtom, 'failed');
  }
});

/** Keeps the splash screen up while the fonts, the preferences and the saved session load. */
export function Startup() {
  const t = useTexts(shellTexts);
  const translateCommon = useTexts(commonTexts);
  const platform = usePlatform();
  const state = useAtomValue(startupStateAtom);
  const isLocked = useAtomValue(isLockedAtom);
  const runStartup = useSetAtom(runStartupAtom);
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const isLoading = state === 'idle' || state === 'loading' || !(areFontsLoaded || fontError);

  useBackgroundTasks();
  useEffect(() => void runStartup(platform), [runStartup, platform]);
  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (state === 'blocked')
    return <EmptyState icon="copy" title={t('otherTabTitle')} headingLevel={1} message={t('otherTabMessage')} />;
  if (state === 'failed') {
    const retry = { label: translateCommon('retry'), onPress: () => void runStartup(platform) };
    return (
      <SafeFrame>
        <EmptyState
          scroll
          icon="triangle-alert"
          title={t('startFailedTitle')}
          headingLevel={1}
          message={t('startFailedMessage')}
          action={retry}
        />
      </SafeFrame>
    );
  }
  if (isLocked) {
    return (
      <SafeFrame>
        <LockScreen />
      </SafeFrame>
    );
  }
  return <RootNavigator />;
}
