import { limits } from '@aco/domain/limits';
import { useTexts } from '../../i18n';
import { TextField, type TextFieldProps } from '../../ui';
import { orderTexts } from './order-texts';

export function ExceptionField(props: Pick<TextFieldProps, 'value' | 'onChangeText' | 'error' | 'autoFocus'>) {
  const t = useTexts(orderTexts);
  return (
    <TextField
      multiline
      label={t('exceptionReason')}
      hint={t('exceptionHint')}
      maxLength={limits.noteLength}
      {...props}
    />
  );
}
