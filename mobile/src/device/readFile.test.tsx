import { read, readFile } from '@dr.pogodin/react-native-fs';
import { readBytes, readDataUrl, readHeader } from './readFile';

const file = { uri: 'file:///tmp/logo.png', name: 'logo.png', mime: 'image/png', sizeBytes: 3 };

beforeEach(() => {
  readFile.mockResolvedValue('AID/');
});

test('reads binary content', async () => {
  await expect(readBytes(file)).resolves.toEqual(Uint8Array.of(0, 128, 255));
});

test('reads a data URL', async () => {
  await expect(readDataUrl(file)).resolves.toBe('data:image/png;base64,AID/');
});

test('reads a header without the rest of the file', async () => {
  read.mockResolvedValueOnce('\x89PNG');

  await expect(readHeader(file, 4)).resolves.toBe('\x89PNG');
  expect(read).toHaveBeenCalledWith('/tmp/logo.png', 4, 0, 'ascii');
});

test('percent-decodes a file URI', async () => {
  await readBytes({ uri: 'file:///tmp/Or%C3%A7amento%20%232.csv' });

  expect(readFile).toHaveBeenCalledWith('/tmp/Orçamento #2.csv', 'base64');
});

test('passes a content URI unchanged', async () => {
  await readBytes({ uri: 'content://documents/msf%3A42' });

  expect(readFile).toHaveBeenCalledWith('content://documents/msf%3A42', 'base64');
});
