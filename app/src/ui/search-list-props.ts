import { Keyboard, type ScrollViewProps } from 'react-native';

/**
 * For a list under a search field: the first tap reaches a row, and dragging closes the keyboard.
 * Not `keyboardDismissMode`, which in a browser also reacts to the scroll that follows each keystroke.
 */
export const searchListProps = {
  keyboardShouldPersistTaps: 'handled',
  onScrollBeginDrag: () => Keyboard.dismiss(),
} satisfies ScrollViewProps;
