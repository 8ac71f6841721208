import { readFilterOptions } from '../../core/stats/filter-options';
import type { Period } from '../../core/stats/periods';
import { useProfile, useToday } from '../../hooks/account';
import { useQuery } from '../../hooks/use-query';
import { useTexts } from '../../i18n';
import { Row, space } from '../../ui';
import { FilterChip, PeriodChip } from './filter-chips';
import { texts } from './texts';

/** '' selects every agent, or every category. */
export interface StatsSelection {
  period: Period;
  agentCode: string;
  category: string;
}

interface StatsFiltersProps {
  selection: StatsSelection;
  onChange: (selection: StatsSelection) => void;
}

export function StatsFilters({ selection, onChange }: StatsFiltersProps) {
  const t = useTexts(texts);
  const today = useToday();
  const isManager = useProfile().user.role === 'manager';
  const { years = [], agents = [], categories = [] } = useQuery((db) => readFilterOptions(db, today), [today]) ?? {};
  return (
    <Row wrap style={{ columnGap: space.sm, marginVertical: -space.sm }}>
      <PeriodChip
        calendarPeriods={years}
        value={selection.period}
        onChange={(period) => onChange({ ...selection, period })}
      />
      {isManager && agents.length > 0 && (
        <FilterChip
          label={t('agent')}
          options={[
            { value: '', label: t('allAgents') },
            ...agents.map(({ code, name }) => ({ value: code, label: name })),
          ]}
          value={selection.agentCode}
          onChange={(agentCode) => onChange({ ...selection, agentCode })}
        />
      )}
      {categories.length > 0 && (
        <FilterChip
          label={t('category')}
          options={[{ value: '', label: t('allCategories') }, ...categories.map((value) => ({ value, label: value }))]}
          value={selection.category}
          onChange={(category) => onChange({ ...selection, category })}
        />
      )}
    </Row>
  );
}
