import type { CommissionFilter } from '../../core/stats/commission-statement';
import { useTexts } from '../../i18n';
import { ExportButton, type ExportButtonAppearance } from './export-button';
import { exportButtonTexts } from './texts';
import type { BuildFile } from './use-export';

export function CommissionStatementButton({
  agentCode,
  from,
  to,
  ...appearance
}: CommissionFilter & ExportButtonAppearance) {
  const t = useTexts(exportButtonTexts);
  const buildFile: BuildFile = ({ buildCommissionStatementPdf }, job) =>
    buildCommissionStatementPdf(job, { agentCode, from, to });
  return <ExportButton label={t('shareAsPdf')} buildFile={buildFile} {...appearance} />;
}
