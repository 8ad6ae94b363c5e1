import { randomUUID } from 'node:crypto';

import { LIMITS } from '@sorrel/contracts';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createImage, createJpeg } from '../support/test-images';
import { createConversation } from './support/conversation';
import { startTestApp } from './support/test-app';

const app = await startTestApp();
const { staff, patient, patientId, patientSocket, staffSocket } = await createConversation(app);

function fetchPhoto(account, { imageUrl }) {
  return fetch(app.url + imageUrl, { headers: account.headers });
}

async function uploadAndReadMetadata(image) {
  const response = await fetchPhoto(patient, await patient.api.uploadPhoto(await image.toBuffer()));
  return sharp(await response.arrayBuffer()).metadata();
}

describe('upload', () => {
  it('removes the GPS position and all other EXIF data', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 0/1' } };

    const metadata = await uploadAndReadMetadata(createImage().withExif(exif).jpeg());

    expect(metadata.exif).toBeUndefined();
  });

  it('rotates the pixels by the EXIF orientation', async () => {
    const image = createImage(40, 30).withMetadata({ orientation: 6 }).jpeg();

    expect(await uploadAndReadMetadata(image)).toMatchObject({ width: 30, height: 40 });
  });

  it('stores a large PNG as a scaled JPEG', async () => {
    const metadata = await uploadAndReadMetadata(createImage(5_120, 200).png());

    expect(metadata).toMatchObject({ format: 'jpeg', width: 2_560, height: 100 });
  });

  it('fills transparent pixels with white', async () => {
    const photo = await patient.api.uploadPhoto(
      await createImage().ensureAlpha(0).png().toBuffer(),
    );

    const response = await fetchPhoto(patient, photo);

    const pixelBytes = await sharp(await response.arrayBuffer())
      .raw()
      .toBuffer();
    expect([...pixelBytes.subarray(0, 3)]).toEqual([255, 255, 255]);
  });

  it('converts CMYK to sRGB', async () => {
    const metadata = await uploadAndReadMetadata(createImage().toColorspace('cmyk').jpeg());

    expect(metadata.space).toBe('srgb');
  });

  it.each([
    ['an empty body', async () => Buffer.alloc(0)],
    ['a text file', async () => Buffer.from('<script>alert(1)</script>')],
    [
      'an SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    [
      'a truncated JPEG',
      async () => (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 900),
    ],
  ])('rejects %s', async (_description, createBytes) => {
    await expect(patient.api.uploadPhoto(await createBytes())).rejects.toMatchObject({
      fieldErrors: { photo: 'invalid_image' },
    });
  });

  it('rejects more than 10 MB', async () => {
    const bytes = Buffer.alloc(LIMITS.photoBytes + 1);

    await expect(patient.api.uploadPhoto(bytes)).rejects.toMatchObject({
      reason: 'payload_too_large',
    });
  });

  it('rejects more than 50 megapixels', async () => {
    const bytes = await createImage(10_000, 5_001).jpeg({ optimiseCoding: false }).toBuffer();

    await expect(patient.api.uploadPhoto(bytes)).rejects.toMatchObject({
      fieldErrors: { photo: 'too_many_pixels' },
    });
  });

  it('deletes unsent photos after 30 days and keeps sent ones', async () => {
    const unsentPhoto = await patient.api.uploadPhoto(await createJpeg());
    const sentPhoto = await patient.api.uploadPhoto(await createJpeg());
    await patientSocket.sendMessage({ photoId: sentPhoto.id });
    await app.database.queryRows("update photos set created_at = now() - interval '31 days'");

    await patient.api.uploadPhoto(await createJpeg());

    expect((await fetchPhoto(patient, unsentPhoto)).status).toBe(404);
    expect((await fetchPhoto(patient, sentPhoto)).status).toBe(200);
  });
});

describe('a photo message', () => {
  it('gives each side an imageUrl that it can read', async () => {
    const photo = await staff.api.uploadPhoto(patientId, await createJpeg());

    const staffCopy = await staffSocket.sendMessage({ patientId, text: '', photoId: photo.id });

    const patientCopy = await patientSocket.waitForData(
      'message.new',
      ({ id }) => id === staffCopy.id,
    );
    const responses = [await fetchPhoto(staff, staffCopy), await fetchPhoto(patient, patientCopy)];
    expect(responses.map(({ headers }) => headers.get('content-type'))).toEqual([
      'image/jpeg',
      'image/jpeg',
    ]);
  });

  it("cannot name a photo of another of the provider's patients", async () => {
    const otherPatient = await app.createPatient({ staff });
    const photo = await otherPatient.api.uploadPhoto(await createJpeg());

    staffSocket.sendFrame('message.send', { patientId, id: randomUUID(), photoId: photo.id });

    const { fieldErrors } = await staffSocket.waitForData('error');
    expect(fieldErrors).toEqual({ photoId: 'unknown_photo' });
  });
});
