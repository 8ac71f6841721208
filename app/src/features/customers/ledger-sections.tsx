import { buildDocumentPdfPath } from '@aco/domain/protocol/documents';
import { useNavigation } from '@react-navigation/native';
import type { CustomerCardData } from '../../core/customers/customer-card';
import { getStatementRowKey } from '../../core/documents/statement';
import { useFormats, useTexts } from '../../i18n';
import { Column, ListRow, Section, ValueRow } from '../../ui';
import { StatementButton } from '../../widgets/exports/statement-button';
import { BalanceSummary } from '../../widgets/ledger/balance-summary';
import { DocumentRow } from '../../widgets/ledger/document-row';
import { ledgerTexts } from '../../widgets/ledger/ledger-texts';
import { ReceivableRow } from '../../widgets/ledger/receivable-row';
import { cardTexts } from './card-texts';

const PREVIEW_ROW_COUNT = 3;

/** The balance and credit, then the open receivables that fall due first. */
export function BalanceSections({ card: { customer, statement, credit } }: { card: CustomerCardData }) {
  const t = useTexts(cardTexts);
  const translateLedger = useTexts(ledgerTexts);
  const formats = useFormats();
  const navigation = useNavigation();
  const hiddenRowCount = statement.rows.length - PREVIEW_ROW_COUNT;
  const openStatement = () => navigation.navigate('Statement', { customer: customer.code });
  return (
    <>
      <Column gap="sm">
        <Section>
          <BalanceSummary statement={statement} />
          {!!credit?.limit && <ValueRow label={t('creditLimit')} value={formats.money(credit.limit)} />}
          {!!credit?.limit && (
            <ValueRow
              label={t(credit.overLimit ? 'creditExceeded' : 'creditUsed')}
              value={formats.money(credit.used)}
              color={credit.overLimit ? 'bad' : 'ink'}
            />
          )}
        </Section>
        <StatementButton customerCode={customer.code} />
      </Column>
      <Section
        title={translateLedger('openReceivables')}
        action={{ label: translateLedger('statement'), onPress: openStatement }}
      >
        {statement.rows.length === 0 && <ListRow title={translateLedger('nothingToPay')} color="muted" />}
        {statement.rows.slice(0, PREVIEW_ROW_COUNT).map((row) => (
          <ReceivableRow key={getStatementRowKey(row)} row={row} />
        ))}
        {hiddenRowCount > 0 && (
          <ListRow
            title={t('moreReceivables', { count: hiddenRowCount })}
            color="accent"
            chevron
            onPress={openStatement}
          />
        )}
      </Section>
    </>
  );
}

export function DocumentsSection({ card: { customer, recentDocuments: documents } }: { card: CustomerCardData }) {
  const t = useTexts(cardTexts);
  const translateLedger = useTexts(ledgerTexts);
  const navigation = useNavigation();

  const seeAll = { label: t('seeAll'), onPress: () => navigation.navigate('Documents', { customer: customer.code }) };
  return (
    <Section title={translateLedger('documents')} action={documents.length > 0 ? seeAll : undefined}>
      {documents.length === 0 && <ListRow title={translateLedger('noDocuments')} color="muted" />}
      {documents.map((document) => (
        <DocumentRow key={buildDocumentPdfPath(document)} document={document} />
      ))}
    </Section>
  );
}
