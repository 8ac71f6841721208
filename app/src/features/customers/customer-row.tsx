import Big from 'big.js';
import type { CustomerListRow } from '../../core/customers/search-customers';
import { useFormats } from '../../i18n';
import { Column, Figure, ListRow, Text } from '../../ui';
import { CustomerStatusBadges, OverdueBadge, useRejectionText } from '../../widgets/customer-status';

interface CustomerRowProps {
  row: CustomerListRow;
  selected: boolean;
  onPress: () => void;
}

export function CustomerRow({ row, selected, onPress }: CustomerRowProps) {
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
      onPress={onPress}
    >
      <CustomerStatusBadges status={row.status} blocked={row.blocked} />
      {row.status === 'rejected' && (
        <Text variant="small" color="bad" numberOfLines={2}>
          {rejectionText}
        </Text>
      )}
    </ListRow>
  );
}
