import isDeepEqual from 'fast-deep-equal/es6/react';
import { memo, type FunctionComponent } from 'react';

/**
 * `memo` that compares props by value: each query returns new objects, though most keystrokes, taps and pulls leave
 * the visible rows unchanged. Callback props are still compared by identity.
 */
export const memoizeRow = <Props extends object>(Row: FunctionComponent<Props>) => memo(Row, isDeepEqual);
