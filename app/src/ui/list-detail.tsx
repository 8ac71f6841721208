import { createContext, use, useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NO_CHROME, ScreenChromeContext } from './screen';
import { createStyles, useBreakpoint } from './theme';

const RetainDetailContext = createContext<(() => () => void) | null>(null);

/** Keeps the enclosing detail pane, if any, mounted until the caller unmounts. Below `wide` it covers the list. */
export function useRetainDetailPane() {
  const retainDetail = use(RetainDetailContext);
  useEffect(() => retainDetail?.(), [retainDetail]);
}

interface ListDetailProps {
  list: ReactNode;
  /** Rendered only at the `wide` breakpoint. At the others, navigate to the detail's own route. */
  detail: ReactNode;
  /** Identifies the row that `detail` shows. A new value moves the keyboard's focus to `detail`, past the list. */
  selectedKey?: string;
  /** The pane with a fixed width. */
  narrowPane?: 'list' | 'detail';
}

export function ListDetail({ list, detail, selectedKey, narrowPane = 'list' }: ListDetailProps) {
  const styles = useStyles();
  const [retainCount, setRetainCount] = useState(0);
  const isSplit = useBreakpoint() === 'wide' && Boolean(detail);
  const splitStyle = [styles.besideList, narrowPane === 'detail' ? styles.narrow : styles.fill];
  const { hasBackButton } = use(ScreenChromeContext);
  const detailRef = useRef<View>(null);
  const retainDetail = useCallback(() => {
    setRetainCount((count) => count + 1);
    return () => setRetainCount((count) => count - 1);
  }, []);

  useEffect(() => {
    if (selectedKey) detailRef.current?.focus();
  }, [selectedKey]);

  return (
    <View style={styles.panes}>
      <View style={isSplit && narrowPane === 'list' ? styles.narrow : styles.fill}>{list}</View>
      {(isSplit || retainCount > 0) && (
        <View ref={detailRef} tabIndex={-1} style={[styles.detail, isSplit ? splitStyle : StyleSheet.absoluteFill]}>
          <RetainDetailContext value={retainDetail}>
            <ScreenChromeContext value={isSplit ? NO_CHROME : { hasBackButton }}>{detail}</ScreenChromeContext>
          </RetainDetailContext>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  narrow: { width: 390 },
  besideList: { borderLeftWidth: 1, borderLeftColor: colors.rule },
  detail: { backgroundColor: colors.canvas, outlineOffset: -2 },
}));
