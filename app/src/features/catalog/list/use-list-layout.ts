import { useState } from 'react';
import { useBreakpoint, useFontScale, useIsShortWindow } from '../../../ui';

const MIN_CARD_WIDTH = 184;

/** Returns the layout that fits `width`, or the previous layout while `isFrozen`. */
export function useListLayout(width: number, isFrozen: boolean) {
  const isShort = useIsShortWindow();
  const isGrid = useBreakpoint() !== 'compact' && !isShort;
  const fontScale = useFontScale();
  const columnCount = isGrid ? Math.max(Math.floor(width / (MIN_CARD_WIDTH * fontScale)), 1) : 1;

  const [layout, setLayout] = useState({ isGrid, columnCount });
  const isOutdated = layout.isGrid !== isGrid || layout.columnCount !== columnCount;
  if (isOutdated && !isFrozen) setLayout({ isGrid, columnCount });
  return layout;
}
