import { copyFile, unlink } from '@dr.pogodin/react-native-fs';
import ImageEditor from '@react-native-community/image-editor';
import { Image } from 'react-native';
import { encodeImage } from './encodeImage';

const file = { uri: 'content://documents/42', name: 'a.heic', mime: 'image/heic', sizeBytes: 9000 };

beforeEach(() => {
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 4032, height: 3024 });
  ImageEditor.cropImage.mockResolvedValue({ uri: 'file:///b.jpg', type: 'image/jpeg', size: 700 });
});

async function getCropData(width, height) {
  Image.getSize.mockResolvedValueOnce({ width, height });
  await encodeImage(file, 'jpeg');
  return ImageEditor.cropImage.mock.lastCall[1];
}

test('resolves to the encoded file under the original name', async () => {
  await expect(encodeImage(file, 'jpeg')).resolves.toEqual({
    uri: 'file:///b.jpg',
    name: 'a.heic',
    mime: 'image/jpeg',
    sizeBytes: 700,
  });
});

test('scales the whole image to 2,048 pixels on its longer side', async () => {
  expect(await getCropData(3024, 4032)).toEqual({
    offset: { x: 0, y: 0 },
    size: { width: 3024, height: 4032 },
    displaySize: { width: 1536, height: 2048 },
    format: 'jpeg',
    quality: 0.8,
  });
});

test('does not enlarge or trim a small image', async () => {
  const size = { width: 641, height: 479 };

  expect(await getCropData(641, 479)).toMatchObject({ size, displaySize: size });
});

test('trims the sides of a subsampled image to multiples of the sample size', async () => {
  expect(await getCropData(9003, 6002)).toHaveProperty('size', { width: 9000, height: 6000 });
});

test('rejects an image with too many pixels without decoding it', async () => {
  await expect(getCropData(20_000, 10_000)).rejects.toThrow('20000x10000');
  expect(ImageEditor.cropImage).not.toHaveBeenCalled();
});

test('passes the library a file copy of a content URI', async () => {
  await encodeImage(file, 'jpeg');

  const [source, copyPath] = copyFile.mock.lastCall;
  expect(source).toBe(file.uri);
  expect(ImageEditor.cropImage).toHaveBeenCalledWith(`file://${copyPath}`, expect.anything());
});

test('removes the copy when the library fails', async () => {
  ImageEditor.cropImage.mockRejectedValueOnce(new Error('Cannot decode bitmap'));

  await expect(encodeImage(file, 'jpeg')).rejects.toThrow('Cannot decode bitmap');
  expect(unlink).toHaveBeenCalledWith(copyFile.mock.lastCall[1]);
});
