import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import type { StopDetail } from '../../core/tours/tour-detail';
import { useTexts } from '../../i18n';
import {
  Badge,
  createFlexStyle,
  createStyles,
  Icon,
  IconButton,
  MIN_TARGET_SIZE,
  radius,
  Row,
  space,
  Text,
  Touchable,
} from '../../ui';
import { OverdueBadge } from '../../widgets/customer-status';
import { StopStateBadge } from '../../widgets/stop-state-badge';
import { tourTexts } from './texts';
import { getStopName } from './tour-labels';

interface StopRowProps {
  stop: StopDetail;
  index: number;
  isLast: boolean;
  canReorder: boolean;
  onOpen: () => void;
  onMove: (toIndex: number) => void;
}

export function StopRow({ stop, index, isLast, canReorder, onOpen, onMove }: StopRowProps) {
  const t = useTexts(tourTexts);
  const styles = useStyles();
  const name = getStopName(t, stop);
  return (
    <Row wrap justify="flex-end" style={styles.row}>
      {canReorder && (
        <Sortable.Handle>
          <View role="img" aria-label={t('drag', { name })} style={styles.handle}>
            <Icon name="grip-vertical" color="muted" />
          </View>
        </Sortable.Handle>
      )}
      <Touchable onPress={onOpen} style={[styles.content, !canReorder && styles.padded]}>
        <Text color={stop.state === 'planned' ? 'ink' : 'muted'}>{`${index + 1}. ${name}`}</Text>
        <Row gap="xs" wrap>
          {!!stop.details?.city && (
            <Text variant="small" color="muted">
              {stop.details.city}
            </Text>
          )}
          <StopStateBadge state={stop.state} />
          {stop.details?.overdue && <OverdueBadge />}
          {stop.details && !stop.pin && <Badge icon="map-pin-off" label={t('notOnMap')} />}
        </Row>
        {!!stop.note && (
          <Text variant="small" numberOfLines={2}>
            {stop.note}
          </Text>
        )}
      </Touchable>
      {canReorder && (
        <Row>
          <IconButton
            icon="arrow-up"
            label={t('moveUp', { name })}
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('moveDown', { name })}
            disabled={isLast}
            onPress={() => onMove(index + 1)}
          />
        </Row>
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: { borderWidth: 1, borderColor: colors.rule, borderRadius: radius.md, backgroundColor: colors.surface },
  handle: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  content: {
    ...createFlexStyle(120),
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.sm,
  },
  padded: { paddingHorizontal: space.lg },
}));
