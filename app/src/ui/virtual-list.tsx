import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** Lets the browser's keyboard support find the cells. */
export const LIST_CELL_TEST_ID = 'list-cell';

const ListCell = (props: ViewProps) => <View {...props} testID={LIST_CELL_TEST_ID} />;

/** A `FlashList` that keeps its scroll offset when rows are inserted, so that a new first row is seen. */
export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return <FlashList maintainVisibleContentPosition={{ disabled: true }} CellRendererComponent={ListCell} {...props} />;
}
