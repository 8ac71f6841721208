import { limits } from '@aco/domain/limits';
import { addMilliseconds, HOUR_MS } from '../../durations';
import { feedLabels } from '../imports/feed-labels';
import { Badge, Button, Hint, Notice, Section } from '../kit/blocks';
import { Form } from '../kit/form';
import { Page } from '../kit/page';
import { Table, type Column } from '../kit/table';
import { useFormats, useTexts } from '../page-state';
import type { Overview } from './read-overview';
import { overviewTexts } from './texts';

/** Each step is named after the section that it links to. */
const stepNames = ['company', 'imports', 'accounts', 'connections'] as const;

const decisionLinks = [
  { name: 'heldOrders', href: '/office/orders?filter=held', tone: 'bad' },
  { name: 'overdueOrders', href: '/office/orders?filter=unanswered', tone: 'bad' },
  { name: 'uncollectedOrders', href: '/office/orders?filter=waiting', tone: 'bad' },
  { name: 'blockedCustomers', href: '/office/customers?filter=blocked', tone: 'bad' },
  { name: 'pendingCustomers', href: '/office/customers?filter=pending', tone: 'warn' },
] as const;

function FirstSteps({ completedSteps }: Overview) {
  const texts = useTexts(overviewTexts);
  return (
    <Section title={texts.firstSteps}>
      <ol>
        {stepNames.map((name) => {
          const [title, description] = texts.steps[name];
          return (
            <li>
              <a href={`/office/${name}`}>{title}</a> {completedSteps[name] && <Badge tone="good">{texts.done}</Badge>}
              <Hint>{description}</Hint>
            </li>
          );
        })}
      </ol>
    </Section>
  );
}

function Decisions({ alerts, counts }: Overview) {
  const texts = useTexts(overviewTexts);
  const { formatNumber } = useFormats();
  const openLinks = decisionLinks.filter(({ name }) => counts[name] > 0);
  if (alerts.length + openLinks.length === 0) return <Notice tone="good">{texts.nothingToDecide}</Notice>;
  return (
    <Section title={texts.decisions}>
      <ul class="link-list">
        {alerts.map(({ kind, officePath }) => (
          <li>
            <a href={officePath}>
              <span>{texts.alerts[kind]}</span>
            </a>
          </li>
        ))}
        {openLinks.map(({ name, href, tone }) => (
          <li>
            <a href={href}>
              <span>{texts[name]}</span> <Badge tone={tone}>{formatNumber(counts[name])}</Badge>
            </a>
          </li>
        ))}
      </ul>
    </Section>
  );
}

function Feeds({ feeds, counts, now }: Overview) {
  const texts = useTexts(overviewTexts);
  const labels = useTexts(feedLabels);
  const { formatAge, formatInstant, formatNumber } = useFormats();
  const staleCutoff = addMilliseconds(now, -limits.staleAfterHours * HOUR_MS);
  const columns: Column<Overview['feeds'][number]>[] = [
    { header: texts.feed, render: (feed) => labels[feed.name] },
    {
      header: texts.age,
      render: ({ importedAt }) => (
        <Badge tone={importedAt < staleCutoff ? 'warn' : 'good'}>{formatAge(importedAt, now)}</Badge>
      ),
    },
    { header: texts.lastReceived, numeric: true, render: (feed) => formatInstant(feed.importedAt) },
  ];
  return (
    <Section title={texts.feeds} intro={texts.schedule(formatNumber(counts.waitingOrders))}>
      <Table label={texts.feeds} columns={columns} rows={feeds} />
    </Section>
  );
}

export function OverviewPage({ overview, isExchangeRunning }: { overview: Overview; isExchangeRunning: boolean }) {
  const texts = useTexts(overviewTexts);
  const hasFeeds = overview.feeds.length > 0;
  const runNowForm = (
    <Form action="/office/run-now">
      <Button variant={hasFeeds ? 'primary' : 'secondary'}>{texts.runNow}</Button>
    </Form>
  );
  return (
    <Page title={texts.title} actions={runNowForm}>
      {isExchangeRunning && <Notice tone="info">{texts.exchangeRunning}</Notice>}
      {!overview.completedSteps.connections && <FirstSteps {...overview} />}
      {(hasFeeds || overview.alerts.length > 0) && <Decisions {...overview} />}
      {hasFeeds && <Feeds {...overview} />}
    </Page>
  );
}
