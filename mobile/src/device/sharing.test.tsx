import { copyFile, downloadFile, exists, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { viewDocument } from '@react-native-documents/viewer';
import Share from 'react-native-share';
import { sharing } from './sharing';

jest.mock('uuid', () => ({ v4: () => 'uuid' }));

const CACHE_DIRECTORY = '/caches/sharing/uuid';
const textFile = { name: 'hours.csv', mime: 'text/csv', content: 'João,1.5' };
const remoteFile = { url: 'https://files.example/key', name: 'Brief.pdf', mime: 'application/pdf' };

function mockDownload(statusCode) {
  downloadFile.mockReturnValueOnce({ jobId: 1, promise: Promise.resolve({ statusCode }) });
}

test('shares text in a sheet whose dismissal is not an error', async () => {
  await sharing.shareText('Join us');

  expect(Share.open).toHaveBeenCalledWith({ message: 'Join us', failOnCancel: false });
});

test('writes a text file as UTF-8', async () => {
  await sharing.shareTextFile(textFile);

  expect(writeFile).toHaveBeenCalledWith(`${CACHE_DIRECTORY}/hours.csv`, 'João,1.5', 'utf8');
});

test('shares a file by its percent-encoded URI', async () => {
  await sharing.shareTextFile({ ...textFile, name: '50% #2.csv' });

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({
      url: `file://${CACHE_DIRECTORY}/50%25%20%232.csv`,
      type: 'text/csv',
    }),
  );
});

test('keeps a file whose name contains slashes inside its directory', async () => {
  await sharing.shareTextFile({ ...textFile, name: '../Q1/Q2.csv' });

  expect(writeFile.mock.calls[0][0]).toBe(`${CACHE_DIRECTORY}/.._Q1_Q2.csv`);
});

test('shares the downloaded copy of a remote file', async () => {
  mockDownload(200);

  await sharing.shareRemoteFile(remoteFile);

  const toFile = `${CACHE_DIRECTORY}/Brief.pdf`;
  expect(downloadFile).toHaveBeenCalledWith({ fromUrl: remoteFile.url, toFile });
  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ url: `file://${toFile}` }));
});

test('opens the downloaded copy of a remote file', async () => {
  mockDownload(200);

  await sharing.openRemoteFile(remoteFile);

  expect(viewDocument).toHaveBeenCalledWith({
    uri: `file://${CACHE_DIRECTORY}/Brief.pdf`,
    mimeType: 'application/pdf',
  });
});

test('copies a file URL instead of downloading it', async () => {
  await sharing.openRemoteFile({ ...remoteFile, url: 'file:///documents/key' });

  expect(copyFile).toHaveBeenCalledWith('/documents/key', `${CACHE_DIRECTORY}/Brief.pdf`);
});

test('rejects when the download returns an HTTP error', async () => {
  mockDownload(404);

  await expect(sharing.openRemoteFile(remoteFile)).rejects.toThrow('HTTP status 404');
});

test('rejects when no app opens the file', async () => {
  mockDownload(200);
  viewDocument.mockRejectedValueOnce(new Error('UNABLE_TO_OPEN_FILE_TYPE'));

  await expect(sharing.openRemoteFile(remoteFile)).rejects.toThrow('UNABLE_TO_OPEN_FILE_TYPE');
});

test('deletes the directory of the cached files', async () => {
  exists.mockResolvedValueOnce(true);

  await sharing.clearCachedFiles();

  expect(unlink).toHaveBeenCalledWith('/caches/sharing');
});
