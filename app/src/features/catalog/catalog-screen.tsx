import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRouteParams } from '../../hooks/use-route-params';
import { useSale } from '../../hooks/use-sale';
import { useTexts } from '../../i18n';
import { ListDetail, LoadingState, Screen, useBreakpoint } from '../../ui';
import { CustomerBar } from '../../widgets/customer-bar';
import { DraftBar } from '../../widgets/draft-bar';
import { DraftPane } from '../../widgets/draft-pane';
import { CatalogExportButton } from '../../widgets/exports/catalog-export-button';
import { ItemPane } from './item/item-screen';
import { CatalogBrowser } from './list/catalog-browser';
import { useCatalogFilter } from './list/use-catalog-filter';
import { StartPresentationButton } from './presentation/start-presentation-button';
import { catalogTexts } from './texts';
import { useOpenItem } from './use-open-item';

export function CatalogScreen() {
  const t = useTexts(catalogTexts);
  const navigation = useNavigation();
  const isWide = useBreakpoint() === 'wide';
  const routeItemCode = useRouteParams<'Catalog'>()?.item;
  const sale = useSale();
  const { filter, onChange } = useCatalogFilter();
  const openItem = useOpenItem();
  const selectItem = useCallback(
    (item?: string) => navigation.dispatch(CommonActions.setParams({ item })),
    [navigation],
  );

  const selectedCode = isWide ? routeItemCode : undefined;
  const showsDraftPane = isWide && !selectedCode;
  const list = (
    <Screen title={t('title')} actions={<CatalogExportButton filter={filter} />} scroll={false}>
      <CustomerBar
        trailing={
          sale?.customer && sale.role !== 'customer' && <StartPresentationButton customerName={sale.customer.name} />
        }
      />
      {sale ? (
        <CatalogBrowser
          sale={sale}
          filter={filter}
          selectedCode={selectedCode}
          onChange={onChange}
          onOpenItem={isWide ? selectItem : openItem}
        />
      ) : (
        <LoadingState />
      )}
      {!showsDraftPane && <DraftBar />}
    </Screen>
  );
  const detail = routeItemCode ? (
    <ItemPane key={routeItemCode} itemCode={routeItemCode} onClose={() => selectItem()} />
  ) : (
    <DraftPane />
  );
  return <ListDetail narrowPane="detail" list={list} detail={detail} selectedKey={selectedCode} />;
}
