import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import type { Action } from './banner';
import { Button } from './button';
import { Icon } from './icon';
import type { IconName } from './icons';
import { useKitLabels } from './kit-labels';
import { Text } from './text';
import { createStyles, radius, space, useColors } from './theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Makes `title` a heading, where no `Screen` supplies one. */
  headingLevel?: 1;
  message?: string;
  action?: Action;
  /** Set where no parent scrolls, so that `action` is reachable in landscape and with large text. */
  scroll?: boolean;
  /** Shown under `action`. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, headingLevel, message, action, scroll, children }: EmptyStateProps) {
  const styles = useStyles();
  const content = (
    <View style={styles.container}>
      <View style={styles.icon}>
        <Icon name={icon} color="muted" size={28} />
      </View>
      <Text
        variant="heading"
        role={headingLevel && 'heading'}
        aria-level={headingLevel}
        align="center"
        style={styles.text}
      >
        {title}
      </Text>
      {!!message && (
        <Text variant="small" color="muted" align="center" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button variant="soft" style={styles.action} {...action} />}
      {children}
    </View>
  );
  if (!scroll) return content;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
      {content}
    </ScrollView>
  );
}

export function LoadingState() {
  const styles = useStyles();
  const colors = useColors();
  const translate = useKitLabels();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={translate('loading')} color={colors.muted} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xxl },
  icon: { padding: space.lg, marginBottom: space.sm, borderRadius: radius.round, backgroundColor: colors.sunken },
  scrollContent: { flexGrow: 1 },
  text: { maxWidth: 360 },
  action: { marginTop: space.md },
}));
