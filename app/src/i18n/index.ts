export { commonTexts, troubleTexts } from './common-texts';
export type { Formats } from './formats';
export { defineTexts, type Language, type TranslatorOf } from './texts';
export { useFormats, useTexts } from './use-texts';
