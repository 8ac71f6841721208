import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { useTexts } from '../../../i18n';
import { TextField } from '../../../ui';
import { fastEntryTexts } from './texts';

/** The field is uncontrolled, because a scanner types faster than a controlled field round-trips through React. */
export function ScannerEntry({ onCode }: { onCode: (code: string) => void }) {
  const t = useTexts(fastEntryTexts);
  const inputRef = useRef<TextInput>(null);

  function handleSubmit(text: string) {
    inputRef.current?.clear();
    onCode(text);
  }

  return (
    <TextField
      ref={inputRef}
      autoFocus
      label={t('code')}
      hint={t('scannerHint')}
      autoCapitalize="characters"
      autoCorrect={false}
      submitBehavior="submit"
      onSubmitEditing={({ nativeEvent }) => handleSubmit(nativeEvent.text)}
    />
  );
}
