import type { FilePicker, LocalFile } from '../../../mobile/src/services/FilePicker';
import { createDomElement } from './createDomElement';
import { fetchBlob } from './fetchBlob';

const IMAGE_QUALITY = 0.8;

function promptForFile(accept: string): Promise<File | null> {
  const input = createDomElement('input', { type: 'file', accept, hidden: true });
  document.body.append(input);
  return new Promise<File | null>(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

async function downscaleImage(image: Blob, maxDimension: number): Promise<Blob> {
  const bitmap = await createImageBitmap(image);
  const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  return canvas.convertToBlob({ type: image.type, quality: IMAGE_QUALITY });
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
    return file && createLocalFile(file.name, await downscaleImage(file, maxDimension));
  },

  async pickDocument() {
    const file = await promptForFile('*/*');
    return file && createLocalFile(file.name, file);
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
