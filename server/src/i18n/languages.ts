export const languages = ['en', 'it'] as const;
export type Language = (typeof languages)[number];

/** Declares texts in every language. A key that the Italian lacks is a type error. */
export const defineTexts = <Texts>(texts: { en: Texts; it: NoInfer<Texts> }): Record<Language, Texts> => texts;

export const languageNames: Record<Language, string> = { en: 'English', it: 'Italiano' };
