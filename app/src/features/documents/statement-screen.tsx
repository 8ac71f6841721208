import { findCustomer } from '../../core/customers/find-customer';
import { getStatementRowKey, readStatement } from '../../core/documents/statement';
import { useToday } from '../../hooks/account';
import { useQuery } from '../../hooks/use-query';
import { useRouteParams } from '../../hooks/use-route-params';
import { useTexts } from '../../i18n';
import { ContentColumn, Divider, EmptyState, LoadingState, Screen, VirtualList } from '../../ui';
import { CustomerNotFound } from '../../widgets/customer-not-found';
import { StatementButton } from '../../widgets/exports/statement-button';
import { BalanceSummary } from '../../widgets/ledger/balance-summary';
import { ledgerTexts } from '../../widgets/ledger/ledger-texts';
import { ReceivableRow } from '../../widgets/ledger/receivable-row';

export function StatementScreen() {
  const customerCode = useRouteParams<'Statement'>()?.customer ?? '';
  const t = useTexts(ledgerTexts);
  const today = useToday();
  const customer = useQuery((db) => findCustomer(db, customerCode), [customerCode]);
  const statement = useQuery((db) => readStatement(db, customerCode, today), [customerCode, today]);
  if (customer === null) return <CustomerNotFound title={t('statement')} />;

  return (
    <Screen
      title={t('statement')}
      subtitle={customer?.name}
      scroll={false}
      footer={<StatementButton customerCode={customerCode} />}
    >
      <ContentColumn>
        <VirtualList
          data={statement?.rows}
          keyExtractor={getStatementRowKey}
          renderItem={({ item: row }) => <ReceivableRow row={row} />}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={
            statement && (
              <>
                <BalanceSummary statement={statement} />
                <Divider />
              </>
            )
          }
          ListEmptyComponent={
            statement ? <EmptyState icon="circle-check" title={t('nothingToPay')} /> : <LoadingState />
          }
          // The rows have no controls, so a keyboard needs to focus the list itself to scroll it.
          tabIndex={0}
        />
      </ContentColumn>
    </Screen>
  );
}
