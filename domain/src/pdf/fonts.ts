import type { jsPDF } from 'jspdf';

/** TrueType files. */
export type PdfFonts = Record<'normal' | 'bold', Uint8Array>;

export const FONT_FAMILY = 'NotoSans';

/** Bounds the argument count of `String.fromCharCode`. */
const CHUNK_SIZE = 8_192;

/** Latin-1, the euro sign and the figure space, all of which the font has. */
const COMMON_TEXT_PATTERN = /^[ -~\u00a0-\u00ff€\u2007]*$/;

function toBinaryString(bytes: Uint8Array): string {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE) {
    // Not a spread, which would run the iterator protocol for every byte.
    text += Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + CHUNK_SIZE)) as string;
  }
  return text;
}

export function registerFonts(document: jsPDF, fonts: PdfFonts): void {
  for (const [fontStyle, bytes] of Object.entries(fonts)) {
    const fileName = `${FONT_FAMILY}-${fontStyle}.ttf`;
    document.addFileToVFS(fileName, toBinaryString(bytes));
    document.addFont(fileName, FONT_FAMILY, fontStyle);
  }
}

/**
 * Replaces the characters that the current font lacks. jsPDF would drop them silently, and after a control character
 * such as a tab it would drop the rest of the line too.
 */
export function toPrintableText(document: jsPDF, text: string): string {
  if (COMMON_TEXT_PATTERN.test(text)) return text;
  const font = document.getFont().metadata as { characterToGlyph(charCode: number): number };
  return text.normalize('NFC').replace(/[^ -~]/gu, (character) => {
    if (character < ' ') return ' ';
    return font.characterToGlyph(character.charCodeAt(0)) ? character : '\ufffd';
  });
}
