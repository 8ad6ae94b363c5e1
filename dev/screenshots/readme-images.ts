import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

const README_IMAGE_DIRECTORY = 'docs/screenshots';
const OVERVIEW_SCREENS = ['today-updated', 'meal', 'progress-water', 'messages'];
const FRAME = { width: 468, height: 1013, radius: 44, gap: 28 };
const PNG_OPTIONS = { palette: true };

function createFrame(screenshotPath: string): Promise<Buffer> {
  const { width, height, radius } = FRAME;
  const mask = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${radius}"/></svg>`;
  return sharp(screenshotPath)
    .resize(width, height)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer();
}

async function saveImage(image: Sharp, fileName: string): Promise<void> {
  await mkdir(README_IMAGE_DIRECTORY, { recursive: true });
  await image.png(PNG_OPTIONS).toFile(path.join(README_IMAGE_DIRECTORY, fileName));
}

async function savePhoneOverview(scenarioDirectory: string): Promise<void> {
  const { width, height, gap } = FRAME;
  const frames = await Promise.all(
    OVERVIEW_SCREENS.map(async (name, index) => ({
      input: await createFrame(path.join(scenarioDirectory, `${name}.png`)),
      left: gap + index * (width + gap),
      top: gap,
    })),
  );
  const canvas = sharp({
    create: {
      width: gap + frames.length * (width + gap),
      height: height + 2 * gap,
      channels: 3,
      background: '#DDD7DE',
    },
  });
  await saveImage(canvas.composite(frames), 'phone-overview.png');
}

export const README_SCENARIO_NAMES = ['phone-light', 'portal-1440'];

/** Requires the screenshots of `README_SCENARIO_NAMES` in `outputDirectory`. */
export async function saveReadmeImages(outputDirectory: string): Promise<void> {
  await savePhoneOverview(path.join(outputDirectory, 'phone-light'));
  await saveImage(sharp(path.join(outputDirectory, 'portal-1440/plan.png')), 'portal-plan.png');
}
