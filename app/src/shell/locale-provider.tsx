import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useOptionalProfile } from '../hooks/account';
import { usePlatform } from '../hooks/platform';
import { usePreferences } from '../hooks/preferences';
import { commonTexts } from '../i18n';
import { createFormats } from '../i18n/formats';
import { resolveLocale } from '../i18n/locale';
import { getTranslator } from '../i18n/texts';
import { FormatsContext } from '../i18n/use-texts';
import { KitLabelsContext } from '../ui';

export function LocaleProvider({ children }: { children: ReactNode }) {
  const platform = usePlatform();
  const { language, tag } = resolveLocale(platform.locales(), usePreferences().language);
  // No screen shows money before there is a profile.
  const currency = useOptionalProfile()?.company.currency ?? 'EUR';
  const formats = useMemo(() => createFormats({ language, tag }, currency), [language, tag, currency]);
  const translateKitLabel = useMemo(() => getTranslator(commonTexts, language), [language]);
  // Selects the screen reader's voice. `lang` is react-native-web's name for the prop.
  const languageProps = { accessibilityLanguage: tag, lang: tag };
  return (
    <FormatsContext value={formats}>
      <KitLabelsContext value={translateKitLabel}>
        <View style={{ flex: 1 }} {...languageProps}>
          {children}
        </View>
      </KitLabelsContext>
    </FormatsContext>
  );
}
