import type { Attachment } from '@aco/domain/records/catalog';
import mime from 'mime';
import { useEffect, useState } from 'react';
import { getCachedUri, getHashedFile, loadFile } from '../../../core/files/file-cache';
import { useAccount } from '../../../hooks/account';
import { usePlatform } from '../../../hooks/platform';
import { useAction } from '../../../hooks/use-action';
import { commonTexts, troubleTexts, useFormats, useTexts } from '../../../i18n';
import { Icon, ListRow, Section, useToast } from '../../../ui';
import { itemTexts } from './texts';

function AttachmentRow({ attachment: { name, hash, bytes } }: { attachment: Attachment }) {
  const t = useTexts(itemTexts);
  const tCommon = useTexts(commonTexts);
  const tTrouble = useTexts(troubleTexts);
  const formats = useFormats();
  const account = useAccount();
  const platform = usePlatform();
  const showToast = useToast();
  const [isCached, setCached] = useState(false);

  useEffect(() => {
    getCachedUri(account, getHashedFile('attachments', hash)).then(
      (uri) => setCached(uri !== null),
      (error) => account.device.reportFault(error),
    );
  }, [account, hash]);

  const open = useAction(async () => {
    const response = await loadFile(account, getHashedFile('attachments', hash));
    if (!response.ok) {
      return showToast({ message: response.why === 'refused' ? t('attachmentMissing') : tTrouble(response.why) });
    }
    setCached(true);
    const mimeType = mime.getType(name) ?? 'application/octet-stream';
    await platform.openFile({ name, mimeType, bytes: response.value });
  });

  const details = [formats.fileSize(bytes), isCached && t('savedOnDevice')].filter(Boolean).join(' · ');
  return (
    <ListRow
      icon="paperclip"
      title={name}
      subtitle={open.isRunning && !isCached ? tCommon('loading') : details}
      accessory={isCached ? <Icon name="circle-check" color="good" /> : <Icon name="download" color="muted" />}
      disabled={open.isRunning}
      onPress={open.run}
    />
  );
}

export function AttachmentSection({ attachments }: { attachments: Attachment[] }) {
  const t = useTexts(itemTexts);
  if (attachments.length === 0) return null;
  return (
    <Section title={t('attachments')}>
      {attachments.map((attachment) => (
        <AttachmentRow key={attachment.name} attachment={attachment} />
      ))}
    </Section>
  );
}
