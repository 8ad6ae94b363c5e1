import sharp from 'sharp';

/** A sharp pipeline of one solid color. */
export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: '#62c97c' } });
}

export function createJpeg() {
  return createImage().jpeg().toBuffer();
}
