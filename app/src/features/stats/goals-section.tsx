import { yearOf } from '@aco/domain/days';
import { useNavigation } from '@react-navigation/native';
import { readGoals, type Goal } from '../../core/stats/goals';
import { useToday } from '../../hooks/account';
import { useQuery } from '../../hooks/use-query';
import { useFormats, useTexts } from '../../i18n';
import { Badge, Column, Figure, ListRow, ProgressBar, Row, Section, Text } from '../../ui';
import { ShowMoreRow, useRowLimit } from './rows';
import { texts } from './texts';

const statusBadges = {
  reached: { tone: 'good', icon: 'circle-check' },
  'on-track': { tone: 'good', icon: 'trending-up' },
  behind: { tone: 'warn', icon: 'trending-down' },
} as const;

function GoalRow({ goal: { agentName, yearToDate, progress } }: { goal: Goal }) {
  const t = useTexts(texts);
  const formats = useFormats();
  const amount = formats.money(yearToDate);
  if (!progress) return <ListRow title={agentName} subtitle={t('noTarget')} trailing={amount} />;
  return (
    <Column gap="sm" padding="lg">
      <Row wrap gap="sm" justify="space-between">
        <Text>{agentName}</Text>
        <Row gap="sm">
          <Badge label={t(progress.status)} {...statusBadges[progress.status]} />
          <Figure strong>{formats.percent(progress.percent)}</Figure>
        </Row>
      </Row>
      <ProgressBar
        label={t('goalLabel', { name: agentName })}
        value={Number(progress.percent) / 100}
        marker={progress.elapsedFraction}
        color={progress.status === 'reached' ? 'good' : 'accent'}
      />
      <Column>
        <Text variant="small">{t('goalAmounts', { amount, target: formats.money(progress.target) })}</Text>
        <Text variant="small" color="muted">
          {t('goalExpected', { amount: formats.money(progress.expectedAmount) })}
        </Text>
      </Column>
    </Column>
  );
}

export function GoalsSection({ agentCode }: { agentCode: string }) {
  const t = useTexts(texts);
  const today = useToday();
  const navigation = useNavigation();
  const { limit, increaseLimit } = useRowLimit();
  const goals = useQuery((db) => readGoals(db, agentCode, today), [agentCode, today]);
  if (!goals || (goals.length === 0 && !agentCode)) return null;
  return (
    <>
      {goals.length > 0 && (
        <Section title={t(goals.length > 1 ? 'goals' : 'goal', { year: yearOf(today) })}>
          {goals.slice(0, limit).map((goal) => (
            <GoalRow key={goal.agentCode} goal={goal} />
          ))}
          {goals.length > limit && <ShowMoreRow onPress={increaseLimit} />}
        </Section>
      )}
      <Section>
        <ListRow
          icon="wallet"
          title={t('commissionStatement')}
          chevron
          onPress={() => navigation.navigate('Commissions', agentCode ? { agent: agentCode } : undefined)}
        />
      </Section>
    </>
  );
}
