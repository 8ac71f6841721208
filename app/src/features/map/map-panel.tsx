import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Platform, ScrollView, View } from 'react-native';
import { commonTexts, useTexts } from '../../i18n';
import { Column, createStyles, IconButton, MAX_BAR_FONT_SCALE, Row, space, Text } from '../../ui';

interface MapPanelProps {
  title: string;
  subtitle: string;
  /** Called by the close button and Android's Back. */
  onClose: () => void;
  /** Stays visible while the rest scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A sheet that is not modal, so the map above it stays visible and usable. */
export function MapPanel({ title, subtitle, onClose, footer, children }: MapPanelProps) {
  const t = useTexts(commonTexts);
  const styles = useStyles();
  const panelRef = useRef<View>(null);

  // In tab order the panel follows the whole customer list.
  useEffect(() => panelRef.current?.focus(), []);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <View ref={panelRef} tabIndex={-1} role="region" aria-label={title} aria-live="polite" style={styles.panel}>
      <ScrollView>
        <Row align="flex-start" style={styles.header}>
          <Column fill style={styles.titles}>
            <Text
              variant="heading"
              role="heading"
              aria-level={2}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="small" color="muted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {subtitle}
              </Text>
            )}
          </Column>
          <IconButton icon="x" label={t('close')} onPress={onClose} />
        </Row>
        {!!children && (
          <Column gap="sm" style={styles.content}>
            {children}
          </Column>
        )}
      </ScrollView>
      {!!footer && <View style={styles.content}>{footer}</View>}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    maxHeight: '60%',
    borderTopWidth: 1,
    borderTopColor: colors.edge,
    backgroundColor: colors.surface,
    outlineOffset: -2,
  },
  header: { paddingLeft: space.lg, paddingRight: space.xs },
  titles: { paddingVertical: space.md },
  content: { paddingHorizontal: space.lg, paddingBottom: space.sm },
}));
