import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createScanFilter } from '../../../core/catalog/scan-filter';
import { usePlatform } from '../../../hooks/platform';
import { commonTexts, useTexts } from '../../../i18n';
import { Banner, Button, radius, Text } from '../../../ui';
import { fastEntryTexts } from './texts';

const CLOCK_TICK_MS = 200;

/** Counts timer ticks instead of wall time, so that a blocked JavaScript thread does not look like a code out of view. */
function useScanClock() {
  const timeMsRef = useRef(0);
  useEffect(() => {
    const interval = setInterval(() => (timeMsRef.current += CLOCK_TICK_MS), CLOCK_TICK_MS);
    return () => clearInterval(interval);
  }, []);
  return timeMsRef;
}

export function CameraEntry({ showsHint, onCode }: { showsHint: boolean; onCode: (code: string) => void }) {
  const t = useTexts(fastEntryTexts);
  const tCommon = useTexts(commonTexts);
  const { Scanner, openSettings } = usePlatform();
  const isFocused = useIsFocused();
  const { height } = useWindowDimensions();
  const timeMsRef = useScanClock();
  const [isNewScan] = useState(createScanFilter);
  const [failure, setFailure] = useState<'denied' | 'no-camera' | null>(null);

  function handleCode(code: string) {
    if (isNewScan(code, timeMsRef.current)) onCode(code);
  }

  if (failure) {
    const action = { label: tCommon('retry'), onPress: () => setFailure(null) };
    return (
      <>
        <Banner
          icon="camera"
          title={t(failure)}
          message={t(failure === 'denied' ? 'deniedHint' : 'noCameraHint')}
          action={action}
        />
        {failure === 'denied' && openSettings && <Button label={t('openSettings')} onPress={openSettings} />}
      </>
    );
  }
  return (
    <>
      <View style={[styles.preview, { height: height / 4 }]}>
        {/* A covered screen stays mounted, and must not keep adding what the camera sees. */}
        {isFocused && <Scanner onCode={handleCode} onUnavailable={setFailure} />}
        <View style={styles.viewfinder} />
      </View>
      {showsHint && (
        <Text variant="small" color="muted">
          {t('cameraHint')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: 'black',
  },
  viewfinder: { width: '70%', height: '60%', borderWidth: 2, borderColor: 'white', borderRadius: radius.md },
});
