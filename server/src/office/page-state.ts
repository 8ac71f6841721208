import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import type { Formats } from '../i18n/formats';
import type { Language } from '../i18n/languages';
import type { Admin } from './session';

export type Tone = 'neutral' | 'info' | 'good' | 'warn' | 'bad';

export interface FlashNotice {
  tone: Tone;
  text: string;
}

/** The request state that is available to every component. */
export interface PageState {
  url: URL;
  language: Language;
  formats: Formats;
  csrfToken: string;
  notice: FlashNotice | null;
  /** Null on the pages that need no session. */
  admin: Admin | null;
}

export const PageStateContext = createContext<PageState | null>(null);

export function usePageState(): PageState {
  const state = useContext(PageStateContext);
  if (!state) throw new Error('usePageState was called outside sendPage');
  return state;
}

export const useTexts = <Texts>(texts: Record<Language, Texts>): Texts => texts[usePageState().language];

export const useFormats = (): Formats => usePageState().formats;
