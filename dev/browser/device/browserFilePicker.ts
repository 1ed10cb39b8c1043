import type { FilePicker, LocalFile } from '../../../mobile/src/services/FilePicker';
import {
  JPEG_QUALITY,
  limitImageSize,
  MAX_IMAGE_DIMENSION,
} from '../../../mobile/src/services/imageCompression';
import { createDomElement } from './createDomElement';
import { fetchBlob } from './fetchBlob';

function promptForFile(accept: string): Promise<File | null> {
  const input = createDomElement('input', { type: 'file', accept, hidden: true });
  document.body.append(input);
  return new Promise<File | null>(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

async function downscaleImage(image: Blob, maxDimension: number, type: string): Promise<Blob> {
  const bitmap = await createImageBitmap(image);
  const { width, height } = limitImageSize(bitmap, maxDimension);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  return canvas.convertToBlob({ type, quality: JPEG_QUALITY });
}

function createLocalFile(name: string, content: Blob): LocalFile {
  return {
    uri: URL.createObjectURL(content),
    name,
    mime: content.type || 'application/octet-stream',
    sizeBytes: content.size,
  };
}

/** A file input in place of the camera, the photo library and the document picker. */
export const browserFilePicker: FilePicker = {
  async pickImage({ maxDimension }) {
    const file = await promptForFile('image/*');
    if (!file) return null;
    return createLocalFile(file.name, await downscaleImage(file, maxDimension, file.type));
  },

  async pickDocument() {
    const file = await promptForFile('*/*');
    return file && createLocalFile(file.name, file);
  },

  async encodeImage(file, format) {
    const image = await fetchBlob(file.uri);
    const content = await downscaleImage(image, MAX_IMAGE_DIMENSION, `image/${format}`);
    return createLocalFile(file.name, content);
  },

  async readHeader(file, byteCount) {
    const blob = await fetchBlob(file.uri);
    return new TextDecoder('latin1').decode(await blob.slice(0, byteCount).arrayBuffer());
  },

  async readBytes(file) {
    const blob = await fetchBlob(file.uri);
    return new Uint8Array(await blob.arrayBuffer());
  },

  async readDataUrl(file) {
    const blob = await fetchBlob(file.uri);
    return new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.addEventListener('load', () => resolve(String(reader.result)));
      reader.addEventListener('error', () => reject(reader.error));
      reader.readAsDataURL(blob);
    });
  },
};
