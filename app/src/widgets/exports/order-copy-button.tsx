import type { OrderCopy } from '../../core/exports/order-copy-pdf';
import { useTexts } from '../../i18n';
import type { ButtonProps } from '../../ui';
import { ExportButton } from './export-button';
import { exportButtonTexts } from './texts';
import type { BuildFile } from './use-export';

export function OrderCopyButton({ order, style }: { order: OrderCopy; style?: ButtonProps['style'] }) {
  const t = useTexts(exportButtonTexts);
  const buildFile: BuildFile = ({ buildOrderCopyPdf }, job) => buildOrderCopyPdf(job, order);
  return <ExportButton label={t('orderCopy')} buildFile={buildFile} style={style} />;
}
