import type { PhotoPicker } from '../../../apps/mobile/src/device/photo-picker/photo-picker';

/** A 64 × 48 PNG drawing of a plate. */
const SAMPLE_IMAGE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAEAAAAAwAgMAAADcJZSMAAAACVBMVEViyXz////6wLD3ul7UAAAACXBIWXMAAAsTAAALEwEAmpwYAAAAhklEQVQoz7XSsRWAIAwE0FA4gvswgoVH4QjswwgWOqVgFKL3fFak/AUhycn+KukJwBMSECxsyBUNpALBAM5qsCnECqvCUiEpBAveWQBmkVFfvcCLuAa5ieTSNh8wFxgrrDcsFaYCQ294taWP/c9C4/OCaIW0ZDoDHYpOycemOFBgOFKdk3wAzpWO0JiHyYEAAAAASUVORK5CYII=';

export interface FakePhotoPicker extends PhotoPicker {
  /** Sets what the picker returns from now on. Null means that she cancels. */
  setResult: (bytes: ArrayBuffer | null) => void;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const sampleBytes = Uint8Array.from(atob(SAMPLE_IMAGE_BASE64), (byte) => byte.charCodeAt(0));
  let result: ArrayBuffer | null = sampleBytes.buffer;
  return {
    pickPhoto: () => Promise.resolve(result),
    setResult: (bytes) => {
      result = bytes;
    },
  };
}
