import {
  createContext,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKitLabels } from './kit-labels';
import { Text } from './text';
import { createStyles, MIN_TARGET_SIZE, radius, space } from './theme';
import { Touchable } from './touchable';

interface Toast {
  message: string;
  onUndo?: () => void;
  tone?: 'bad';
}

const SHORT_DURATION_MS = 3_500;
const LONG_DURATION_MS = 8_000;
/** The toast stays above both. The keyboard covers only the tab bar. */
const TAB_BAR_HEIGHT = 64;
const FOOTER_HEIGHT = 80;

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

interface ToastHostState {
  toast: Toast | null;
  hideToast: () => void;
  /** The mounted hosts, the topmost last. */
  hostIds: string[];
  setHostIds: Dispatch<SetStateAction<string[]>>;
}

const ToastHostContext = createContext<ToastHostState | null>(null);

/** Returns `showToast`. A new toast replaces the current one. */
export function useToast(): (toast: Toast) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast was called outside ToastProvider');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.onUndo || toast.tone ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <ToastHostContext value={{ toast, hideToast: () => setToast(null), hostIds, setHostIds }}>
        {children}
        <ToastHost edge="bottom" />
      </ToastHostContext>
    </ToastContext>
  );
}

/** A sheet covers the app's host, so it has its own. Only the topmost host shows a toast, and only one newer than itself. */
export function ToastHost({ edge }: { edge: 'top' | 'bottom' }) {
  const state = use(ToastHostContext);
  if (!state) throw new Error('ToastHost was rendered outside ToastProvider');
  const { toast, hideToast, hostIds, setHostIds } = state;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const id = useId();
  const [toastAtMount] = useState(toast);

  useLayoutEffect(() => {
    setHostIds((ids) => [...ids, id]);
    return () => setHostIds((ids) => ids.filter((hostId) => hostId !== id));
  }, [id, setHostIds]);

  const isVisible = toast !== null && toast !== toastAtMount && hostIds.at(-1) === id;
  const position =
    edge === 'top'
      ? { paddingTop: insets.top + space.sm }
      : [styles.alignBottom, { paddingBottom: insets.bottom + TAB_BAR_HEIGHT + FOOTER_HEIGHT }];
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-TAB_BAR_HEIGHT} style={styles.overlay}>
      <View role="status" style={[styles.host, position]}>
        {isVisible && <ToastBar toast={toast} onHide={hideToast} />}
      </View>
    </KeyboardAvoidingView>
  );
}

function ToastBar({ toast: { message, tone, onUndo }, onHide }: { toast: Toast; onHide: () => void }) {
  const styles = useStyles();
  const translate = useKitLabels();

  function handleUndo() {
    onHide();
    onUndo?.();
  }

  return (
    <View style={[styles.toast, tone && styles.bad]}>
      <Text variant="small" color="canvas" style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <Touchable onPress={handleUndo} style={styles.undo}>
          <Text variant="small" strong color="accentSoft">
            {translate('undo')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  host: { flex: 1, alignItems: 'center', paddingHorizontal: space.lg, pointerEvents: 'box-none' },
  alignBottom: { justifyContent: 'flex-end' },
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
