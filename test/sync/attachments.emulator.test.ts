import { getStorageKey } from '@tidelane/domain/attachments/attachmentRules';
import { LIMITS } from '@tidelane/domain/limits';
import { randomUUID } from 'node:crypto';
import { createTestTask } from '../../dev/data/taskContent';
import { createTestDevice, disposeTestDevices } from '../../dev/data/testDevice';
import { createTestWorkspace } from '../../dev/data/testWorkspace';
import { pollUntil } from '../../dev/process/pollUntil';
import { subscribeToFileCleanup } from '../../mobile/src/features/attachments/fileCleanup';
import { Uploader } from '../../mobile/src/features/attachments/Uploader';
import type { UploadFile } from '../../mobile/src/services/FileStore';

const FILE = { uri: 'file:///brief.pdf', name: 'brief.pdf', mime: 'application/pdf', sizeBytes: 9 };

afterEach(disposeTestDevices);

describe('on a device', () => {
  async function createUploader() {
    const { workspace, task, reference } = await createTestTask();
    const device = await createTestDevice(workspace.admin, workspace.id);
    const storedKeys = new Set<string>();
    const fileStore = {
      upload: jest.fn(async (file: UploadFile) => void storedKeys.add(file.key)),
      getUrl: jest.fn(),
      remove: async (key: string) => void storedKeys.delete(key),
    };
    subscribeToFileCleanup(device.session, fileStore);
    const uploader = new Uploader(device.session, fileStore);
    const fetchAttachments = () =>
      device.commands.waitUntilSent().then(() => workspace.fetchAll('attachments'));
    return {
      workspace,
      task,
      reference,
      device,
      fileStore,
      storedKeys,
      uploader,
      fetchAttachments,
    };
  }

  test('a file over 25 MB is refused before it is sent', async () => {
    const { task, uploader } = await createUploader();
    const file = { ...FILE, sizeBytes: LIMITS.attachmentBytes + 1 };
    expect(() => uploader.createUpload(task, file)).toThrow('at most 25 MB');
  });

  test('a failed upload leaves no document until a retry succeeds', async () => {
    const { task, uploader, fileStore, storedKeys, fetchAttachments } = await createUploader();
    fileStore.upload.mockRejectedValueOnce(new Error('Connection reset'));
    const upload = uploader.createUpload(task, FILE);
    await expect(uploader.runUpload(upload)).rejects.toThrow('Connection reset');
    expect(await fetchAttachments()).toEqual([]);

    await uploader.runUpload(upload);
    expect(await fetchAttachments()).toMatchObject([{ storage_key: [...storedKeys][0] }]);
  });

  test('a document that the server refuses leaves no file', async () => {
    const { workspace, task, reference, device, uploader, storedKeys, fetchAttachments } =
      await createUploader();
    device.session.setOnline(false);
    await uploader.runUpload(uploader.createUpload(task, FILE));
    await workspace.admin.execute(workspace.id, 'task.delete', reference);
    expect(storedKeys.size).toBe(1);

    device.session.setOnline(true);
    await pollUntil(async () => storedKeys.size === 0);
    expect(await fetchAttachments()).toEqual([]);
  });

  test('a document that the device refuses leaves no file', async () => {
    const { task, reference, device, uploader, storedKeys } = await createUploader();
    const completion = uploader.runUpload(uploader.createUpload(task, FILE));
    device.commands.dispatch('task.delete', reference);
    await expect(completion).rejects.toThrow('This task was deleted');
    expect(storedKeys.size).toBe(0);
  });

  test('a canceled upload leaves no document and no file', async () => {
    const { task, uploader, storedKeys, fetchAttachments } = await createUploader();
    const upload = uploader.createUpload(task, FILE);
    const completion = uploader.runUpload(upload);
    uploader.discardUpload(upload.id);
    await completion;
    expect(await fetchAttachments()).toEqual([]);
    expect(storedKeys.size).toBe(0);
  });

  test('an upload completes after the user opens another workspace', async () => {
    const { workspace, task, device, uploader, fetchAttachments } = await createUploader();
    const otherWorkspace = await createTestWorkspace({ admin: workspace.admin });
    const completion = uploader.runUpload(uploader.createUpload(task, FILE));
    device.session.openWorkspace(otherWorkspace.id);
    await completion;
    expect(await fetchAttachments()).toHaveLength(1);
  });

  test('deleting a task removes its files', async () => {
    const { task, reference, device, uploader, storedKeys } = await createUploader();
    await uploader.runUpload(uploader.createUpload(task, FILE));
    await device.commands.execute('task.delete', reference);
    expect(storedKeys.size).toBe(0);
  });
});

describe('by direct call', () => {
  async function prepareAttachment() {
    const { workspace, task, reference: taskReference } = await createTestTask();
    const uploader = await workspace.addMember('member');
    const reference = { ...taskReference, attachment_id: randomUUID() };
    const storage_key = getStorageKey(task, reference.attachment_id);
    const payload = {
      ...reference,
      storage_key,
      file_name: 'a.pdf',
      mime: FILE.mime,
      size_bytes: 9,
    };
    const createAttachment = (overrides = {}) =>
      uploader.execute(workspace.id, 'attachment.create', { ...payload, ...overrides });
    return { workspace, task, uploader, reference, storage_key, createAttachment };
  }

  test("an attachment cannot name another workspace's storage key", async () => {
    const { workspace, storage_key, createAttachment } = await prepareAttachment();
    const foreignKey = storage_key.replace(workspace.id, randomUUID());
    await expect(createAttachment({ storage_key: foreignKey })).rejects.toThrow(
      'This file was not uploaded to this task',
    );
  });

  test('refuses a size over 25 MB', async () => {
    const { createAttachment } = await prepareAttachment();
    await expect(createAttachment({ size_bytes: LIMITS.attachmentBytes + 1 })).rejects.toThrow(
      'at most 25 MB',
    );
  });

  test('refuses a 101st attachment', async () => {
    const { workspace, task, createAttachment } = await prepareAttachment();
    await workspace.seed(({ transaction }) =>
      transaction.update('tasks', task, { attachment_count: 100 }),
    );
    await expect(createAttachment()).rejects.toThrow('A task can have at most 100 attachments');
  });

  test("a member cannot delete someone else's attachment", async () => {
    const { workspace, reference, createAttachment } = await prepareAttachment();
    await createAttachment();
    const otherMember = await workspace.addMember('member');
    await expect(otherMember.execute(workspace.id, 'attachment.delete', reference)).rejects.toThrow(
      'Only its uploader or an admin can delete a file',
    );
  });

  test.each(['uploader', 'admin'])(
    'the %s deletes an attachment and receives its key',
    async role => {
      const { workspace, task, uploader, reference, storage_key, createAttachment } =
        await prepareAttachment();
      await createAttachment();
      const account = role === 'admin' ? workspace.admin : uploader;
      expect(await account.execute(workspace.id, 'attachment.delete', reference)).toEqual({
        removed_storage_keys: [storage_key],
      });
      expect((await workspace.fetchTask(task))?.attachment_count).toBe(0);
    },
  );
});
