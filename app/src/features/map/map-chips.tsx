import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { CustomerRef } from '../../core/customers/find-customer';
import { useFormats, useTexts } from '../../i18n';
import { Chip, ChipRow, Divider } from '../../ui';
import { CustomerGroupSheet } from './customer-lists';
import { mapTexts } from './texts';

interface MapChipsProps {
  unpinnedRefs: CustomerRef[];
  overdueOnly: boolean;
  onOverdueOnlyChange: (overdueOnly: boolean) => void;
  onSelect: (ref: CustomerRef) => void;
}

export function MapChips({ unpinnedRefs, overdueOnly, onOverdueOnlyChange, onSelect }: MapChipsProps) {
  const t = useTexts(mapTexts);
  const formats = useFormats();
  const navigation = useNavigation();
  const [showsUnpinned, setShowsUnpinned] = useState(false);
  return (
    <>
      <ChipRow>
        <Chip icon="route" label={t('tours')} onPress={() => navigation.navigate('Tours')} />
        <Chip label={t('overdue')} selected={overdueOnly} onPress={() => onOverdueOnlyChange(!overdueOnly)} />
        {unpinnedRefs.length > 0 && (
          <Chip
            label={t('notOnMapCount', { total: formats.number(unpinnedRefs.length) })}
            onPress={() => setShowsUnpinned(true)}
          />
        )}
      </ChipRow>
      <Divider />
      {showsUnpinned && (
        <CustomerGroupSheet
          title={t('notOnMap')}
          refs={unpinnedRefs}
          onSelect={onSelect}
          onClose={() => setShowsUnpinned(false)}
        />
      )}
    </>
  );
}
