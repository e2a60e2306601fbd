export type ImageSource = 'camera' | 'library';

export type PickedImages =
  /** `images` is empty if the user cancelled. They may still hold metadata. */
  {status: 'picked'; images: Uint8Array[]} | {status: 'denied' | 'unavailable'};

export interface ImagePicker {
  pickImages(source: ImageSource, maxCount: number): Promise<PickedImages>;
}

/** App-private images that outlast a restart. The system may purge them. */
export interface ImageFiles {
  /** Returns a URI that `Image` can show. */
  saveImage(name: string, bytes: Uint8Array): Promise<string>;
  hasImage(uri: string): Promise<boolean>;
  /** Succeeds also if the image is gone. */
  deleteImage(uri: string): Promise<void>;
  appendImage(form: FormData, fieldName: string, uri: string): Promise<void>;
}

export interface ImageServices {
  imagePicker: ImagePicker;
  imageFiles: ImageFiles;
}
