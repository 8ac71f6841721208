import { planMapArea, type MapAreaPlan } from '@aco/domain/protocol/map';
import { useRef, useState } from 'react';
import { deleteArea, downloadArea } from '../../core/map/download-area';
import { readFact } from '../../core/session/facts';
import { getTrouble, type Trouble } from '../../core/session/http';
import { useAccount } from '../../hooks/account';
import { useAction } from '../../hooks/use-action';
import { useQuery } from '../../hooks/use-query';
import { commonTexts, troubleTexts, useFormats, useTexts } from '../../i18n';
import {
  Banner,
  Button,
  Column,
  IconButton,
  LoadingState,
  ProgressBar,
  Section,
  Sheet,
  Text,
  useToast,
  ValueRow,
} from '../../ui';
import { mapTexts } from './texts';

function useAreaDownload() {
  const t = useTexts(mapTexts);
  const account = useAccount();
  const showToast = useToast();
  const [plan, setPlan] = useState<MapAreaPlan | null>(null);
  const [error, setError] = useState<Trouble | null>(null);
  const [percent, setPercent] = useState(0);
  const abortControllerRef = useRef<AbortController | null>(null);

  const loadPlan = useAction(async () => {
    setError(null);
    setPlan(null);
    const response = await account.api.call(planMapArea, {});
    if (response.ok) setPlan(response.value);
    else setError(getTrouble(response.why));
  });

  const download = useAction(async (acceptedPlan: MapAreaPlan) => {
    setError(null);
    setPercent(0);
    abortControllerRef.current = new AbortController();
    const result = await downloadArea(account, acceptedPlan, {
      signal: abortControllerRef.current.signal,
      onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
    });
    if (result.ok) showToast({ message: t('downloaded') });
    else if (result.error !== 'cancelled') {
      setError(result.error);
      showToast({ message: t('downloadInterrupted'), tone: 'bad' });
    }
  });

  const remove = useAction(() => deleteArea(account));
  return { plan, error, percent, loadPlan, download, remove, stop: () => abortControllerRef.current?.abort() };
}

/** Opens the "Download my area" sheet. A download continues after the sheet is closed. */
export function DownloadAreaButton() {
  const t = useTexts(mapTexts);
  const translateCommon = useTexts(commonTexts);
  const translateTrouble = useTexts(troubleTexts);
  const formats = useFormats();
  const [isOpen, setOpen] = useState(false);
  const area = useQuery((db) => readFact(db, 'mapArea'), []);
  const { plan, error, percent, loadPlan, download, remove, stop } = useAreaDownload();
  const hasTiles = plan !== null && plan.tiles.length > 0;

  function openSheet() {
    setOpen(true);
    if (!download.isRunning) loadPlan.run();
  }

  const footer = download.isRunning ? (
    <Button label={t('stop')} onPress={stop} />
  ) : (
    <>
      {hasTiles && (
        <Button
          variant="primary"
          icon="download"
          label={t(area ? 'update' : 'download')}
          onPress={() => download.run(plan)}
        />
      )}
      {!plan && error && <Button label={translateCommon('retry')} onPress={loadPlan.run} />}
      {area && <Button variant="plain" label={t('deleteArea')} loading={remove.isRunning} onPress={remove.run} />}
    </>
  );
  return (
    <>
      <IconButton variant="secondary" icon="download" label={t('downloadArea')} onPress={openSheet} />
      {isOpen && (
        <Sheet title={t('downloadArea')} onClose={() => setOpen(false)} footer={footer}>
          <Text color="muted">{t('areaHint')}</Text>
          {loadPlan.isRunning && <LoadingState />}
          {plan && !hasTiles && <Banner message={t('areaEmpty')} />}
          {(hasTiles || area) && (
            <Section>
              {hasTiles && (
                <ValueRow label={t('areaSize')} value={t('aboutSize', { size: formats.fileSize(plan.byteCount) })} />
              )}
              {area && <ValueRow label={t('onDevice')} value={formats.fileSize(area.byteCount)} color="good" />}
            </Section>
          )}
          {download.isRunning && (
            <Column gap="sm">
              <Text variant="small">{t('downloading', { percent })}</Text>
              <ProgressBar label={t('downloadArea')} value={percent / 100} />
            </Column>
          )}
          {error && <Banner icon="cloud-off" message={translateTrouble(error)} />}
        </Sheet>
      )}
    </>
  );
}
