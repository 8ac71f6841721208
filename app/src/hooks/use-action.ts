import { useRef, useState } from 'react';
import { commonTexts, useTexts } from '../i18n';
import { useToast } from '../ui';
import { usePlatform } from './platform';

/**
 * Wraps an async event handler, whose errors no error boundary would catch: they are reported and shown in a toast.
 * Calls made while `isRunning` are ignored, so a double tap runs `action` once.
 */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const { device } = usePlatform();
  const t = useTexts(commonTexts);
  const showToast = useToast();
  const [isRunning, setRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function execute(args: Args) {
    isRunningRef.current = true;
    setRunning(true);
    try {
      await action(...args);
    } catch (error) {
      device.reportFault(error);
      showToast({ message: t('actionFailed'), tone: 'bad' });
    } finally {
      isRunningRef.current = false;
      setRunning(false);
    }
  }

  function run(...args: Args): void {
    if (!isRunningRef.current) void execute(args);
  }

  return { run, isRunning };
}
