import { useCallback, useState } from 'react';
import type { CustomerRef } from '../../core/customers/find-customer';
import type { MapCustomer, PinCollection } from '../../core/map/pins';
import type { useCustomerSearch } from '../../hooks/use-customer-search';
import { useFormats, useTexts } from '../../i18n';
import { Banner, Column, createStyles } from '../../ui';
import type { BaseMapState } from '../../widgets/map/use-base-map';
import { CustomerGroupSheet, SearchableCustomerList } from './customer-lists';
import { CustomerMap } from './customer-map';
import { CustomerPanel } from './customer-panel';
import { MapChips } from './map-chips';
import { mapTexts } from './texts';
import { CAMERA_DURATION_MS, TOWN_ZOOM, useMapCamera } from './use-map-camera';
import { usePinPlacement } from './use-pin-placement';

const SIDEBAR_WIDTH = 400;

interface MapContentProps {
  baseMap: BaseMapState;
  pins: PinCollection;
  unpinnedRefs: CustomerRef[];
  selected: MapCustomer | null;
  search: ReturnType<typeof useCustomerSearch>;
  showsList: boolean;
  /** Without `ref`, clears the selection. */
  onSelect: (ref?: CustomerRef) => void;
}

export function MapContent({ baseMap, pins, unpinnedRefs, selected, search, showsList, onSelect }: MapContentProps) {
  const t = useTexts(mapTexts);
  const formats = useFormats();
  const styles = useStyles();
  const cameraState = useMapCamera(pins.bounds, selected?.pin ?? null);
  const placement = usePinPlacement(selected, baseMap, cameraState);
  const [stackedRefs, setStackedRefs] = useState<CustomerRef[] | null>(null);
  const [pressedRef, setPressedRef] = useState<CustomerRef>();
  const [centeredRef, setCenteredRef] = useState(selected?.ref);

  if (selected?.ref !== centeredRef) {
    setCenteredRef(selected?.ref);
    // A pin that was pressed is already visible at the current zoom.
    const zoom = selected?.ref === pressedRef ? undefined : TOWN_ZOOM;
    if (selected?.pin) cameraState.setCamera({ center: selected.pin, zoom, durationMs: CAMERA_DURATION_MS });
  }

  const handlePinPress = useCallback(
    (ref: CustomerRef) => {
      setPressedRef(ref);
      onSelect(ref);
    },
    [onSelect],
  );

  function getEmptyMessage() {
    if (search.overdueOnly) return t('noOverduePins');
    return t(unpinnedRefs.length > 0 ? 'noPins' : 'noCustomers');
  }

  const panel = selected && <CustomerPanel customer={selected} placement={placement} onClose={() => onSelect()} />;
  // `MapChips` has one parent in both layouts, so a rotation keeps its open sheet.
  return (
    <Column fill style={showsList && styles.sideBySide}>
      <Column fill={baseMap.isUnavailable} style={showsList && !baseMap.isUnavailable && styles.sidebar}>
        <MapChips
          unpinnedRefs={unpinnedRefs}
          overdueOnly={search.overdueOnly}
          onOverdueOnlyChange={search.setOverdueOnly}
          onSelect={onSelect}
        />
        {baseMap.isUnavailable && <Banner fullWidth icon="list" message={t('unavailable')} />}
        {showsList && <SearchableCustomerList search={search} selectedRef={selected?.ref} onSelect={onSelect} />}
        {showsList && panel}
      </Column>
      {!baseMap.isUnavailable && (
        <Column fill>
          {!pins.bounds && !selected && <Banner fullWidth message={getEmptyMessage()} />}
          <CustomerMap
            baseMap={baseMap}
            cameraState={cameraState}
            pinGeoJson={pins.geoJson}
            selectedPin={selected?.pin ?? null}
            isPlacing={placement.hint !== null}
            onMove={placement.handleMapMove}
            onSelect={handlePinPress}
            onOpenStack={setStackedRefs}
          />
          {!showsList && panel}
        </Column>
      )}
      {stackedRefs && (
        <CustomerGroupSheet
          title={t('stacked', { total: formats.number(stackedRefs.length) })}
          refs={stackedRefs}
          onSelect={onSelect}
          onClose={() => setStackedRefs(null)}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  sideBySide: { flexDirection: 'row' },
  sidebar: { width: SIDEBAR_WIDTH, borderRightWidth: 1, borderRightColor: colors.rule },
}));
