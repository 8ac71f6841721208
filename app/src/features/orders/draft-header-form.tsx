import { formatAddress } from '@aco/domain/contact-links';
import { limits } from '@aco/domain/limits';
import type { ShipTo } from '@aco/domain/records/customers';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { updateHeader, type HeaderChange } from '../../core/drafts/change-details';
import type { Draft } from '../../core/drafts/tables';
import { useAccount, useProfile, useReadOnly, useToday } from '../../hooks/account';
import { usePlatform } from '../../hooks/platform';
import { useFormats, useTexts } from '../../i18n';
import { Column, Select, Text, TextField } from '../../ui';
import { useDraftCommand } from '../../widgets/ordering/use-draft-command';
import { useProblemText } from '../../widgets/ordering/use-problem-text';
import { editorTexts } from './editor-texts';

/** Saves at every keystroke. The form keeps its own values, because the stored ones lag behind fast typing. */
export function DraftHeaderForm({ draft, shipTos }: { draft: Draft; shipTos: readonly ShipTo[] }) {
  const account = useAccount();
  const { DayInput } = usePlatform();
  const { user, company } = useProfile();
  const today = useToday();
  const isReadOnly = useReadOnly();
  const t = useTexts(editorTexts);
  const formats = useFormats();
  const getProblemText = useProblemText();
  const runCommand = useDraftCommand();
  const [typedValues, setTypedValues] = useState<HeaderChange>({});
  const { deliveryDate, reference, notes } = isReadOnly ? draft : { ...draft, ...typedValues };
  // Another screen may edit the same draft while this one is hidden.
  useFocusEffect(useCallback(() => setTypedValues({}), []));

  function saveField(name: keyof HeaderChange, value: string) {
    setTypedValues((current) => ({ ...current, [name]: value }));
    runCommand(updateHeader(account, draft.id, { [name]: value }));
  }

  const shipToOptions = [
    { value: '', label: t('mainAddress') },
    ...shipTos.map((shipTo) => ({
      value: shipTo.code,
      label: [shipTo.name || shipTo.code, formatAddress(shipTo, company.country)].filter(Boolean).join(', '),
    })),
  ];
  const isShipToValid = shipToOptions.some((option) => option.value === draft.shipToCode);

  return (
    <>
      {(shipTos.length > 0 || !isShipToValid) && (
        <Select
          label={t('shipTo')}
          options={shipToOptions}
          value={draft.shipToCode}
          placeholder={draft.shipToCode}
          error={isShipToValid ? undefined : t('shipToGone')}
          disabled={isReadOnly}
          onChange={(code) => saveField('shipToCode', code)}
        />
      )}
      <Column gap="xs">
        {isReadOnly ? (
          <TextField label={t('deliveryDate')} editable={false} value={formats.day(deliveryDate)} />
        ) : (
          <DayInput
            label={t('deliveryDate')}
            min={today}
            value={deliveryDate}
            onChange={(day) => saveField('deliveryDate', day)}
          />
        )}
        {!!deliveryDate && deliveryDate < today && (
          <Text variant="small" color="bad" role="alert">
            {getProblemText({ code: 'delivery-date-past' })}
          </Text>
        )}
      </Column>
      <TextField
        label={t(user.role === 'customer' ? 'ownReference' : 'reference')}
        maxLength={limits.nameLength}
        autoCorrect={false}
        editable={!isReadOnly}
        value={reference}
        onChangeText={(text) => saveField('reference', text)}
      />
      <TextField
        multiline
        label={t('notes')}
        hint={t('notesHint')}
        maxLength={limits.noteLength}
        editable={!isReadOnly}
        value={notes}
        onChangeText={(text) => saveField('notes', text)}
      />
    </>
  );
}
