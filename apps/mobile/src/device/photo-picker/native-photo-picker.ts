import { LIMITS } from '@sorrel/contracts';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

import { runSystemPrompt } from '../system-prompt';
import type { PhotoPicker } from './photo-picker';

const JPEG_QUALITY = 0.85;

// The picker can return HEIC, which the server cannot decode, even under a .jpeg name.
async function convertToJpeg({ uri, width, height }: ImagePickerAsset): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  const edgeLength = LIMITS.photoEdgePixelCount;
  if (Math.max(width, height) > edgeLength) {
    context.resize(width > height ? { width: edgeLength } : { height: edgeLength });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return new File(result.uri);
}

export const nativePhotoPicker: PhotoPicker = {
  pickPhoto: async () => {
    // The system picker needs no permission.
    const result = await runSystemPrompt(() => launchImageLibraryAsync({ mediaTypes: ['images'] }));
    const asset = result.assets?.[0];
    if (!asset) return null;
    const file = await convertToJpeg(asset);
    const bytes = await file.arrayBuffer();
    file.delete();
    return bytes;
  },
};
