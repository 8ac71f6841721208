import { useTexts } from '../../i18n';
import { ExportButton, type ExportButtonAppearance } from './export-button';
import { exportButtonTexts } from './texts';
import type { BuildFile } from './use-export';

export function StatementButton({ customerCode, ...appearance }: { customerCode: string } & ExportButtonAppearance) {
  const t = useTexts(exportButtonTexts);
  const buildFile: BuildFile = ({ buildStatementPdf }, job) => buildStatementPdf(job, customerCode);
  return <ExportButton label={t('statement')} buildFile={buildFile} {...appearance} />;
}
