import type { ImageFormat, LocalFile } from '../../services/FilePicker';
import { compressImage } from './compressImage';

function createFile(name: string, mime: string): LocalFile {
  return { uri: `file:///${name}`, name, mime, sizeBytes: 1000 };
}

function createEncoder({ encodedBytes = 100, header = '\x89PNG IHDR IDAT' } = {}) {
  return {
    readHeader: async () => header,
    encodeImage: jest.fn(async ({ name }: LocalFile, format: ImageFormat) => ({
      uri: 'file:///encoded',
      name,
      mime: `image/${format}`,
      sizeBytes: encodedBytes,
    })),
  };
}

test('replaces a JPEG with its smaller copy', async () => {
  expect(await compressImage(createEncoder(), createFile('harbor.jpeg', 'image/jpeg'))).toEqual({
    uri: 'file:///encoded',
    name: 'harbor.jpeg',
    mime: 'image/jpeg',
    sizeBytes: 100,
  });
});

test('encodes a PNG as PNG, which keeps its transparency', async () => {
  expect(await compressImage(createEncoder(), createFile('logo.png', 'image/png'))).toMatchObject({
    mime: 'image/png',
    sizeBytes: 100,
  });
});

test('keeps the original when the copy is larger', async () => {
  const file = createFile('icon.png', 'image/png');
  expect(await compressImage(createEncoder({ encodedBytes: 1001 }), file)).toBe(file);
});

test('converts HEIC to a JPEG named .jpg, even when that is larger', async () => {
  const file = createFile('IMG_0042.HEIC', 'image/heic');
  expect(await compressImage(createEncoder({ encodedBytes: 1001 }), file)).toMatchObject({
    name: 'IMG_0042.jpg',
    mime: 'image/jpeg',
  });
});

test.each(['image/gif', 'image/webp', 'image/svg+xml', 'image/tiff', 'application/pdf'])(
  'keeps a file of type %s unchanged',
  async mime => {
    const file = createFile('file', mime);
    expect(await compressImage(createEncoder(), file)).toBe(file);
  },
);

test('keeps an animated PNG unchanged', async () => {
  const file = createFile('spinner.png', 'image/png');
  expect(await compressImage(createEncoder({ header: '\x89PNG IHDR acTL IDAT' }), file)).toBe(file);
});

test('keeps an image that the device cannot decode unchanged', async () => {
  const encoder = createEncoder();
  encoder.encodeImage.mockRejectedValueOnce(new Error('Cannot decode bitmap'));
  const file = createFile('IMG_0042.heic', 'image/heic');
  expect(await compressImage(encoder, file)).toBe(file);
});
