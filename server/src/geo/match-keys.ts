import { foldText } from '@aco/domain/fold-text';
import type { Address } from '@aco/domain/records/customers';

const SAINT_WORDS = /\b(san|sant|santa|santo|santi|saint|sainte|sankt|sint|sao|st|ste|sta)\b/g;
/** What separates a town's name from a province, district, postcode or second language in a `city` cell. */
const NAME_SEPARATORS = /[/,()]| - |\d+|\b(?:cedex|fraz|frazione|loc)\b| [a-z]{2}$/i;

const compactText = (text: string) => foldText(text).replaceAll(' ', '');

/** Equal for `Forlì` and `FORLI'`, and for `San Lazzaro` and `S.Lazzaro`. */
export const getTownKey = (name: string): string =>
  foldText(name.replace(/\p{P}/gu, ' ')).replace(SAINT_WORDS, 's').replaceAll(' ', '');

/** The keys to try for `city`, best first: the whole text, then its parts, as in `Bolzano/Bozen` or `Praha 4`. */
export const listTownKeys = (city: string): string[] =>
  [city, ...city.split(NAME_SEPARATORS)].map(getTownKey).filter(Boolean);

/** Ignores spaces, a country prefix as in `D-80331`, and the leading zeros that spreadsheets drop. */
export const getPostcodeKey = (postcode: string): string =>
  compactText(postcode.replace(/^[a-z]{1,2}-/i, '')).replace(/^0+/, '');

/** A pin's `placedFor`. It ignores case, accents and punctuation, which ERPs change without the customer moving. */
export const getAddressKey = ({ address, postcode, city }: Pick<Address, 'address' | 'postcode' | 'city'>): string =>
  [compactText(address), getPostcodeKey(postcode), getTownKey(city)].join('|');
