import * as jsvat from 'jsvat-next';

// Node cannot detect the named exports of this minified CommonJS build and offers them under `default`; Metro can.
const { checkVAT, countries } = 'default' in jsvat ? (jsvat.default as typeof jsvat) : jsvat;

/** The VAT prefixes that are not the country's ISO code. */
const countryByPrefix: Record<string, string> = { EL: 'GR', XI: 'GB' };

// jsvat-next expects these countries' numbers without a prefix, and takes any bare number for one of theirs.
const prefixlessCountries = ['AU', 'BR', 'NO'];
const checkedCountries = countries.filter(({ codes }) => !codes.some((code) => prefixlessCountries.includes(code)));

/** The length of the leading digits, in countries where people leave out leading zeros. */
const digitCountByPrefix: Record<string, number> = { BE: 10, EL: 9, NL: 9 };

/** The ISO country code of a normalized VAT number. */
export function getVatCountry(vatNumber: string): string {
  const prefix = vatNumber.slice(0, 2);
  return countryByPrefix[prefix] ?? prefix;
}

const findCountryRules = (vatNumber: string): jsvat.Country | undefined =>
  checkedCountries.find(({ codes }) => codes[0] === getVatCountry(vatNumber));

/**
 * The canonical spelling, used for storing and comparing: upper case, no separators, with a prefix.
 * `defaultCountry` supplies the prefix when `text` has none. Blank text gives ''.
 */
export function normalizeVatNumber(text: string, defaultCountry: string): string {
  const compact = text.toUpperCase().replace(/[^A-Z0-9+*]/g, '');
  if (!compact) return '';

  const hasPrefix = compact.startsWith(defaultCountry) || findCountryRules(compact) !== undefined;
  const prefixed = (hasPrefix ? compact : defaultCountry + compact).replace(/^GR/, 'EL');
  const prefix = prefixed.slice(0, 2);
  const number = prefixed.slice(2).replace(/^\d+/, (digits) => digits.padStart(digitCountByPrefix[prefix] ?? 0, '0'));
  // A Swiss number is followed by "VAT" in any of the national languages.
  return prefix + (prefix === 'CH' ? number.replace(/(MWST|TVA|IVA|TPV)+$/, '') : number);
}

/** Checks the format and checksum of a normalized number. In a country without known rules, any plausible one passes. */
export function isValidVatNumber(vatNumber: string): boolean {
  const rules = findCountryRules(vatNumber);
  return rules ? checkVAT(vatNumber, [rules]).isValid : /^[A-Z]{2}[A-Z0-9]{2,20}$/.test(vatNumber);
}
