import type { AuditAction } from '../../audit/tables';
import { accountTexts } from '../accounts/texts';
import { companyTexts } from '../company/texts';
import { connectionTexts } from '../connections/texts';
import { useTexts } from '../page-state';
import type { AuditRow } from './history';

/** The actions whose details come from `describeChanges`. */
const changeActions: AuditAction[] = ['company-changed', 'user-changed', 'connection-changed'];

/** Shows each changed field under the label that it has in its form. */
export function AuditDetails({ row }: { row: AuditRow }) {
  const account = useTexts(accountTexts);
  const company = useTexts(companyTexts);
  const connection = useTexts(connectionTexts);
  if (!changeActions.includes(row.action)) return <>{row.details}</>;

  const labels: Record<string, string> = {
    ...company.fields,
    name: account.name,
    role: account.role,
    agentCode: account.agent,
    customerCode: account.customer,
    language: account.language,
    assignablePriceLists: company.priceLists,
    channel: connection.exportTitle,
  };
  const text = row.details.startsWith('logoHash: ')
    ? company.logo
    : row.details.replace(/(?<=^|; )\w+(?=: )/g, (field) => labels[field] ?? field);
  return <>{text}</>;
}
