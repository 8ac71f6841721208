import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { usePlatform } from '../../hooks/platform';
import { usePreferences, useUpdatePreferences } from '../../hooks/preferences';
import { useAction } from '../../hooks/use-action';
import { useTexts, type Language } from '../../i18n';
import { ListRow, OptionSheet, Section, SwitchRow, type Option } from '../../ui';
import { accountTexts } from './texts';

export function SettingsSection() {
  const t = useTexts(accountTexts);
  const navigation = useNavigation();
  const { biometrics, device } = usePlatform();
  const [hasBiometrics, setHasBiometrics] = useState(false);
  useEffect(() => {
    biometrics.isAvailable().then(setHasBiometrics, (error) => device.reportFault(error));
  }, [biometrics, device]);

  return (
    <Section title={t('settings')}>
      <LanguageRow />
      {hasBiometrics && <BiometricUnlockRow />}
      <ListRow
        chevron
        icon="key-round"
        title={t('changePassword')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
    </Section>
  );
}

function LanguageRow() {
  const t = useTexts(accountTexts);
  const value = usePreferences().language ?? 'device';
  const update = useAction(useUpdatePreferences());
  const [isOpen, setOpen] = useState(false);
  const options: Option<Language | 'device'>[] = [
    { value: 'device', label: t('deviceLanguage') },
    { value: 'en', label: 'English' },
    { value: 'it', label: 'Italiano' },
  ];
  return (
    <>
      <ListRow
        chevron
        icon="languages"
        title={t('language')}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={t('language')}
          options={options}
          value={value}
          onChange={(choice) => update.run({ language: choice === 'device' ? null : choice })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function BiometricUnlockRow() {
  const t = useTexts(accountTexts);
  const { biometrics } = usePlatform();
  const { biometricUnlock } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const toggle = useAction(async (isEnabled: boolean) => {
    // Enabling proves that the check works on this device; disabling proves that the owner is asking.
    if (await biometrics.unlock(t('biometricUnlock'))) await updatePreferences({ biometricUnlock: isEnabled });
  });
  return (
    <SwitchRow
      icon="fingerprint-pattern"
      label={t('biometricUnlock')}
      hint={t('biometricUnlockHint')}
      value={biometricUnlock}
      onChange={toggle.run}
    />
  );
}
