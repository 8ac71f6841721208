import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { palettes, type Palette } from '@aco/domain/palette';
import type { Server } from '../http/server-type';

const readAsset = (fileName: string) => readFile(new URL(`assets/${fileName}`, import.meta.url), 'utf8');

const readFont = (weight: number) =>
  readFile(createRequire(import.meta.url).resolve(`@fontsource/inter/files/inter-latin-${weight}-normal.woff2`));

function declareColors(palette: Palette): string {
  const declarations = Object.entries(palette).map(([name, color]) => `--${name}: ${color};`);
  return `:root { ${declarations.join(' ')} }`;
}

async function buildStylesheet(): Promise<string> {
  const rules = await Promise.all(['layout.css', 'controls.css', 'content.css', 'imports.css'].map(readAsset));
  const darkColors = `@media (prefers-color-scheme: dark) { ${declareColors(palettes.dark)} }`;
  return [declareColors(palettes.light), darkColors, ...rules].join('\n');
}

const assets = [
  { fileName: 'office.css', contentType: 'text/css; charset=utf-8', read: buildStylesheet },
  { fileName: 'office.js', contentType: 'text/javascript; charset=utf-8', read: () => readAsset('office.js') },
  { fileName: 'icon.svg', contentType: 'image/svg+xml', read: () => readAsset('icon.svg') },
  { fileName: 'inter-400.woff2', contentType: 'font/woff2', read: () => readFont(400) },
  { fileName: 'inter-600.woff2', contentType: 'font/woff2', read: () => readFont(600) },
];

export function registerAssetRoutes(server: Server): void {
  for (const { fileName, contentType, read } of assets) {
    server.get(`/assets/${fileName}`, async (_request, reply) =>
      reply
        .type(contentType)
        .header('cache-control', 'public, max-age=3600')
        .send(await read()),
    );
  }
}
