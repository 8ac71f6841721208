import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { listOrders, type OrderFilter, type OrderListRow } from '../../core/orders/list-orders';
import { useAccount, useProfile } from '../../hooks/account';
import type { Routes, TabRoutes } from '../../hooks/routes';
import { useQuery } from '../../hooks/use-query';
import { useRouteParams } from '../../hooks/use-route-params';
import { useStartOrder } from '../../hooks/use-start-order';
import { defineTexts, useTexts } from '../../i18n';
import {
  Banner,
  Divider,
  EmptyState,
  IconButton,
  ListDetail,
  LoadingState,
  Screen,
  useBreakpoint,
  VirtualList,
} from '../../ui';
import { CustomerPicker } from '../../widgets/customer-picker';
import { OrderRow } from '../../widgets/order-list';
import { orderTexts } from '../../widgets/ordering/order-texts';
import { OrderFilters } from './order-filters';
import { OrderView } from './order-view';
import { useApprovalCount } from './use-badges';

const PAGE_SIZE = 50;

const texts = defineTexts({
  en: {
    orders: 'Orders',
    myOrders: 'My Orders',
    empty: 'No orders yet',
    emptyHint: 'Orders appear here, with or without a connection.',
    noMatches: 'No orders match',
    clearFilters: 'Clear filters',
    noSelection: 'Choose an order to see it here',
    approvals_one: '{{count}} order needs your approval',
    approvals_other: '{{count, number}} orders need your approval',
    show: 'Show',
  },
  it: {
    orders: 'Ordini',
    myOrders: 'I miei ordini',
    empty: 'Ancora nessun ordine',
    emptyHint: 'Gli ordini compaiono qui, con o senza connessione.',
    noMatches: 'Nessun ordine trovato',
    clearFilters: 'Azzera i filtri',
    noSelection: 'Scegli un ordine per vederlo qui',
    approvals_one: '{{count}} ordine da approvare',
    approvals_other: '{{count, number}} ordini da approvare',
    show: 'Mostra',
  },
});

/** The Orders tab of staff, and a customer user's My Orders. */
export function OrdersScreen() {
  const account = useAccount();
  const navigation = useNavigation<NavigationProp<Routes & TabRoutes, 'Orders'>>();
  const { user } = useProfile();
  const t = useTexts(texts);
  const tOrder = useTexts(orderTexts);
  const startOrder = useStartOrder();
  const approvalCount = useApprovalCount();
  const isWide = useBreakpoint() === 'wide';
  const listRef = useRef<FlashListRef<OrderListRow>>(null);
  const { order: selectedId, customer: customerRef } = useRouteParams<'Orders'>() ?? {};
  const [{ status, from, to }, setLocalFilter] = useState<OrderFilter>({});
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [isPickerOpen, setPickerOpen] = useState(false);
  const orders = useQuery(
    (db) => listOrders(db, account, { status, customerRef, from, to }, limit),
    [account, status, customerRef, from, to, limit],
  );

  const isStaff = user.role !== 'customer';
  const selectOrder = (order: string | undefined) => navigation.setParams({ order });
  const newOrder = {
    label: tOrder('newOrder'),
    onPress: () => (isStaff ? setPickerOpen(true) : startOrder(user.customerCode)),
  };

  function applyFilter(filter: OrderFilter) {
    navigation.setParams({ customer: filter.customerRef });
    setLocalFilter(filter);
    setLimit(PAGE_SIZE);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const emptyState =
    status || customerRef || from || to ? (
      <EmptyState
        scroll
        icon="search"
        title={t('noMatches')}
        action={{ label: t('clearFilters'), onPress: () => applyFilter({}) }}
      />
    ) : (
      <EmptyState scroll icon="clipboard-list" title={t('empty')} message={t('emptyHint')} action={newOrder} />
    );

  const list = (
    <Screen
      title={t(isStaff ? 'orders' : 'myOrders')}
      actions={isStaff && <IconButton icon="plus" {...newOrder} />}
      scroll={false}
    >
      {approvalCount > 0 && status !== 'held' && (
        <Banner
          fullWidth
          tone="warn"
          icon="clock"
          message={t('approvals', { count: approvalCount })}
          action={{ label: t('show'), onPress: () => applyFilter({ status: 'held' }) }}
        />
      )}
      <OrderFilters filter={{ status, customerRef, from, to }} onChange={applyFilter} />
      <Divider />
      {!orders && <LoadingState />}
      {orders?.length === 0 && emptyState}
      {!!orders?.length && (
        <VirtualList
          ref={listRef}
          data={orders}
          keyExtractor={(order) => order.id}
          ItemSeparatorComponent={Divider}
          ListFooterComponent={Divider}
          onEndReached={orders.length === limit ? () => setLimit(limit * 2) : undefined}
          renderItem={({ item: order }) => (
            <OrderRow
              order={order}
              showCustomer={isStaff}
              selected={isWide && order.id === selectedId}
              onPress={() => (isWide ? selectOrder(order.id) : navigation.navigate('Order', { order: order.id }))}
            />
          )}
        />
      )}
      {isPickerOpen && <CustomerPicker onSelect={startOrder} onClose={() => setPickerOpen(false)} />}
    </Screen>
  );
  const detail = selectedId ? (
    <OrderView key={selectedId} orderId={selectedId} onReplace={selectOrder} onDeleted={() => selectOrder(undefined)} />
  ) : (
    <EmptyState icon="clipboard-list" title={t('noSelection')} />
  );
  return <ListDetail list={list} detail={detail} selectedKey={selectedId} />;
}
