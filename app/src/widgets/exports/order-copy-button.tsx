import type { OrderCopy } from '../../core/exports/order-copy-pdf';
import { useTexts } from '../../i18n';
import { ExportButton, type ExportButtonAppearance } from './export-button';
import { exportButtonTexts } from './texts';
import type { BuildFile } from './use-export';

export function OrderCopyButton({ order, ...appearance }: { order: OrderCopy } & ExportButtonAppearance) {
  const t = useTexts(exportButtonTexts);
  const buildFile: BuildFile = ({ buildOrderCopyPdf }, job) => buildOrderCopyPdf(job, order);
  return <ExportButton label={t('orderCopy')} buildFile={buildFile} {...appearance} />;
}
