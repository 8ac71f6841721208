import type { ReactNode } from 'react';
import { Image, ScrollView, View } from 'react-native';
import appIcon from '../../../assets/icon.png';
import { Column, createStyles, MAX_BAR_FONT_SCALE, radius, Row, space, Text, useBreakpoint } from '../../ui';

/** The layout of the screens shown outside the tabs. */
export function AuthPage({ title, intro, children }: { title: string; intro: string; children: ReactNode }) {
  const styles = useStyles();
  const isCompact = useBreakpoint() === 'compact';
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <View style={[styles.content, !isCompact && styles.card]}>
        <Row gap="md">
          <Image aria-hidden source={appIcon} style={styles.icon} />
          <Text variant="heading" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.productName}>
            Agent Catalog Order
          </Text>
        </Row>
        <Column gap="sm">
          <Text variant="display" role="heading" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          <Text color="muted">{intro}</Text>
        </Column>
        <Column gap="lg">{children}</Column>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  content: { width: '100%', maxWidth: 440, gap: space.xl },
  card: {
    padding: space.xxl,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  icon: { width: 40, height: 40, borderRadius: radius.md },
  productName: { flex: 1 },
}));
