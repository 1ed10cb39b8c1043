/** The longest side of an attached image, in pixels. */
export const MAX_IMAGE_DIMENSION = 2048;

/** From 0 to 1. */
export const JPEG_QUALITY = 0.8;

export interface ImageSize {
  width: number;
  height: number;
}

/** Scales a size down in proportion, so that neither side exceeds `maxDimension`. */
export function limitImageSize({ width, height }: ImageSize, maxDimension: number): ImageSize {
  const scale = Math.min(1, maxDimension / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
