import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';

const COMPRESSIBLE_PATH = /^(_expo|assets|vendor)\b.*\.(js|css|wasm|ttf)$/;

/** The default, 11, is too slow for a build that each test run makes. */
const brotliOptions = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

/** Writes a `.br` file beside each bundle, font and WebAssembly module, so that the server need not compress them. */
export async function writeCompressedFiles(outputDirectory: string): Promise<void> {
  const relativePaths = await readdir(outputDirectory, { recursive: true });
  for (const relativePath of relativePaths.filter((path) => COMPRESSIBLE_PATH.test(path))) {
    const path = join(outputDirectory, relativePath);
    await writeFile(`${path}.br`, await promisify(brotliCompress)(await readFile(path), brotliOptions));
  }
}
