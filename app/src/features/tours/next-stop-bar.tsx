import { buildNavigationUrl } from '@aco/domain/contact-links';
import { Platform, StyleSheet } from 'react-native';
import { getExactPosition } from '../../core/map/pins';
import { recordVisit } from '../../core/tours/edit-tour';
import type { StopDetail } from '../../core/tours/tour-detail';
import { useAccount, useReadOnly } from '../../hooks/account';
import { useTexts } from '../../i18n';
import { Button, createFlexStyle, Row, Text, useToast } from '../../ui';
import { useOpenUrl } from '../../widgets/contact-actions';
import { tourTexts } from './texts';
import { getStopName } from './tour-labels';
import { useTourAction } from './use-tour-action';

export function NextStopBar({ tourId, stop }: { tourId: string; stop: StopDetail }) {
  const t = useTexts(tourTexts);
  const account = useAccount();
  const isReadOnly = useReadOnly();
  const showToast = useToast();
  const openUrl = useOpenUrl();
  const name = getStopName(t, stop);
  const navigationUrl = stop.details && buildNavigationUrl(stop.details, getExactPosition(stop.pin), Platform.OS);

  const markPlanned = useTourAction(() => recordVisit(account, tourId, stop.customer, { state: 'planned' }));
  const markVisited = useTourAction(
    () => recordVisit(account, tourId, stop.customer, { state: 'visited' }),
    () => showToast({ message: t('markedVisited', { name }), onUndo: markPlanned.run }),
  );

  return (
    <Row gap="sm" wrap>
      <Text variant="small" strong numberOfLines={2} style={styles.half}>
        {t('nextStop', { name })}
      </Text>
      <Row gap="sm" wrap style={styles.half}>
        <Button
          variant="primary"
          icon="navigation"
          label={t('navigate')}
          accessibilityLabel={t('navigateNext')}
          disabled={!navigationUrl}
          onPress={() => navigationUrl && openUrl(navigationUrl)}
          style={styles.button}
        />
        <Button
          icon="check"
          label={t('markVisited')}
          disabled={isReadOnly}
          onPress={markVisited.run}
          style={styles.button}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The name stands beside the buttons where both fit, and above them otherwise.
  half: createFlexStyle(320),
  button: { flexGrow: 1 },
});
