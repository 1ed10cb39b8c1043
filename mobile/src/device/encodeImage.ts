import { CachesDirectoryPath, copyFile, unlink } from '@dr.pogodin/react-native-fs';
import ImageEditor from '@react-native-community/image-editor';
import { Image } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { ImageFormat, LocalFile } from '../services/FilePicker';
import {
  JPEG_QUALITY,
  limitImageSize,
  MAX_IMAGE_DIMENSION,
  type ImageSize,
} from '../services/imageCompression';
import { convertPathToUri, convertUriToPath } from './fileUri';

/** On iOS the library holds two full-size bitmaps, which take 520 MB at this pixel count. */
const MAX_PIXEL_COUNT = 65_000_000;

/**
 * On Android the library subsamples a large image by a power of two, and can fail on a side that
 * is not a multiple of it. The trimmed strip is narrower than one pixel of the result.
 */
function trimToSampleSize({ width, height }: ImageSize): ImageSize {
  const ratio = Math.max(width, height, MAX_IMAGE_DIMENSION) / MAX_IMAGE_DIMENSION;
  const sampleSize = 2 ** Math.floor(Math.log2(ratio));
  return { width: width - (width % sampleSize), height: height - (height % sampleSize) };
}

async function encodeLocalImage(
  uri: string,
  format: ImageFormat,
): Promise<Omit<LocalFile, 'name'>> {
  const size = await Image.getSize(uri);
  if (size.width * size.height > MAX_PIXEL_COUNT) {
    throw new Error(`Image size ${size.width}x${size.height} exceeds ${MAX_PIXEL_COUNT} pixels`);
  }
  const result = await ImageEditor.cropImage(uri, {
    offset: { x: 0, y: 0 },
    size: trimToSampleSize(size),
    displaySize: limitImageSize(size, MAX_IMAGE_DIMENSION),
    format,
    quality: JPEG_QUALITY,
  });
  return { uri: result.uri, mime: result.type, sizeBytes: result.size };
}

export async function encodeImage(file: LocalFile, format: ImageFormat): Promise<LocalFile> {
  // The library reads the EXIF orientation from a file, but not from a document's content URI.
  const copyPath = `${CachesDirectoryPath}/${createUuid()}.${format}`;
  await copyFile(convertUriToPath(file.uri), copyPath);
  try {
    return { name: file.name, ...(await encodeLocalImage(convertPathToUri(copyPath), format)) };
  } finally {
    await unlink(copyPath);
  }
}
