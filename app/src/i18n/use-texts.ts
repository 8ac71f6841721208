import { createContext, use, useMemo } from 'react';
import type { Formats } from './formats';
import { getTranslator, type Texts, type Translate } from './texts';

export const FormatsContext = createContext<Formats | null>(null);

/** Formatters for the user's locale and the company's currency. */
export function useFormats(): Formats {
  const formats = use(FormatsContext);
  if (!formats) throw new Error('FormatsContext has no provider');
  return formats;
}

export function useTexts<Key extends string>(texts: Texts<Key>): Translate<Key> {
  const { language } = useFormats();
  return useMemo(() => getTranslator(texts, language), [texts, language]);
}
