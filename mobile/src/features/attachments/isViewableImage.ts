/** Whether `Image` displays `mime` on both iOS and Android. */
export function isViewableImage(mime: string): boolean {
  return /^image\/(jpeg|png|gif|webp|bmp)$/.test(mime);
}
