import { limits } from '@aco/domain/limits';
import type { TourResult } from '../../core/tours/write-tour';
import { useAction } from '../../hooks/use-action';
import { useTexts } from '../../i18n';
import { useToast } from '../../ui';
import { tourTexts } from './texts';

/** Like `useAction`, for a tour `command`: shows a refusal in a toast, or calls `onSuccess` with the tour's id. */
export function useTourAction<Args extends unknown[]>(
  command: (...args: Args) => Promise<TourResult>,
  onSuccess?: (id: string, args: NoInfer<Args>) => void,
) {
  const t = useTexts(tourTexts);
  const showToast = useToast();
  return useAction(async (...args: Args) => {
    const result = await command(...args);
    if (result.ok) onSuccess?.(result.id, args);
    else showToast({ message: t(result.error, { limit: limits.tourStops }), tone: 'bad' });
  });
}
