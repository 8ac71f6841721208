import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/**
 * Tracks the width of a list's container, and the row at which a remounted list resumes.
 * In a browser `width` is 0 while the screen is covered: unmount the list then, or it measures every row as 0 high.
 */
export function useListViewport<Row>(listRef: RefObject<FlashListRef<Row> | null>) {
  const [viewport, setViewport] = useState({ width: 0, firstVisibleIndex: 0 });
  const firstVisibleIndexRef = useRef(0);

  function handleScroll() {
    if (listRef.current) firstVisibleIndexRef.current = listRef.current.getFirstVisibleIndex();
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width } = nativeEvent.layout;
    if (width !== viewport.width) setViewport({ width, firstVisibleIndex: firstVisibleIndexRef.current });
  }

  return { ...viewport, handleLayout, handleScroll };
}
