import type { Tour } from '@aco/domain/records/tours';
import type { StopDetail } from '../../core/tours/tour-detail';
import type { TranslatorOf } from '../../i18n/texts';
import type { tourTexts } from './texts';

type Translate = TranslatorOf<typeof tourTexts>;

export const getStopName = (t: Translate, stop: StopDetail): string => stop.details?.name ?? t('unknownCustomer');

/** `Anna Ferri · 6 stops · 2 visited`, without the name on a tour of `userId`. */
export function describeTour(t: Translate, { createdBy, createdByName, stops }: Tour, userId: string): string {
  const visitedCount = stops.filter(({ state }) => state === 'visited').length;
  const parts = [
    createdBy !== userId && createdByName,
    t('stopCount', { count: stops.length }),
    visitedCount > 0 && t('visitedCount', { count: visitedCount }),
  ];
  return parts.filter(Boolean).join(' · ');
}
