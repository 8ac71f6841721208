import { createInstance } from 'i18next';

export const languages = ['en', 'it'] as const;
export type Language = (typeof languages)[number];

const i18n = createInstance({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // Texts go to React Native and jsPDF, never into markup.
  interpolation: { escapeValue: false },
});
void i18n.init();

/** `lines_one` and `lines_other` are both used through the key `lines`, with a `count`. */
type BaseKey<Key> = Key extends `${infer Base}_${'zero' | 'one' | 'other'}` ? Base : Key;

export interface Texts<Key extends string> {
  namespace: string;
  resources: Record<Language, Record<Key, string>>;
}

export type Translate<Key extends string> = (key: BaseKey<Key>, values?: Record<string, string | number>) => string;

/** The translate function of a `defineTexts` result: `TranslatorOf<typeof texts>`. */
export type TranslatorOf<Definition> = Definition extends Texts<infer Key> ? Translate<Key> : never;

/** Italian has a `many` plural category for millions, which reads the same as `other` after digits. */
function addManyPlurals(resource: Record<string, string>): Record<string, string> {
  const entries = Object.entries(resource).map(([key, text]) => [key.replace(/_other$/, '_many'), text] as const);
  return { ...Object.fromEntries(entries), ...resource };
}

let namespaceCount = 0;

/** Registers one i18next namespace. Call it at module level. `it` must have exactly the keys of `en`. */
export function defineTexts<Key extends string>(resources: {
  en: Record<Key, string>;
  it: Record<NoInfer<Key>, string>;
}): Texts<Key> {
  namespaceCount += 1;
  const namespace = `texts${namespaceCount}`;
  for (const language of languages) i18n.addResourceBundle(language, namespace, addManyPlurals(resources[language]));
  return { namespace, resources };
}

/** For code outside React. Components call `useTexts`. */
export function getTranslator<Key extends string>({ namespace }: Texts<Key>, language: Language): Translate<Key> {
  const translate = i18n.getFixedT(language, namespace);
  // `replace` keeps a value named like an i18next option, such as `context`, from acting as one.
  return (key, values) =>
    translate(key as string, { count: typeof values?.count === 'number' ? values.count : undefined, replace: values });
}
