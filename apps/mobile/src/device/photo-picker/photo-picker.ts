export interface PhotoPicker {
  /** Returns the chosen photo as a JPEG, or null on cancel. Rejects when it cannot be decoded. */
  pickPhoto: () => Promise<ArrayBuffer | null>;
}
