import { buildEmailUrl, buildNavigationUrl, buildPhoneUrl, type Position } from '@aco/domain/contact-links';
import type { Address } from '@aco/domain/records/customers';
import { Linking, Platform } from 'react-native';
import { defineTexts, useTexts } from '../i18n';
import { createFlexStyle, createStyles, Icon, IconButton, radius, Row, space, Text, Touchable, useToast } from '../ui';

const texts = defineTexts({
  en: { call: 'Call', email: 'Email', navigate: 'Navigate', noApp: 'No app on this device can open that.' },
  it: { call: 'Chiama', email: 'Email', navigate: 'Naviga', noApp: 'Nessuna app del dispositivo può aprirlo.' },
});

interface ContactActionsProps {
  /** Completes the buttons' accessible names. */
  name: string;
  phone?: string;
  email?: string;
  address?: Address;
  /** Pass a pin only if its precision is `exact`. */
  exactPosition?: Position | null;
  /** Icon buttons for a list row, without the unavailable ones. */
  compact?: boolean;
}

/** Returns a function that hands a URL to another app, and says so if there is none. */
export function useOpenUrl(): (url: string) => void {
  const t = useTexts(texts);
  const showToast = useToast();

  // iOS also rejects `openURL` when the user cancels its "Call?" prompt.
  async function handleRejection(url: string) {
    const hasApp = await Linking.canOpenURL(url).catch(() => false);
    if (!hasApp) showToast({ message: t('noApp') });
  }

  return (url) => void Linking.openURL(url).catch(() => handleRejection(url));
}

/** Call, Email and Navigate, each handed to the device's own app. */
export function ContactActions(props: ContactActionsProps) {
  const { name, phone = '', email = '', address, exactPosition = null, compact } = props;
  const t = useTexts(texts);
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const navigationUrl = address && buildNavigationUrl(address, exactPosition, Platform.OS);
  const actions = [
    { icon: 'phone', label: t('call'), url: buildPhoneUrl(phone) },
    { icon: 'mail', label: t('email'), url: buildEmailUrl(email) },
    { icon: 'navigation', label: t('navigate'), url: navigationUrl },
  ] as const;

  if (compact) {
    return (
      <Row style={styles.icons}>
        {actions.map(
          ({ icon, label, url }) =>
            !!url && <IconButton key={icon} icon={icon} label={`${label}: ${name}`} onPress={() => openUrl(url)} />,
        )}
      </Row>
    );
  }
  return (
    <Row gap="sm" wrap>
      {actions.map(({ icon, label, url }) => (
        <Touchable
          key={icon}
          aria-label={`${label}: ${name}`}
          disabled={!url}
          onPress={() => url && openUrl(url)}
          style={styles.tile}
        >
          <Icon name={icon} color="accent" />
          <Text variant="small" strong color="accent">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  // The touch targets extend into the row's padding, so that the icons align with its text and chevrons.
  icons: { marginVertical: -space.sm, marginRight: -space.md },
  tile: {
    ...createFlexStyle(76),
    alignItems: 'center',
    gap: 2,
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft,
  },
}));
