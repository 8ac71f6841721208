import type { FlashListProps } from '@shopify/flash-list';
import { Keyboard } from 'react-native';

/**
 * For a list under a search field: the first tap reaches a row, and dragging closes the keyboard.
 * Not `keyboardDismissMode`, which in a browser also reacts to the scroll that follows each keystroke.
 */
export const searchListProps = {
  keyboardShouldPersistTaps: 'handled',
  onScrollBeginDrag: () => Keyboard.dismiss(),
  // A keystroke renders the off-screen rows too. This is FlashList's default on a phone; in a browser it is 500.
  drawDistance: 250,
} satisfies Partial<FlashListProps<unknown>>;
