import { contentArea, textStyles, type PdfWriter, type TextStyle } from './pdf-writer';

export interface TotalLine {
  label: string;
  value: string;
}

const BLOCK_WIDTH = 250;
const LINE_HEIGHT = 17;
const TOTAL_HEIGHT = 28;
const PADDING = 5;

/** Appends `subtotals` and a highlighted `total` at the right of the page, keeping them together. */
export function appendTotals(writer: PdfWriter, subtotals: readonly TotalLine[], total: TotalLine): void {
  const x = contentArea.right - BLOCK_WIDTH;

  function drawTotalLine({ label, value }: TotalLine, y: number, labelStyle: TextStyle, valueStyle: TextStyle) {
    writer.drawLine(label, { x: x + PADDING, y, width: 135 }, labelStyle);
    writer.drawLine(value, { x: contentArea.right - PADDING - 100, y, width: 100 }, valueStyle, 'right');
  }

  writer.y += 12;
  writer.ensureSpace(subtotals.length * LINE_HEIGHT + TOTAL_HEIGHT);
  for (const subtotal of subtotals) {
    drawTotalLine(subtotal, writer.y, textStyles.muted, textStyles.body);
    writer.y += LINE_HEIGHT;
  }
  const totalStyle = { ...textStyles.heading, color: 'accent' } as const;
  writer.fillBox({ x, y: writer.y, width: BLOCK_WIDTH, height: TOTAL_HEIGHT }, 'accentSoft');
  drawTotalLine(total, writer.y + 5.5, totalStyle, totalStyle);
  writer.y += TOTAL_HEIGHT;
}
