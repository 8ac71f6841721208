import { jsPDF } from 'jspdf';
import { palettes, type Palette } from '../palette';
import { FONT_FAMILY, registerFonts, toPrintableText, type PdfFonts } from './fonts';

/** The content area of an A4 page, in points. */
export const contentArea = { left: 42, right: 553, width: 511, top: 42, bottom: 784 } as const;

export interface TextStyle {
  size: number;
  bold?: boolean;
  color?: keyof Palette;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const textStyles = {
  title: { size: 19, bold: true, color: 'accent' },
  heading: { size: 12, bold: true },
  strong: { size: 9, bold: true },
  body: { size: 9 },
  muted: { size: 9, color: 'muted' },
  label: { size: 8, bold: true, color: 'muted' },
  note: { size: 8, color: 'muted' },
} as const satisfies Record<string, TextStyle>;

/** The distance from the top of a line to its baseline, in font sizes. */
const BASELINE_RATIO = 1.05;

export const getLineHeight = (style: TextStyle): number => style.size * 1.4;

/** Drawing primitives over jsPDF, with a vertical cursor. Every `y` is the top of what is drawn. */
export class PdfWriter {
  readonly document: jsPDF;
  y: number = contentArea.top;
  /** Widths at font size 1, indexed by character code. jsPDF looks each one up in the font's tables at every call. */
  private readonly characterWidths: Record<keyof PdfFonts, number[]> = { normal: [], bold: [] };
  private selectedStyle: TextStyle | undefined;
  private textColor: keyof Palette | undefined;

  constructor(fonts: PdfFonts, { compress = true } = {}) {
    this.document = new jsPDF({ unit: 'pt', format: 'a4', compress, putOnlyUsedFonts: true, floatPrecision: 2 });
    registerFonts(this.document, fonts);
  }

  /** Starts a new page unless `height` fits on this one, and returns whether it did. */
  ensureSpace(height: number): boolean {
    if (this.y + height <= contentArea.bottom) return false;
    this.document.addPage();
    this.y = contentArea.top;
    return true;
  }

  /** Splits `text` into lines that fit `width`. */
  wrapText(text: string, width: number, style: TextStyle): string[] {
    this.selectFont(style);
    return text.split(/\r\n?|\n/).flatMap((paragraph) => {
      const printable = toPrintableText(this.document, paragraph);
      return this.measureText(printable, style) <= width
        ? printable
        : (this.document.splitTextToSize(printable, width) as string[]);
    });
  }

  /** Draws one line, scaled down if it is wider than `width`, so that a figure is never cut or wrapped. */
  drawLine(
    text: string,
    { x, y, width }: Omit<Box, 'height'>,
    style: TextStyle,
    align: 'left' | 'right' = 'left',
  ): void {
    if (text === '') return;
    this.selectFont(style);
    const printable = toPrintableText(this.document, text);
    const textWidth = this.measureText(printable, style);
    const fittedStyle = textWidth > width ? { ...style, size: (style.size * width) / textWidth } : style;
    const offset = align === 'right' ? Math.max(width - textWidth, 0) : 0;
    const baselineShift = (style.size - fittedStyle.size) * BASELINE_RATIO;
    this.drawWrappedLine(printable.trimEnd(), x + offset, y + baselineShift, fittedStyle);
  }

  /** Draws a line that `wrapText` returned, without measuring it again. */
  drawWrappedLine(line: string, x: number, y: number, style: TextStyle): void {
    this.selectFont(style);
    const { color = 'ink' } = style;
    if (color !== this.textColor) this.document.setTextColor(palettes.light[color]);
    this.textColor = color;
    this.document.text(line, x, y + style.size * BASELINE_RATIO);
  }

  /** Draws wrapped text that ends in an ellipsis after `maxLines`, and returns the `y` below it. */
  drawText(text: string, box: Omit<Box, 'height'>, style: TextStyle, maxLines: number): number {
    if (text === '') return box.y;
    const lines = this.wrapText(text, box.width, style);
    let { y } = box;
    lines.slice(0, maxLines).forEach((line, index) => {
      const isTruncated = index === maxLines - 1 && lines.length > maxLines;
      this.drawLine(isTruncated ? `${line}…` : line, { ...box, y }, style);
      y += getLineHeight(style);
    });
    return y;
  }

  /** Writes wrapped text at the cursor, across pages if necessary. */
  appendParagraph(text: string, style: TextStyle): void {
    for (const line of this.wrapText(text, contentArea.width, style)) {
      this.ensureSpace(getLineHeight(style));
      this.drawWrappedLine(line, contentArea.left, this.y, style);
      this.y += getLineHeight(style);
    }
  }

  /** Writes a heading at the cursor, on the same page as the first lines after it. */
  appendHeading(text: string): void {
    this.y += 18;
    this.ensureSpace(60);
    this.appendParagraph(text, textStyles.heading);
    this.y += 4;
  }

  appendNote(text: string): void {
    this.y += 12;
    this.appendParagraph(text, textStyles.muted);
  }

  drawRule({ x, y, width }: Omit<Box, 'height'>, color: keyof Palette = 'rule', thickness = 0.5): void {
    this.document.setFillColor(palettes.light[color]).rect(x, y, width, thickness, 'F');
  }

  fillBox({ x, y, width, height }: Box, color: keyof Palette): void {
    this.document.setFillColor(palettes.light[color]).roundedRect(x, y, width, height, 3, 3, 'F');
  }

  /** `style` must be the selected font's. */
  private measureText(text: string, { size, bold }: TextStyle): number {
    const widths = this.characterWidths[bold ? 'bold' : 'normal'];
    let totalWidth = 0;
    for (let index = 0; index < text.length; index++) {
      const charCode = text.charCodeAt(index);
      widths[charCode] ??= this.document.getStringUnitWidth(text.charAt(index));
      totalWidth += widths[charCode];
    }
    return totalWidth * size;
  }

  private selectFont(style: TextStyle): void {
    if (style === this.selectedStyle) return;
    this.selectedStyle = style;
    this.document.setFont(FONT_FAMILY, style.bold ? 'bold' : 'normal').setFontSize(style.size);
  }
}
