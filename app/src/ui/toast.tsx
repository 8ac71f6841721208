import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKitLabels } from './kit-labels';
import { Text } from './text';
import { createStyles, MIN_TARGET_SIZE, radius, space } from './theme';
import { Touchable } from './touchable';

export interface Toast {
  message: string;
  onUndo?: () => void;
  tone?: 'bad';
}

const SHORT_DURATION_MS = 3_500;
const LONG_DURATION_MS = 8_000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 144;

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns `showToast`. A new toast replaces the current one. */
export function useToast(): (toast: Toast) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast was called outside ToastProvider');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const translate = useKitLabels();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.onUndo || toast.tone ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleUndo() {
    setToast(null);
    toast?.onUndo?.();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      <View role="status" style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
        {toast && (
          <View style={[styles.toast, toast.tone && styles.bad]}>
            <Text variant="small" color="canvas" style={styles.message}>
              {toast.message}
            </Text>
            {toast.onUndo && (
              <Touchable onPress={handleUndo} style={styles.undo}>
                <Text variant="small" strong color="accentSoft">
                  {translate('undo')}
                </Text>
              </Touchable>
            )}
          </View>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = createStyles((colors) => ({
  host: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: 440,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.ink,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  bad: { backgroundColor: colors.bad },
  message: { flex: 1, paddingHorizontal: space.lg, paddingVertical: 14 },
  undo: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: space.lg },
}));
