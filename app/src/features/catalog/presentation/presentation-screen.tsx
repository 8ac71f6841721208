import { useProfile } from '../../../hooks/account';
import { useSale } from '../../../hooks/use-sale';
import { LoadingState, Screen, ScreenChromeContext, type ScreenChrome } from '../../../ui';
import { CustomerBar } from '../../../widgets/customer-bar';
import { CatalogBrowser } from '../list/catalog-browser';
import { useCatalogFilter } from '../list/use-catalog-filter';
import { useOpenItem } from '../use-open-item';
import { EndPresentationButton } from './end-presentation-button';

/** A root screen's header: no Back button and no sync status. */
const rootChrome: ScreenChrome = { isTab: true };

export function PresentationScreen() {
  const { company } = useProfile();
  const sale = useSale();
  const filterProps = useCatalogFilter();
  const openItem = useOpenItem();
  return (
    <ScreenChromeContext value={rootChrome}>
      <Screen title={company.name} actions={<EndPresentationButton />} scroll={false}>
        <CustomerBar />
        {sale ? <CatalogBrowser {...filterProps} sale={sale} onOpenItem={openItem} /> : <LoadingState />}
      </Screen>
    </ScreenChromeContext>
  );
}
