import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE, MaxFontScaleContext } from './appearance';
import { Button, IconButton } from './button';
import { useKitLabels } from './kit-labels';
import { useRegisterSheet } from './sheet-tracker';
import { SheetWindow } from './sheet-window';
import { Text } from './text';
import { createStyles, radius, space, useBreakpoint, useIsShortWindow } from './theme';
import { ToastHost } from './toast';

interface SheetProps {
  title: string;
  /** Called by the close button, the backdrop, Escape and Android's Back. */
  onClose: () => void;
  /** Buttons that stay visible above the keyboard. */
  footer?: ReactNode;
  /** False when `children` has its own list, which is then not padded. */
  scroll?: boolean;
  /** A fixed height, which a searchable or virtualized list needs. */
  fullHeight?: boolean;
  children: ReactNode;
}

/** A bottom sheet on a phone and a centred dialog on a tablet. It is open while it is mounted. */
export function Sheet({ title, onClose, footer, scroll = true, fullHeight, children }: SheetProps) {
  const styles = useStyles();
  const translate = useKitLabels();
  const insets = useSafeAreaInsets();
  const isCompact = useBreakpoint() === 'compact';
  const isShort = useIsShortWindow();
  const margin = isShort ? space.sm : space.xl;
  // Above a landscape keyboard, a fixed header and footer would leave no room for the field.
  const scrollsBars = scroll && isShort;
  // A rotation would otherwise unmount the pane or list that opened the sheet, and discard the typed text.
  useRegisterSheet();

  const headerBar = (
    <View style={styles.header}>
      <Text
        variant="heading"
        role="heading"
        aria-level={2}
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton icon="x" label={translate('close')} onPress={onClose} />
    </View>
  );
  const footerBar = !!footer && (
    <View style={styles.footer}>
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{footer}</MaxFontScaleContext>
    </View>
  );

  // The control that opens a sheet may be in a bar, whose limit the content would inherit.
  const content = <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>;

  return (
    <SheetWindow label={title} onRequestClose={onClose}>
      <View
        aria-hidden
        style={styles.backdrop}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      {/* The offset lets the keyboard cover the padding for the home indicator. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.overlay}>
        <View
          style={[
            styles.overlay,
            isCompact ? styles.alignBottom : [styles.alignCenter, { paddingBottom: insets.bottom + margin }],
            { paddingTop: insets.top + margin },
          ]}
        >
          <View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              isCompact ? [styles.sheet, { paddingBottom: insets.bottom }] : styles.dialog,
              fullHeight && styles.fullHeight,
            ]}
          >
            {!scrollsBars && headerBar}
            {scroll ? (
              <ScrollView keyboardShouldPersistTaps="handled">
                {scrollsBars && headerBar}
                <View style={styles.content}>{content}</View>
                {scrollsBars && footerBar}
              </ScrollView>
            ) : (
              content
            )}
            {!scrollsBars && footerBar}
          </View>
        </View>
      </KeyboardAvoidingView>
      <ToastHost edge="top" />
    </SheetWindow>
  );
}

interface ConfirmSheetProps extends Pick<SheetProps, 'title' | 'onClose'> {
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  destructive?: boolean;
}

/** For actions that cannot be undone. Others run at once and offer Undo in a toast. */
export function ConfirmSheet({ title, message, confirmLabel, destructive, onConfirm, onClose }: ConfirmSheetProps) {
  const translate = useKitLabels();
  const buttons = (
    <>
      <Button variant={destructive ? 'danger' : 'primary'} label={confirmLabel} onPress={onConfirm} />
      <Button variant="plain" label={translate('cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <Text>{message}</Text>
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: 'rgba(8, 10, 13, 0.55)' },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  alignBottom: { justifyContent: 'flex-end' },
  alignCenter: { justifyContent: 'center', alignItems: 'center' },
  panel: { flexShrink: 1, overflow: 'hidden', backgroundColor: colors.surface },
  sheet: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  dialog: {
    width: 480,
    maxHeight: 720,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  fullHeight: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
}));
