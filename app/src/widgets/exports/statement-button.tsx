import { useTexts } from '../../i18n';
import { ExportButton } from './export-button';
import { exportButtonTexts } from './texts';
import type { BuildFile } from './use-export';

export function StatementButton({ customerCode }: { customerCode: string }) {
  const t = useTexts(exportButtonTexts);
  const buildFile: BuildFile = ({ buildStatementPdf }, job) => buildStatementPdf(job, customerCode);
  return <ExportButton label={t('statement')} buildFile={buildFile} />;
}
