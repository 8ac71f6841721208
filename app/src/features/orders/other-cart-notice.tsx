import { makeDraftCurrent } from '../../core/drafts/change-details';
import { readDraftSummaries } from '../../core/orders/list-orders';
import { useAccount } from '../../hooks/account';
import { useQuery } from '../../hooks/use-query';
import { useTexts } from '../../i18n';
import { Banner } from '../../ui';
import { useDraftCommand } from '../../widgets/ordering/use-draft-command';
import { editorTexts } from './editor-texts';

/** A duplicate or a take-back becomes the Cart. My Orders lists no drafts, so this leads back to the earlier one. */
export function OtherCartNotice({ currentDraftId }: { currentDraftId: string }) {
  const account = useAccount();
  const t = useTexts(editorTexts);
  const runCommand = useDraftCommand();
  const drafts = useQuery((db) => readDraftSummaries(db, {}), []);
  const oldest = drafts?.filter((draft) => draft.id !== currentDraftId).at(-1);
  if (!oldest) return null;
  return (
    <Banner
      fullWidth
      icon="shopping-cart"
      message={t('otherCart', { count: oldest.lineCount })}
      action={{ label: t('switchCart'), onPress: () => runCommand(makeDraftCurrent(account, oldest.id)) }}
    />
  );
}
