import { LIMITS } from '@sorrel/contracts';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

import { runSystemPrompt } from '../system-prompt';
import type { PhotoPicker } from './photo-picker';

const JPEG_QUALITY = 0.85;

// The picker can return HEIC, which the server cannot decode, even under a .jpeg name.
async function convertToJpeg({ uri, width, height }: ImagePickerAsset): Promise<ArrayBuffer> {
  const context = ImageManipulator.manipulate(uri);
  const edgeLength = LIMITS.photoEdgePixelCount;
  if (Math.max(width, height) > edgeLength) {
    context.resize(width > height ? { width: edgeLength } : { height: edgeLength });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  const jpegFile = new File(result.uri);
  return jpegFile.arrayBuffer().finally(() => jpegFile.delete());
}

export const nativePhotoPicker: PhotoPicker = {
  pickPhoto: async () => {
    // The system picker needs no permission.
    const result = await runSystemPrompt(() => launchImageLibraryAsync({ mediaTypes: ['images'] }));
    const asset = result.assets?.[0];
    if (!asset) return null;
    // `asset.uri` is an unencrypted copy in the app's cache, which would outlast a sign-out.
    return convertToJpeg(asset).finally(() => new File(asset.uri).delete());
  },
};
