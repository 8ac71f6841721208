import { use, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NO_CHROME, ScreenChromeContext } from './screen';
import { SheetTrackerContext, useSheetTracker } from './sheet-tracker';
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
  // `detail` stays mounted while it has a sheet open. Below `wide` it then covers the list.
  const { hasOpenSheet, registerSheet } = useSheetTracker();
  const isSplit = useBreakpoint() === 'wide' && Boolean(detail);
  const splitStyle = [styles.besideList, narrowPane === 'detail' ? styles.narrow : styles.fill];
  const { hasBackButton } = use(ScreenChromeContext);
  const detailRef = useRef<View>(null);

  useEffect(() => {
    if (selectedKey) detailRef.current?.focus();
  }, [selectedKey]);

  return (
    <View style={styles.panes}>
      <View style={isSplit && narrowPane === 'list' ? styles.narrow : styles.fill}>{list}</View>
      {(isSplit || hasOpenSheet) && (
        <View ref={detailRef} tabIndex={-1} style={[styles.detail, isSplit ? splitStyle : StyleSheet.absoluteFill]}>
          <SheetTrackerContext value={registerSheet}>
            <ScreenChromeContext value={isSplit ? NO_CHROME : { hasBackButton }}>{detail}</ScreenChromeContext>
          </SheetTrackerContext>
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
