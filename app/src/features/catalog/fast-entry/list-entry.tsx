import { useState } from 'react';
import type { CustomerRef } from '../../../core/customers/find-customer';
import { useAction } from '../../../hooks/use-action';
import { useTexts } from '../../../i18n';
import { Banner, Button, ListRow, Section, TextField } from '../../../ui';
import { fastEntryTexts } from './texts';
import { useFastEntry, type EntryFeedback } from './use-fast-entry';

const MAX_LISTED_PROBLEMS = 30;

interface ListEntryProps {
  customerRef: CustomerRef;
  text: string;
  onChangeText: (text: string) => void;
}

/** Adds typed or pasted lines. Those that are refused stay in the field, with their reasons below it. */
export function ListEntry({ customerRef, text, onChangeText }: ListEntryProps) {
  const t = useTexts(fastEntryTexts);
  const addLines = useFastEntry();
  const [feedback, setFeedback] = useState<EntryFeedback[]>([]);
  const submit = useAction(async () => {
    const results = await addLines(customerRef, text);
    setFeedback(results);
    onChangeText(results.flatMap(({ ok, title }) => (ok ? [] : title)).join('\n'));
  });

  const problems = feedback.filter(({ ok }) => !ok);
  const addedCount = feedback.length - problems.length;
  return (
    <>
      <TextField
        autoFocus
        multiline
        numberOfLines={6}
        label={t('lines')}
        hint={t('linesHint')}
        placeholder={t('linesPlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        editable={!submit.isRunning}
        value={text}
        onChangeText={onChangeText}
      />
      <Button
        variant="soft"
        icon="plus"
        label={t('addLines')}
        disabled={text.trim() === ''}
        loading={submit.isRunning}
        onPress={submit.run}
      />
      {addedCount > 0 && <Banner tone="good" message={t('linesAdded', { count: addedCount })} />}
      {problems.length > 0 && (
        <Section title={t('linesToFix', { count: problems.length })}>
          {problems.slice(0, MAX_LISTED_PROBLEMS).map(({ title, message }, index) => (
            <ListRow key={index} icon="circle-alert" color="bad" title={title.slice(0, 60)} subtitle={message} />
          ))}
        </Section>
      )}
    </>
  );
}
