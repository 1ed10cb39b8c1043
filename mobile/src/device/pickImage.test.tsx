import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { pickImage } from './pickImage';

const asset = { uri: 'file:///tmp/a.png', fileName: 'a.png', type: 'image/png', fileSize: 2048 };
const libraryOptions = { source: 'library', maxDimension: 512 };

test('resolves to the picked file', async () => {
  launchImageLibrary.mockResolvedValueOnce({ assets: [asset] });

  await expect(pickImage(libraryOptions)).resolves.toEqual({
    uri: 'file:///tmp/a.png',
    name: 'a.png',
    mime: 'image/png',
    sizeBytes: 2048,
  });
});

test.each([
  ['camera', launchCamera],
  ['library', launchImageLibrary],
])('requests a downscaled, compressed photo from the %s', async (source, launchPicker) => {
  launchPicker.mockResolvedValueOnce({ assets: [asset] });

  await pickImage({ source, maxDimension: 512 });

  expect(launchPicker).toHaveBeenCalledWith(
    expect.objectContaining({ mediaType: 'photo', maxWidth: 512, maxHeight: 512, quality: 0.8 }),
  );
});

test('normalizes image/jpg to image/jpeg', async () => {
  launchImageLibrary.mockResolvedValueOnce({ assets: [{ ...asset, type: 'image/jpg' }] });

  await expect(pickImage(libraryOptions)).resolves.toHaveProperty('mime', 'image/jpeg');
});

test('resolves to null when the picker is canceled', async () => {
  launchImageLibrary.mockResolvedValueOnce({ didCancel: true });

  await expect(pickImage(libraryOptions)).resolves.toBeNull();
});

test('rejects when the camera permission is denied', async () => {
  launchCamera.mockResolvedValueOnce({ errorCode: 'permission' });

  await expect(pickImage({ source: 'camera', maxDimension: 512 })).rejects.toThrow('permission');
});

test('rejects an asset without a size', async () => {
  launchImageLibrary.mockResolvedValueOnce({ assets: [{ ...asset, fileSize: undefined }] });

  await expect(pickImage(libraryOptions)).rejects.toThrow('fileSize');
});
