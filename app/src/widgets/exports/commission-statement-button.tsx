import type { CommissionFilter } from '../../core/stats/commission-statement';
import { useTexts } from '../../i18n';
import { ExportButton } from './export-button';
import { exportButtonTexts } from './texts';
import type { BuildFile } from './use-export';

export function CommissionStatementButton({ iconOnly, ...filter }: CommissionFilter & { iconOnly?: boolean }) {
  const t = useTexts(exportButtonTexts);
  const buildFile: BuildFile = ({ buildCommissionStatementPdf }, job) => buildCommissionStatementPdf(job, filter);
  return <ExportButton label={t('shareAsPdf')} buildFile={buildFile} iconOnly={iconOnly} />;
}
