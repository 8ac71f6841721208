import { useSale } from '../../hooks/use-sale';
import { useTexts } from '../../i18n';
import { ExportButton } from './export-button';
import { exportButtonTexts } from './texts';
import type { BuildFile } from './use-export';

export function ItemSheetButton({ itemCode }: { itemCode: string }) {
  const t = useTexts(exportButtonTexts);
  const sale = useSale();
  const buildFile: BuildFile | undefined =
    sale && (({ buildItemSheetPdf }, job) => buildItemSheetPdf(job, sale, itemCode));
  return <ExportButton iconOnly label={t('shareAsPdf')} buildFile={buildFile} />;
}
