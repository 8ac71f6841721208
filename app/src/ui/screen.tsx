import { createContext, use, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext } from './appearance';
import { IconButton } from './button';
import { useKitLabels } from './kit-labels';
import { Text } from './text';
import { createStyles, MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, space } from './theme';

/** What the navigator adds to the header of the screen that it hosts. */
export interface ScreenChrome {
  isTab?: boolean;
  /** The header leaves room for the navigator's `BackButton`. */
  hasBackButton?: boolean;
  status?: ReactNode;
  banners?: ReactNode;
}

/** A tab's title shares a phone's width with an action and the sync status. */
const MAX_TAB_TITLE_FONT_SCALE = 1.1;

export const NO_CHROME: ScreenChrome = {};
export const ScreenChromeContext = createContext(NO_CHROME);

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the right of the header. */
  actions?: ReactNode;
  /** Shows a close button, for a screen that is a pane of `ListDetail`. */
  onClose?: () => void;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when `children` has its own list, which then fills an unpadded surface. */
  scroll?: boolean;
  maxContentWidth?: number;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  actions,
  onClose,
  footer,
  scroll = true,
  maxContentWidth = MAX_CONTENT_WIDTH,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const translate = useKitLabels();
  const { isTab, hasBackButton, status, banners } = use(ScreenChromeContext);
  const column = [styles.column, { maxWidth: maxContentWidth }];
  return (
    <View style={styles.screen}>
      <View style={[styles.header, hasBackButton && styles.headerWithBack]}>
        <View style={styles.titles}>
          <Text
            variant={isTab ? 'title' : 'heading'}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={isTab ? MAX_TAB_TITLE_FONT_SCALE : MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
        {status}
        {onClose && <IconButton icon="x" label={translate('close')} onPress={onClose} />}
      </View>
      {banners}
      <ScreenChromeContext value={NO_CHROME}>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[column, styles.content]}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.surface}>{children}</View>
        )}
      </ScreenChromeContext>
      {!!footer && (
        <View style={styles.footer}>
          <View style={[column, styles.footerContent]}>
            <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{footer}</MaxFontScaleContext>
          </View>
        </View>
      )}
    </View>
  );
}

/** Drawn over the header, and not by `Screen`, which may remount when its data loads and would cancel a press. */
export function BackButton({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  const translate = useKitLabels();
  return (
    <View style={styles.backButton}>
      <IconButton icon="arrow-left" label={translate('back')} onPress={onPress} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  header: {
    minHeight: 57,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  headerWithBack: { paddingLeft: space.xs + MIN_TARGET_SIZE },
  backButton: { position: 'absolute', top: space.xs, left: space.xs, zIndex: 1 },
  titles: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs, paddingRight: space.xs },
  column: { width: '100%', alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.xl, padding: space.lg, paddingBottom: space.xxl },
  surface: { flex: 1, backgroundColor: colors.surface },
  footer: { borderTopWidth: 1, borderTopColor: colors.rule, backgroundColor: colors.canvas },
  footerContent: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
