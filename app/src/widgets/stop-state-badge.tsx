import type { TourStop } from '@aco/domain/records/tours';
import { defineTexts, useTexts } from '../i18n';
import { Badge } from '../ui';

export const stopStateTexts = defineTexts({
  en: { planned: 'Planned', visited: 'Visited', skipped: 'Skipped' },
  it: { planned: 'Da visitare', visited: 'Visitato', skipped: 'Saltato' },
});

/** Renders nothing for a planned stop. */
export function StopStateBadge({ state }: Pick<TourStop, 'state'>) {
  const t = useTexts(stopStateTexts);
  if (state === 'visited') return <Badge label={t(state)} tone="good" icon="circle-check" />;
  return state === 'skipped' && <Badge label={t(state)} icon="skip-forward" />;
}
