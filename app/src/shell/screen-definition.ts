import type { Role } from '@aco/domain/records/company';
import type { ComponentType } from 'react';

export interface ScreenDefinition {
  /** Takes no props: it reads its parameters with `useRouteParams`. */
  component: ComponentType;
  /** The URL path under `/app/`. Parameters go in the query string. */
  path: string;
  roles: readonly Role[];
  /** For a stack screen that has its own way out. */
  hidesBackButton?: boolean;
}

export interface TabBadge {
  count: number;
  /** `bad` when a person must act. */
  color: 'accent' | 'warn' | 'bad';
}

export interface TabDefinition extends ScreenDefinition {
  /** A hook. No badge is shown while its `count` is 0. */
  useBadge?: () => TabBadge;
}
