import { foldText } from '@aco/domain/fold-text';

const foldWord = (text: string) => foldText(text).replaceAll(' ', '');

/** Returns the stored value that a word stands for, ignoring case, accents, spaces and punctuation. */
export type Vocabulary = (text: string) => string | undefined;

function createVocabulary(wordsByValue: [string, string[]][]): Vocabulary {
  const values = new Map(
    wordsByValue.flatMap(([value, words]) => [value, ...words].map((word) => [foldWord(word), value] as const)),
  );
  return (text) => values.get(text) ?? values.get(foldWord(text));
}

export const parseFlag = createVocabulary([
  ['yes', ['y', 'true', 't', '1', 'x', 'sì', 's', 'vero', 'v', 'on']],
  ['no', ['n', 'false', 'f', '0', 'falso', 'off']],
]);

export const parseDocumentType = createVocabulary([
  ['invoice', ['fattura', 'ft', 'fatt', 'fattura accompagnatoria', 'fattura differita', 'fattura immediata']],
  ['delivery_note', ['ddt', 'bolla', 'documento di trasporto']],
  ['credit_note', ['nc', 'nota di credito', 'nota credito', 'nota di accredito', 'credit memo']],
]);

export const parseReplyStatus = createVocabulary([
  ['accepted', ['accettato']],
  ['rejected', ['rifiutato', 'respinto']],
]);

function listCountryNames(): [string, string[]][] {
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  const translators = ['en', 'it', 'de', 'fr', 'es'].map(
    (language) => new Intl.DisplayNames(language, { type: 'region', fallback: 'none' }),
  );
  // Retired codes such as DD and FX carry the names of their successors.
  const isCurrent = (code: string) => new Intl.Locale(`und-${code}`).region === code;
  return letters
    .flatMap((first) => letters.map((second) => first + second))
    .filter((code) => code !== 'ZZ' && translators[0]?.of(code) && isCurrent(code))
    .map((code) => [code, translators.flatMap((translator) => translator.of(code) ?? [])]);
}

const COUNTRY_ALIASES: [string, string[]][] = [
  ['AT', ['AUT']],
  ['BA', ['Bosnia and Herzegovina']],
  ['BE', ['BEL', 'België']],
  ['CH', ['CHE']],
  ['CZ', ['Czech Republic', 'Repubblica Ceca']],
  ['DE', ['DEU', 'D']],
  ['ES', ['ESP']],
  ['FR', ['FRA', 'F']],
  ['GB', ['GBR', 'UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Gran Bretagna', 'Inghilterra']],
  ['GR', ['GRC', 'EL']],
  ['HK', ['Hong Kong']],
  ['IT', ['ITA', 'I']],
  ['NL', ['NLD', 'Holland', 'Olanda', 'Nederland', 'The Netherlands']],
  ['PT', ['PRT']],
  ['RU', ['Russian Federation']],
  ['SM', ['SMR', 'RSM', 'Repubblica di San Marino']],
  ['TR', ['Turkey']],
  ['US', ['USA', 'United States of America', "Stati Uniti d'America"]],
  ['VA', ['Vaticano']],
];

let countries: Vocabulary | undefined;

/** Returns the ISO 3166 code for a country's code or name. */
export const parseCountry: Vocabulary = (text) => {
  countries ??= createVocabulary([...listCountryNames(), ...COUNTRY_ALIASES]);
  return countries(text);
};
