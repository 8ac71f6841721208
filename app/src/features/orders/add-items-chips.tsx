import { useNavigation } from '@react-navigation/native';
import { useTexts } from '../../i18n';
import { Chip, ChipRow } from '../../ui';
import { editorTexts } from './editor-texts';

/** The ways to add lines. `beforeNavigate` makes the edited draft the one that those screens add to. */
export function AddItemsChips({ beforeNavigate }: { beforeNavigate?: () => void }) {
  const navigation = useNavigation();
  const t = useTexts(editorTexts);

  function openScreen(screen: 'Catalog' | 'UsualItems' | 'FastEntry') {
    beforeNavigate?.();
    if (screen === 'Catalog') navigation.navigate('Tabs', { screen }, { pop: true });
    else navigation.navigate(screen, undefined, { pop: true });
  }

  return (
    <ChipRow>
      <Chip icon="plus" label={t('addItems')} onPress={() => openScreen('Catalog')} />
      <Chip icon="repeat" label={t('usualItems')} onPress={() => openScreen('UsualItems')} />
      <Chip icon="scan-barcode" label={t('fastEntry')} onPress={() => openScreen('FastEntry')} />
    </ChipRow>
  );
}
