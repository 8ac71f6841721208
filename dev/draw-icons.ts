// `npx tsx dev/draw-icons.ts`: redraws the app's icons and splash image.
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';

const ACCENT = '#0B5578';
const PAPER = '#F5F4F0';

/** A price tag with a check mark cut out of it, centred on a 1024 × 1024 canvas. */
const drawTag = (scale: number) => `
  <mask id="tag">
    <g transform="translate(512 512) scale(${scale})" stroke-linejoin="round" stroke-linecap="round">
      <path d="M-250-250H-10L270 30 30 270-250-10Z" fill="white" stroke="white" stroke-width="96" />
      <circle cx="-168" cy="-168" r="44" />
      <path d="M-88 34-10 112 128-26" fill="none" stroke="black" stroke-width="60" />
    </g>
  </mask>
  <rect width="1024" height="1024" fill="${PAPER}" mask="url(#tag)" />`;

const drawBackground = (cornerRadius: number) =>
  `<rect width="1024" height="1024" rx="${cornerRadius}" fill="${ACCENT}" />`;

const createSvg = (...shapes: string[]) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${shapes.join('')}\n</svg>\n`;

const writePng = (path: string, svg: string, size: number) => sharp(Buffer.from(svg)).resize(size).png().toFile(path);

const squareIcon = createSvg(drawBackground(0), drawTag(0.95));
const roundedIcon = createSvg(drawBackground(230), drawTag(0.95));

await writePng('app/assets/icon.png', squareIcon, 1024);
// Android shows only the middle two thirds of an adaptive icon.
await writePng('app/assets/icon-foreground.png', createSvg(drawTag(0.62)), 1024);
await writePng('app/assets/splash.png', roundedIcon, 512);
await writePng('app/public/icon-512.png', squareIcon, 512);
// Browsers request this path for any page without an icon link, and accept PNG data.
await writePng('app/public/favicon.ico', roundedIcon, 48);
await writeFile('app/public/icon.svg', roundedIcon);
