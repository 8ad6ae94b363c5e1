import { LIMITS } from '@sorrel/contracts';
import sharp from 'sharp';

import { createFieldException } from '../../common/validation';

// sharp also decodes SVG and TIFF, which are documents that can be slow to render.
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif'];

function rejectInvalidImage(): never {
  const message = 'must be a JPEG, PNG, WebP or GIF image that is not truncated or corrupt';
  throw createFieldException('photo', 'invalid_image', message);
}

/** Returns an upright JPEG without metadata such as the GPS position. */
export async function encodePhoto(body: unknown): Promise<Buffer> {
  if (!Buffer.isBuffer(body) || body.length === 0) rejectInvalidImage();
  // `metadata` reads only the header, so the pixel limit applies before any decoding.
  const image = sharp(body, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await image.metadata().catch(rejectInvalidImage);
  if (!PHOTO_FORMATS.includes(format)) rejectInvalidImage();
  if (width * height > LIMITS.photoPixelCount) {
    const message = `has ${width * height} pixels, but the limit is ${LIMITS.photoPixelCount}`;
    throw createFieldException('photo', 'too_many_pixels', message);
  }
  const edgeLength = LIMITS.photoEdgePixelCount;
  return image
    .autoOrient()
    .resize(edgeLength, edgeLength, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(rejectInvalidImage);
}
