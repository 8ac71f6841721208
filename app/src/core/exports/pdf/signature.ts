import type { Box, PdfWriter } from '@aco/domain/pdf/pdf-writer';
import { palettes } from '@aco/domain/palette';

/** Reads SVG path data made of absolute `M` and `L` commands. */
function parsePoints(pathData: string) {
  return [...pathData.matchAll(/(M?)[\s,]*(-?[\d.]+)[\s,]+(-?[\d.]+)/g)]
    .map(([, command, x, y]) => ({ startsStroke: command === 'M', x: Number(x), y: Number(y) }))
    .filter(({ x, y }) => Number.isFinite(x + y));
}

function getRange(values: readonly number[]) {
  const min = values.reduce((a, b) => Math.min(a, b));
  return { min, size: Math.max(values.reduce((a, b) => Math.max(a, b)) - min, 1) };
}

/** Draws the strokes of `pathData`, scaled to fit `box` and centred in it. */
export function drawSignature({ document }: PdfWriter, pathData: string, box: Box): void {
  const points = parsePoints(pathData);
  if (points.length === 0) return;
  const xRange = getRange(points.map(({ x }) => x));
  const yRange = getRange(points.map(({ y }) => y));
  const scale = Math.min(box.width / xRange.size, box.height / yRange.size);
  const left = box.x + (box.width - xRange.size * scale) / 2;
  const top = box.y + (box.height - yRange.size * scale) / 2;

  document.setDrawColor(palettes.light.ink).setLineWidth(1.1).setLineCap('round').setLineJoin('round');
  points.forEach((point, index) => {
    const x = left + (point.x - xRange.min) * scale;
    const y = top + (point.y - yRange.min) * scale;
    if (point.startsStroke || index === 0) document.moveTo(x, y);
    else document.lineTo(x, y);
  });
  document.stroke();
}
