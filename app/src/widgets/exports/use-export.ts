import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { useEffect, useRef, useState } from 'react';
import type * as builders from '../../core/exports/builders';
import { createCheckpoint, type ExportedFile, type ExportJob } from '../../core/exports/export-job';
import { useAccount } from '../../hooks/account';
import { usePlatform } from '../../hooks/platform';
import { useAction } from '../../hooks/use-action';
import { useFormats } from '../../i18n';

export type BuildFile = (loadedBuilders: typeof builders, job: ExportJob) => Promise<ExportedFile>;

/** Builds a file and opens the share sheet with it. `progress` is null unless a build is running. Unmounting cancels. */
export function useExport(onSettled?: () => void) {
  const platform = usePlatform();
  const account = useAccount();
  const formats = useFormats();
  const [progress, setProgress] = useState<number | null>(null);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const loadFonts = async () => ({
    normal: await platform.readAsset(NotoSans_400Regular),
    bold: await platform.readAsset(NotoSans_600SemiBold),
  });

  async function runBuild(buildFile: BuildFile, signal: AbortSignal): Promise<ExportedFile | null> {
    setProgress(0);
    try {
      const job = { account, formats, loadFonts, checkpoint: createCheckpoint(signal, setProgress) };
      return await buildFile(await import('../../core/exports/builders'), job);
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      setProgress(null);
    }
  }

  const { run, isRunning } = useAction(async (buildFile: BuildFile) => {
    abortController.current = new AbortController();
    try {
      const file = await runBuild(buildFile, abortController.current.signal);
      if (file) await platform.share(file);
    } finally {
      onSettled?.();
    }
  });

  return { start: run, cancel: () => abortController.current?.abort(), isRunning, progress };
}
