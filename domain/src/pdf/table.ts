import { contentArea, getLineHeight, textStyles, type PdfWriter, type TextStyle } from './pdf-writer';

interface TableColumn {
  title?: string;
  /** In points. One column omits it and takes the remaining width. */
  width?: number;
  /** Right-aligned and never wrapped. */
  isFigure?: boolean;
  style?: TextStyle;
}

/** `note` is a smaller line under `text`. */
export type TableCell = string | { text: string; note?: string; style?: TextStyle };

const CELL_PADDING = 5;
const ROW_PADDING = 3.5;
const HEADER_HEIGHT = 20;
const LINE_HEIGHT = getLineHeight(textStyles.body);
/** A row with more lines than this may be split between pages. */
const MAX_UNSPLIT_LINES = 8;

function positionColumns(columns: readonly TableColumn[]) {
  const remainingWidth = columns.reduce<number>((remaining, { width = 0 }) => remaining - width, contentArea.width);
  let nextX: number = contentArea.left;
  return columns.map(({ title = '', width = remainingWidth, isFigure, style = textStyles.body }) => {
    const x = nextX + CELL_PADDING;
    nextX += width;
    return { title, style, x, width: width - 2 * CELL_PADDING, align: isFigure ? 'right' : 'left' } as const;
  });
}

/** Starts a table at the cursor and returns the function that appends a row. The header repeats on each page. */
export function startTable(writer: PdfWriter, definitions: readonly TableColumn[]): (cells: TableCell[]) => void {
  const columns = positionColumns(definitions);

  function drawHeader() {
    if (columns.every(({ title }) => title === '')) return;
    writer.fillBox({ x: contentArea.left, y: writer.y, width: contentArea.width, height: HEADER_HEIGHT }, 'canvas');
    for (const { title, x, width, align } of columns)
      writer.drawLine(title, { x, y: writer.y + 4.5, width }, textStyles.label, align);
    writer.y += HEADER_HEIGHT;
  }

  function wrapLines(text: string, width: number, style: TextStyle) {
    return text ? writer.wrapText(text, width, style).map((line) => ({ text: line, style })) : [];
  }

  function layOutCell(cell: TableCell, column: (typeof columns)[number]) {
    const { text, note = '', style = column.style } = typeof cell === 'string' ? { text: cell } : cell;
    if (column.align === 'right') return [{ text, style }];
    return wrapLines(text, column.width, style).concat(wrapLines(note, column.width, textStyles.note));
  }

  writer.ensureSpace(HEADER_HEIGHT * 2);
  drawHeader();

  return (cells) => {
    const linesByColumn = columns.map((column, index) => layOutCell(cells[index] ?? '', column));
    const lineCount = Math.max(...linesByColumn.map((lines) => lines.length));
    if (writer.ensureSpace(Math.min(lineCount, MAX_UNSPLIT_LINES) * LINE_HEIGHT + 2 * ROW_PADDING)) drawHeader();

    writer.y += ROW_PADDING;
    for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
      if (writer.ensureSpace(LINE_HEIGHT)) drawHeader();
      columns.forEach(({ x, width, align }, columnIndex) => {
        const line = linesByColumn[columnIndex]?.[lineIndex];
        if (!line) return;
        if (align === 'left') writer.drawWrappedLine(line.text, x, writer.y, line.style);
        else writer.drawLine(line.text, { x, y: writer.y, width }, line.style, align);
      });
      writer.y += LINE_HEIGHT;
    }
    writer.y += ROW_PADDING;
    writer.drawRule({ x: contentArea.left, y: writer.y, width: contentArea.width });
  };
}
