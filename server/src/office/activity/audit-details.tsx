import type { AuditAction } from '../../audit/tables';
import { easyfattTexts } from '../../erp/easyfatt/office/texts';
import { languageNames } from '../../i18n/languages';
import { accountTexts } from '../accounts/texts';
import { companyTexts } from '../company/texts';
import { connectionTexts } from '../connections/texts';
import { channelLabels } from '../imports/texts';
import { useTexts } from '../page-state';
import type { AuditRow } from './history';

/** The actions whose details come from `describeChanges`. */
const changeActions: AuditAction[] = ['company-changed', 'user-created', 'user-changed', 'connection-changed'];

const CHANGE_PATTERN = /^(\w+): (.*?) → (.*)$/;

/** Shows each changed field on its own line, with the labels that it and its options have in their form. */
export function AuditDetails({ row }: { row: AuditRow }) {
  const account = useTexts(accountTexts);
  const company = useTexts(companyTexts);
  const fieldLabels = new Map(
    Object.entries({
      ...company.fields,
      name: account.name,
      role: account.role,
      agentCode: account.agent,
      customerCode: account.customer,
      language: account.language,
      assignablePriceLists: company.priceLists,
      channel: useTexts(connectionTexts).exportTitle,
      priceListNames: useTexts(easyfattTexts).priceListsTitle,
    }),
  );
  const optionLabels: Record<string, Record<string, string>> = {
    role: account.roles,
    language: languageNames,
    channel: useTexts(channelLabels),
  };
  if (!changeActions.includes(row.action)) return row.details ? <p>{row.details}</p> : null;

  function translateChange(change: string): string {
    const [, field = '', ...values] = CHANGE_PATTERN.exec(change) ?? [];
    if (field === 'logoHash') return company.logo;
    const label = fieldLabels.get(field);
    if (!label) return change;
    const shownValues = row.action === 'user-created' ? values.slice(1) : values;
    return `${label}: ${shownValues.map((value) => optionLabels[field]?.[value] ?? value).join(' → ')}`;
  }

  const changes = row.details.split(/; (?=\w+: )/).filter(Boolean);
  return changes.map((change) => <p>{translateChange(change)}</p>);
}
