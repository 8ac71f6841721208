import { limits } from '@aco/domain/limits';
import { useFormContext } from 'react-hook-form';
import { z } from 'zod';
import { parseServerUrl } from '../../core/session/server-address';
import { usePlatform } from '../../hooks/platform';
import { usePreferences } from '../../hooks/preferences';
import { useTexts, type TranslatorOf } from '../../i18n';
import { FormTextField } from '../../widgets/form-fields';
import { signInTexts } from './texts';

export interface AccountValues {
  serverUrl: string;
  email: string;
}

export function createAccountSchema(t: TranslatorOf<typeof signInTexts>) {
  return z.object({
    serverUrl: z
      .string()
      .transform(parseServerUrl)
      .pipe(z.string(t('serverAddressInvalid'))),
    email: z.string().trim().includes('@', t('emailInvalid')),
  });
}

export function useLastAccountValues(): AccountValues {
  const { serverUrl } = usePlatform();
  const { lastServerUrl, lastEmail } = usePreferences();
  return { serverUrl: serverUrl ?? lastServerUrl, email: lastEmail };
}

/** The email field and, on a phone, the server address. Needs a `FormProvider`. */
export function AccountFields({ editable = true, onSubmitEmail }: { editable?: boolean; onSubmitEmail: () => void }) {
  const t = useTexts(signInTexts);
  const platform = usePlatform();
  const { control, setFocus } = useFormContext<AccountValues>();
  const sharedProps = {
    control,
    autoCapitalize: 'none',
    autoCorrect: false,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    maxLength: limits.nameLength,
  } as const;
  return (
    <>
      {platform.serverUrl === null && editable && (
        <FormTextField
          {...sharedProps}
          name="serverUrl"
          label={t('serverAddress')}
          hint={t('serverAddressHint')}
          inputMode="url"
          onSubmitEditing={() => setFocus('email')}
        />
      )}
      <FormTextField
        {...sharedProps}
        name="email"
        label={t('email')}
        inputMode="email"
        autoComplete="username"
        editable={editable}
        onSubmitEditing={onSubmitEmail}
      />
    </>
  );
}
