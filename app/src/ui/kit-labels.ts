import { createContext, use } from 'react';

type KitLabel = 'back' | 'close' | 'clear' | 'cancel' | 'undo' | 'search' | 'loading' | 'increase' | 'decrease';

/** Translates the few labels that the kit's own controls need. */
export const KitLabelsContext = createContext<((label: KitLabel) => string) | null>(null);

export function useKitLabels(): (label: KitLabel) => string {
  const translate = use(KitLabelsContext);
  if (!translate) throw new Error('KitLabelsContext has no provider');
  return translate;
}
