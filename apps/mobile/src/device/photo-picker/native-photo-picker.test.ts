import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { isSystemPromptOpen } from '../system-prompt';
import { nativePhotoPicker } from './native-photo-picker';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const CANCELED_RESULT = { canceled: true, assets: null };

function mockPickedPhoto(size) {
  const bytesByUri = { 'file:///converted.jpg': new ArrayBuffer(3) };
  const saveAsync = jest.fn(async () => ({ uri: 'file:///converted.jpg' }));
  const resize = jest.fn();
  const deletedUris = [];
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///picked.heic', ...size }],
  });
  ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync: async () => ({ saveAsync }) });
  File.mockImplementation((uri) => ({
    arrayBuffer: async () => bytesByUri[uri],
    delete: () => deletedUris.push(uri),
  }));
  return { jpegBytes: bytesByUri['file:///converted.jpg'], resize, saveAsync, deletedUris };
}

it('opens the picker as a system prompt, which exempts it from the app lock', async () => {
  let wasPromptOpen = false;
  launchImageLibraryAsync.mockImplementation(async () => {
    wasPromptOpen = isSystemPromptOpen();
    return CANCELED_RESULT;
  });

  await nativePhotoPicker.pickPhoto();

  expect(wasPromptOpen).toBe(true);
});

it('returns null when the picker is canceled', async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT);

  expect(await nativePhotoPicker.pickPhoto()).toBeNull();
});

it('converts a HEIC photo to JPEG', async () => {
  const { jpegBytes, saveAsync } = mockPickedPhoto({ width: 800, height: 600 });

  expect(await nativePhotoPicker.pickPhoto()).toBe(jpegBytes);
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('leaves no copy of the photo in the cache directory', async () => {
  const { deletedUris } = mockPickedPhoto({ width: 800, height: 600 });

  await nativePhotoPicker.pickPhoto();

  expect(deletedUris).toEqual(['file:///converted.jpg', 'file:///picked.heic']);
});

it.each([
  [{ width: 8_064, height: 6_048 }, [[{ width: 2_560 }]]],
  [{ width: 6_048, height: 8_064 }, [[{ height: 2_560 }]]],
  [{ width: 800, height: 600 }, []],
])('limits the longer edge of %j', async (size, expectedResizeCalls) => {
  const { resize } = mockPickedPhoto(size);

  await nativePhotoPicker.pickPhoto();

  expect(resize.mock.calls).toEqual(expectedResizeCalls);
});
