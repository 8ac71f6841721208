import { addEntryLines, type EntryProblem, type EntryResult } from '../../../core/catalog/fast-entry';
import type { CustomerRef } from '../../../core/customers/find-customer';
import { useAccount } from '../../../hooks/account';
import { usePlatform } from '../../../hooks/platform';
import { commonTexts, useFormats, useTexts } from '../../../i18n';
import { useProblemText } from '../../../widgets/ordering/use-problem-text';
import { fastEntryTexts } from './texts';

const MAX_LISTED_CANDIDATES = 5;

/** An `EntryResult` in the user's language. */
export interface EntryFeedback {
  ok: boolean;
  /** The item's name, or the entered text if it was refused. */
  title: string;
  message: string;
}

/** Returns a function that adds `code [quantity]` lines to a draft and vibrates. It never rejects. */
export function useFastEntry(): (customerRef: CustomerRef, text: string) => Promise<EntryFeedback[]> {
  const t = useTexts(fastEntryTexts);
  const tCommon = useTexts(commonTexts);
  const formats = useFormats();
  const account = useAccount();
  const platform = usePlatform();
  const getDraftProblemText = useProblemText();

  function getProblemText(problem: EntryProblem): string {
    switch (problem.code) {
      case 'unknown-code':
        return t('unknownCode', { itemCode: problem.itemCode });
      case 'ambiguous-code':
        return t('ambiguousCode', { candidates: problem.candidates.slice(0, MAX_LISTED_CANDIDATES).join(', ') });
      case 'invalid-qty':
        return t('invalidQty');
      case 'ambiguous-qty':
        return t('ambiguousQty', { asDecimal: formats.editable(problem.asDecimal), asThousands: problem.asThousands });
      default:
        return getDraftProblemText(problem);
    }
  }

  function createFeedback(result: EntryResult): EntryFeedback {
    if (!result.ok) return { ok: false, title: result.text, message: getProblemText(result.problem) };
    const { name, qty, unit } = result.value;
    return { ok: true, title: name, message: t('qtyInOrder', { qty: formats.unitQuantity(qty, unit) }) };
  }

  return async (customerRef, text) => {
    const feedback = await addEntryLines(account, customerRef, text, formats.groupSeparator).then(
      (results) => results.map(createFeedback),
      (error) => {
        platform.device.reportFault(error);
        return [{ ok: false, title: text, message: tCommon('actionFailed') }];
      },
    );
    if (feedback.length > 0) platform.signal(feedback.every(({ ok }) => ok) ? 'success' : 'error');
    return feedback;
  };
}
