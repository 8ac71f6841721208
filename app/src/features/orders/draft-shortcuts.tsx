import { useNavigation } from '@react-navigation/native';
import { useTexts } from '../../i18n';
import { Chip, ChipRow } from '../../ui';
import { editorTexts } from './editor-texts';

export interface DraftShortcutsProps {
  /** Makes the edited draft the one that the next screen adds to. */
  beforeNavigate?: () => void;
  /** Scrolls to the fields under the lines. */
  onShowDetails?: () => void;
}

export function DraftShortcuts({ beforeNavigate, onShowDetails }: DraftShortcutsProps) {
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
      {onShowDetails && <Chip icon="truck" label={t('deliveryAndNotes')} onPress={onShowDetails} />}
      <Chip icon="repeat" label={t('usualItems')} onPress={() => openScreen('UsualItems')} />
      <Chip icon="scan-barcode" label={t('fastEntry')} onPress={() => openScreen('FastEntry')} />
    </ChipRow>
  );
}
