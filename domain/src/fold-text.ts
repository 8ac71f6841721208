/** Letters that Unicode does not decompose into a base letter and an accent. */
const plainLetters: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};

/** Text as searches compare it: lower case, without accents or punctuation, words one space apart. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[ßæœøłđħıς]/g, (letter) => plainLetters[letter] ?? letter)
    .replace(/[^\p{L}\p{N}\s]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();

/** Punctuation between letters. One side must have three, because the single letters of `C.M.B.` match almost any name. */
const WORD_SEPARATOR = /(?<=\p{L}{3})\p{P}+(?=\p{L})|(?<=\p{L})\p{P}+(?=\p{L}{3})/gu;

/** Returns the folded words of a search query: two for `coca-cola`. A term with a digit may be a code, and stays whole. */
export function splitSearchWords(query: string): string[] {
  const terms = query.split(/\s+/).flatMap((term) => (/\d/.test(term) ? [term] : term.split(WORD_SEPARATOR)));
  return foldText(terms.join(' ')).split(' ').filter(Boolean);
}
