import type { FilePicker, ImageFormat, LocalFile } from '../../services/FilePicker';
import { isViewableImage } from './isViewableImage';

/** Encoding any other type, such as GIF, WebP, TIFF or SVG, could lose frames, pages or vectors. */
const OUTPUT_FORMATS = new Map<string, ImageFormat>([
  ['image/jpeg', 'jpeg'],
  ['image/heic', 'jpeg'],
  ['image/heif', 'jpeg'],
  ['image/png', 'png'],
]);

/** An animated PNG has this chunk ahead of its image data. */
const PNG_ANIMATION_CHUNK = 'acTL';
const PNG_HEADER_BYTE_COUNT = 65_536;

type ImageEncoder = Pick<FilePicker, 'encodeImage' | 'readHeader'>;

async function isAnimatedPng(encoder: ImageEncoder, file: LocalFile): Promise<boolean> {
  if (file.mime !== 'image/png' || file.sizeBytes === 0) return false;
  return (await encoder.readHeader(file, PNG_HEADER_BYTE_COUNT)).includes(PNG_ANIMATION_CHUNK);
}

/**
 * Returns a compressed copy of a still JPEG, PNG or HEIC image. Returns `file` itself when it is
 * anything else, when the device cannot decode it, or when the copy would only be larger.
 */
export async function compressImage(encoder: ImageEncoder, file: LocalFile): Promise<LocalFile> {
  const format = OUTPUT_FORMATS.get(file.mime);
  if (!format || (await isAnimatedPng(encoder, file))) return file;

  const encoded = await encoder.encodeImage(file, format).catch(() => null);
  if (!encoded) return file;
  // HEIC is converted at any size, because not every device can display it.
  if (isViewableImage(file.mime) && encoded.sizeBytes >= file.sizeBytes) return file;
  return { ...encoded, name: file.name.replace(/\.hei[cf]$/i, '.jpg') };
}
