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

export type ImageFormat = 'jpeg' | 'png';

/** The device's camera, photo library and document picker. A canceled prompt resolves to null. */
export interface FilePicker {
  /** Returns a downscaled, compressed image. */
  pickImage(options: ImageOptions): Promise<LocalFile | null>;
  pickDocument(): Promise<LocalFile | null>;
  /** Returns an upright copy of an image, with the size and quality of `imageCompression.ts`. */
  encodeImage(file: LocalFile, format: ImageFormat): Promise<LocalFile>;
  /** Returns the first `byteCount` bytes as Latin-1 text. */
  readHeader(file: LocalFile, byteCount: number): Promise<string>;
  readBytes(file: LocalFile): Promise<Uint8Array>;
  readDataUrl(file: LocalFile): Promise<string>;
}
