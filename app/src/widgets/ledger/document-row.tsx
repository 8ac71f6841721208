import { ActivityIndicator } from 'react-native';
import { loadDocumentPdf } from '../../core/documents/document-cache';
import type { ListedDocument } from '../../core/documents/list-documents';
import { useAccount } from '../../hooks/account';
import { usePlatform } from '../../hooks/platform';
import { useAction } from '../../hooks/use-action';
import { troubleTexts, useFormats, useTexts } from '../../i18n';
import { Icon, ListRow, Text, useColors, useToast } from '../../ui';
import { ledgerTexts } from './ledger-texts';

const iconByType = { invoice: 'file-text', delivery_note: 'truck', credit_note: 'undo-2' } as const;

/** A press opens the document's PDF. */
export function DocumentRow({ document }: { document: ListedDocument }) {
  const t = useTexts(ledgerTexts);
  const translateTrouble = useTexts(troubleTexts);
  const formats = useFormats();
  const colors = useColors();
  const account = useAccount();
  const platform = usePlatform();
  const showToast = useToast();
  const name = `${t(document.type)} ${document.number}.pdf`;

  const openPdf = useAction(async () => {
    const response = await loadDocumentPdf(account, document);
    if (response.ok) await platform.openFile({ name, mimeType: 'application/pdf', bytes: response.value });
    else if (response.why === 'refused') showToast({ message: t('noPdf') });
    else if (response.why === 'offline') showToast({ message: t('needsConnection') });
    else showToast({ message: translateTrouble(response.why) });
  });

  return (
    <ListRow
      title={document.number}
      subtitle={`${t(document.type)} · ${formats.nonBreakingDay(document.date)}`}
      leading={
        openPdf.isRunning ? (
          <ActivityIndicator aria-label={t('downloading')} color={colors.accent} />
        ) : (
          <Icon name={iconByType[document.type]} color={document.fileName ? 'accent' : 'muted'} />
        )
      }
      trailing={formats.money(document.total)}
      onPress={openPdf.run}
    >
      {!!document.fileName && (
        <Text variant="caption" color="accent">
          {t('onDevice')}
        </Text>
      )}
    </ListRow>
  );
}
