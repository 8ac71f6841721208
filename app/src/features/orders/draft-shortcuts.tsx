import { useNavigation } from '@react-navigation/native';
import { useTexts } from '../../i18n';
import { Chip, ChipRow } from '../../ui';
import { orderTexts } from '../../widgets/ordering/order-texts';
import { editorTexts } from './editor-texts';

interface DraftShortcutsProps {
  hasUsualItems: boolean;
  /** Makes the edited draft the one that the next screen adds to. */
  beforeNavigate?: () => void;
  /** Scrolls to the fields under the lines. */
  onShowDetails?: () => void;
}

export function DraftShortcuts({ hasUsualItems, beforeNavigate, onShowDetails }: DraftShortcutsProps) {
  const navigation = useNavigation();
  const t = useTexts(editorTexts);
  const tOrder = useTexts(orderTexts);

  function openScreen(screen: 'Catalog' | 'UsualItems' | 'FastEntry') {
    beforeNavigate?.();
    if (screen === 'Catalog') navigation.navigate('Tabs', { screen }, { pop: true });
    else navigation.navigate(screen, undefined, { pop: true });
  }

  return (
    <ChipRow>
      <Chip icon="plus" label={t('addItems')} onPress={() => openScreen('Catalog')} />
      {onShowDetails && <Chip icon="truck" label={t('deliveryAndNotes')} onPress={onShowDetails} />}
      {hasUsualItems && <Chip icon="repeat" label={tOrder('usualItems')} onPress={() => openScreen('UsualItems')} />}
      <Chip icon="scan-barcode" label={tOrder('fastEntry')} onPress={() => openScreen('FastEntry')} />
    </ChipRow>
  );
}
