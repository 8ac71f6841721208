import { useState } from 'react';
import type { CatalogFilter } from '../../core/catalog/catalog-filter';
import { searchCatalog } from '../../core/catalog/search-catalog';
import { maxItemCounts, type CatalogFormat } from '../../core/exports/catalog-formats';
import type { CatalogSelection } from '../../core/exports/catalog-selection';
import { useQuery } from '../../hooks/use-query';
import { useSale } from '../../hooks/use-sale';
import { useTexts } from '../../i18n';
import {
  Banner,
  Button,
  Column,
  Figure,
  IconButton,
  ListRow,
  LoadingState,
  ProgressBar,
  Section,
  Sheet,
  Text,
  type IconName,
} from '../../ui';
import { FigureRow } from '../figure-row';
import { exportButtonTexts } from './texts';
import { useExport } from './use-export';

const formatOptions: { format: CatalogFormat; icon: IconName }[] = [
  { format: 'priceList', icon: 'file-text' },
  { format: 'pictureCatalog', icon: 'image' },
  { format: 'spreadsheet', icon: 'file-spreadsheet' },
];

/** Exports every match of `filter` at the active customer's prices. */
export function CatalogExportButton({ filter }: { filter: CatalogFilter }) {
  const t = useTexts(exportButtonTexts);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="share" label={t('exportCatalog')} onPress={() => setOpen(true)} />
      {isOpen && <CatalogExportSheet filter={filter} onClose={() => setOpen(false)} />}
    </>
  );
}

function CatalogExportSheet({ filter, onClose }: { filter: CatalogFilter; onClose: () => void }) {
  const t = useTexts(exportButtonTexts);
  const sale = useSale();
  const selection = useQuery(
    async (db) => sale && { sale, filter, itemCodes: await searchCatalog(db, sale, filter) },
    [sale, filter],
  );
  // The sheet stays open until sharing ends, because iOS presents the share sheet from it.
  const { start, isRunning, progress } = useExport(onClose);

  function renderContent() {
    if (isRunning) return <ExportProgress progress={progress ?? 1} onCancel={onClose} />;
    if (!selection) return <LoadingState />;
    if (selection.itemCodes.length === 0) return <Banner message={t('noItems')} />;
    return (
      <FormatList
        selection={selection}
        onSelect={(format) => start(({ catalogBuilders }, job) => catalogBuilders[format](job, selection))}
      />
    );
  }

  return (
    <Sheet title={t('exportCatalog')} onClose={onClose}>
      {renderContent()}
    </Sheet>
  );
}

function FormatList({
  selection,
  onSelect,
}: {
  selection: CatalogSelection;
  onSelect: (format: CatalogFormat) => void;
}) {
  const t = useTexts(exportButtonTexts);
  const { customer } = selection.sale;
  const itemCount = selection.itemCodes.length;
  return (
    <>
      <Text color="muted">{`${t('items', { count: itemCount })} · ${customer ? t('pricesFor', { name: customer.name }) : t('basePrices')}`}</Text>
      <Section>
        {formatOptions.map(({ format, icon }) => {
          const isOverLimit = itemCount > maxItemCounts[format];
          return isOverLimit ? (
            <ListRow
              key={format}
              icon={icon}
              color="muted"
              title={t(format)}
              subtitle={t('tooManyItems', { count: maxItemCounts[format] })}
            />
          ) : (
            <ListRow
              key={format}
              icon={icon}
              chevron
              title={t(format)}
              subtitle={t(`${format}Hint`)}
              onPress={() => onSelect(format)}
            />
          );
        })}
      </Section>
    </>
  );
}

function ExportProgress({ progress, onCancel }: { progress: number; onCancel: () => void }) {
  const t = useTexts(exportButtonTexts);
  return (
    <>
      <Column gap="sm">
        <FigureRow label={<Text color="muted">{t(progress < 1 ? 'preparing' : 'finishing')}</Text>}>
          <Figure strong>{`${Math.floor(progress * 100)}%`}</Figure>
        </FigureRow>
        <ProgressBar label={t('preparing')} value={progress} />
      </Column>
      <Button label={t('cancel')} onPress={onCancel} />
    </>
  );
}
