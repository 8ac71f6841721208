import { languages, type Language } from './texts';

export interface Locale {
  language: Language;
  /** The BCP 47 tag that formats numbers and dates. */
  tag: string;
}

const defaultTags: Record<Language, string> = { en: 'en-GB', it: 'it-IT' };

const findLanguage = (tag: string) => languages.find((language) => language === tag.split('-')[0]);

/** `preferredLanguage` overrides `deviceTags`, which still supply the region if one of them has that language. */
export function resolveLocale(deviceTags: readonly string[], preferredLanguage: Language | null): Locale {
  const language = preferredLanguage ?? deviceTags.map(findLanguage).find(Boolean) ?? 'en';
  const deviceTag = deviceTags.find((tag) => findLanguage(tag) === language);
  // Extensions are dropped, because they can select other digits or calendars.
  return { language, tag: deviceTag?.match(/^[a-z]{2}-[A-Z]{2}\b/)?.[0] ?? defaultTags[language] };
}
