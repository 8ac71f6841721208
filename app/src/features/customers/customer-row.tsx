import Big from 'big.js';
import type { CustomerRef } from '../../core/customers/find-customer';
import type { CustomerListRow } from '../../core/customers/search-customers';
import { useFormats } from '../../i18n';
import { Column, Figure, ListRow, memoizeRow, Text } from '../../ui';
import { CustomerStatusBadges, OverdueBadge, useRejectionText } from '../../widgets/customer-status';

interface CustomerRowProps {
  row: CustomerListRow;
  selected: boolean;
  onOpen: (ref: CustomerRef) => void;
}

export const CustomerRow = memoizeRow(function CustomerRow({ row, selected, onOpen }: CustomerRowProps) {
  const formats = useFormats();
  const rejectionText = useRejectionText(row.reason);
  const balance = (
    <Column align="flex-end" gap="xs">
      <Figure color={Big(row.balance).eq(0) ? 'muted' : 'ink'}>{formats.money(row.balance)}</Figure>
      {row.overdue && <OverdueBadge />}
    </Column>
  );
  return (
    <ListRow
      title={row.name}
      subtitle={[row.code, row.city].filter(Boolean).join(' · ')}
      trailing={row.status === 'synced' && balance}
      selected={selected}
      onPress={() => onOpen(row.ref)}
    >
      <CustomerStatusBadges status={row.status} blocked={row.blocked} />
      {row.status === 'rejected' && (
        <Text variant="small" color="bad" numberOfLines={2}>
          {rejectionText}
        </Text>
      )}
    </ListRow>
  );
});
