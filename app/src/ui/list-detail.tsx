import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { NO_CHROME, ScreenChromeContext } from './screen';
import { createStyles, useBreakpoint } from './theme';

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
  const isSplit = useBreakpoint() === 'wide' && Boolean(detail);
  const detailRef = useRef<View>(null);

  useEffect(() => {
    if (selectedKey) detailRef.current?.focus();
  }, [selectedKey]);

  return (
    <View style={styles.panes}>
      <View style={isSplit && narrowPane === 'list' ? styles.narrow : styles.fill}>{list}</View>
      {isSplit && (
        <View
          ref={detailRef}
          tabIndex={-1}
          style={[styles.detail, narrowPane === 'detail' ? styles.narrow : styles.fill]}
        >
          <ScreenChromeContext value={NO_CHROME}>{detail}</ScreenChromeContext>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  narrow: { width: 390 },
  detail: { borderLeftWidth: 1, borderLeftColor: colors.rule, backgroundColor: colors.canvas, outlineOffset: -2 },
}));
