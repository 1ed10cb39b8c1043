export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export interface ImageOptions {
  source: 'camera' | 'library';
  /** Longest side of the returned image, in pixels. */
  maxDimension: number;
}

/** The device's camera, photo library and document picker. A cancelled prompt resolves to null. */
export interface FilePicker {
  /** Returns a downscaled, compressed image. */
  pickImage(options: ImageOptions): Promise<LocalFile | null>;
  pickDocument(): Promise<LocalFile | null>;
  readBytes(file: LocalFile): Promise<Uint8Array>;
  readDataUrl(file: LocalFile): Promise<string>;
}
