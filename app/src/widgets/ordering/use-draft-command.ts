import { useState } from 'react';
import type { DraftProblem, DraftResult } from '../../core/drafts/draft-result';
import { usePlatform } from '../../hooks/platform';
import { useAction } from '../../hooks/use-action';
import { commonTexts, useTexts } from '../../i18n';
import { useToast } from '../../ui';
import { useProblemText } from './use-problem-text';

/** Returns `runCommand`, which shows a refusal or an error in a toast. Unlike `useAction`, it drops no rapid tap. */
export function useDraftCommand() {
  const { device } = usePlatform();
  const t = useTexts(commonTexts);
  const getProblemText = useProblemText();
  const showToast = useToast();
  return function runCommand<Value>(command: Promise<DraftResult<Value>>, onSuccess?: (value: Value) => void): void {
    command
      .then((result) => {
        if (result.ok) onSuccess?.(result.value);
        else showToast({ message: getProblemText(result.problem), tone: 'bad' });
      })
      .catch((error) => {
        device.reportFault(error);
        showToast({ message: t('actionFailed'), tone: 'bad' });
      });
  };
}

/** For a form in a sheet, which would cover a toast: a refusal is returned as `problem`, and the input stays. */
export function useSheetCommand<Args extends unknown[], Value>(
  command: (...args: Args) => Promise<DraftResult<Value>>,
  onSuccess: (value: Value) => void,
) {
  const getProblemText = useProblemText();
  const [problem, setProblem] = useState<DraftProblem | null>(null);
  const action = useAction(async (...args: Args) => {
    const result = await command(...args);
    if (result.ok) onSuccess(result.value);
    else setProblem(result.problem);
  });
  const errorText = problem ? getProblemText(problem) : undefined;
  return { ...action, problem, errorText, clearProblem: () => setProblem(null) };
}
