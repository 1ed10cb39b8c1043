import { readFile } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import { pickDocument } from './pickDocument';

const uri = 'content://documents/42';
const response = { uri, name: 'Brief.pdf', type: 'application/pdf', size: 4096 };

test('resolves to the picked file', async () => {
  pick.mockResolvedValueOnce([response]);

  await expect(pickDocument()).resolves.toEqual({
    uri,
    name: 'Brief.pdf',
    mime: 'application/pdf',
    sizeBytes: 4096,
  });
});

test('supplies a name and a type that the provider omits', async () => {
  pick.mockResolvedValueOnce([{ ...response, name: null, type: null }]);

  await expect(pickDocument()).resolves.toMatchObject({
    name: 'Untitled',
    mime: 'application/octet-stream',
  });
});

test('measures a file whose provider omits the size', async () => {
  pick.mockResolvedValueOnce([{ ...response, size: null }]);
  readFile.mockResolvedValueOnce(btoa('12345'));

  await expect(pickDocument()).resolves.toHaveProperty('sizeBytes', 5);
});

test('resolves to null when the picker is canceled', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  await expect(pickDocument()).resolves.toBeNull();
});

test('rejects on any other picker error', async () => {
  pick.mockRejectedValueOnce({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(pickDocument()).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
});
