import { existsSync } from 'node:fs';
import sharp from 'sharp';
import type { StoredCompany } from '../companies/tables';
import type { Context } from '../context';
import { writeFileAtomically } from '../restore/durable-files';
import { getMediaPath, hashContent, type MediaContent } from './media-store';

const MAX_PIXEL_COUNT = 50_000_000;
const PICTURE_SIZE = 1280;
const THUMBNAIL_SIZE = 320;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif'];

type ImageProblem = 'not-an-image' | 'too-many-pixels';
type StoredImage = { ok: true; hash: string } | { ok: false; problem: ImageProblem };

/** Baseline JPEG on white, which jsPDF embeds on a phone without decoding it. */
const renderJpeg = (content: MediaContent, size: number) =>
  sharp(content, { autoOrient: true, failOn: 'error' })
    .resize(size, size, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#ffffff' })
    .jpeg({ quality: 82 })
    .toBuffer();

async function renderPicture(content: MediaContent): Promise<Buffer | ImageProblem> {
  try {
    const { format, width, height } = await sharp(content, { limitInputPixels: false }).metadata();
    if (!ACCEPTED_FORMATS.includes(format)) return 'not-an-image';
    if (width * height > MAX_PIXEL_COUNT) return 'too-many-pixels';
    return await renderJpeg(content, PICTURE_SIZE);
  } catch {
    return 'not-an-image';
  }
}

// libvips caches decoded files by path, and an ERP writes new pictures to the same paths.
sharp.cache(false);

/** Stores an item's picture or the company's logo as a thumbnail and a screen-size picture, under one hash. */
export async function storeImage(
  context: Context,
  company: StoredCompany,
  content: MediaContent,
): Promise<StoredImage> {
  const hash = await hashContent(content);
  const thumbnailPath = getMediaPath(context, company, 'thumbnails', hash);
  if (existsSync(thumbnailPath)) return { ok: true, hash };

  const picture = await renderPicture(content);
  if (typeof picture === 'string') return { ok: false, problem: picture };
  await writeFileAtomically(getMediaPath(context, company, 'pictures', hash), picture);
  await writeFileAtomically(thumbnailPath, await renderJpeg(picture, THUMBNAIL_SIZE));
  return { ok: true, hash };
}
