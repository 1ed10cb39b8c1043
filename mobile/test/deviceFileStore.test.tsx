import { deviceFileStore } from '../../dev/device/deviceFileStore';

const mockSourcesByPath = new Map<string, string>();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
  exists: async (path: string) => mockSourcesByPath.has(path),
  copyFile: async (source: string, path: string) => mockSourcesByPath.set(path, source),
  unlink: async (path: string) => {
    if (!mockSourcesByPath.delete(path)) throw new Error(`ENOENT: ${path}`);
  },
}));

const KEY = 'workspace/task/attachment';
const STORED_PATH = '/documents/file-store/workspace_task_attachment.bin';
const FILE = {
  key: KEY,
  uri: 'file:///tmp/My%20brief.pdf',
  name: 'My brief.pdf',
  mime: 'application/pdf',
  sizeBytes: 9,
};

beforeEach(() => mockSourcesByPath.clear());

test('copies an upload into the document directory', async () => {
  await deviceFileStore.upload(FILE, jest.fn());

  expect(mockSourcesByPath.get(STORED_PATH)).toBe('/tmp/My brief.pdf');
  expect(await deviceFileStore.getUrl(KEY)).toBe(`file://${STORED_PATH}`);
});

test('getUrl rejects after the file is removed', async () => {
  await deviceFileStore.upload(FILE, jest.fn());
  await deviceFileStore.remove(KEY);

  await expect(deviceFileStore.getUrl(KEY)).rejects.toThrow('No file is stored');
});

test('remove resolves for a key without a file', async () => {
  await expect(deviceFileStore.remove(KEY)).resolves.toBeUndefined();
});
