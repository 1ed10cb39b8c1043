import { getStorageKey } from '@tidelane/domain/attachments/attachmentRules';
import type { CommandPayload } from '@tidelane/domain/commands/registry';
import { queryByWorkspace } from '@tidelane/domain/data/scopeQueries';
import { LIMITS, RETENTION_MS } from '@tidelane/domain/limits';
import { noop } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { createTestTask } from '../../dev/data/taskContent';
import { createTestDevice, disposeTestDevices } from '../../dev/data/testDevice';
import { createTestWorkspace } from '../../dev/data/testWorkspace';
import { pollUntil } from '../../dev/process/pollUntil';
import { FileCleaner } from '../../mobile/src/features/attachments/FileCleaner';
import { Uploader } from '../../mobile/src/features/attachments/Uploader';
import type { UploadFile } from '../../mobile/src/services/FileStore';

const FILE = { uri: 'file:///brief.pdf', name: 'brief.pdf', mime: 'application/pdf', sizeBytes: 9 };

const HOUR_MS = 3_600_000;

afterEach(disposeTestDevices);

describe('on a device', () => {
  async function createUploader() {
    const { workspace, task, reference } = await createTestTask();
    const faults = { isReplyLost: false };
    const device = await createTestDevice(workspace.admin, workspace.id, {
      wrapTransport: transport => async request => {
        const response = await transport(request);
        if (faults.isReplyLost) throw new Error('Connection reset');
        return response;
      },
    });
    const storedKeys = new Set<string>();
    const fileStore = {
      upload: jest.fn(async (file: UploadFile) => void storedKeys.add(file.key)),
      getUrl: jest.fn(),
      remove: jest.fn(async (key: string) => void storedKeys.delete(key)),
    };
    const createCleaner = () =>
      new FileCleaner({
        session: device.session,
        fileStore,
        firestore: device.firebase.firestore,
        storage: device.storage,
        getTime: () => Date.now() + device.clockOffsetMs,
      });
    const cleaner = createCleaner();
    const uploader = new Uploader(device.session, fileStore, cleaner);
    const fetchAttachments = () =>
      device.commands.waitUntilSent().then(() => workspace.fetchAll('attachments'));
    return {
      workspace,
      task,
      reference,
      device,
      fileStore,
      storedKeys,
      faults,
      cleaner,
      createCleaner,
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
    await uploader.cancelUpload(upload.id);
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
    await pollUntil(async () => storedKeys.size === 0);
  });

  test('the file of an upload that a crash interrupted is removed after the restart', async () => {
    const { task, device, uploader, fileStore, storedKeys, createCleaner } = await createUploader();
    fileStore.upload.mockImplementationOnce(file => new Promise(() => storedKeys.add(file.key)));
    void uploader.runUpload(uploader.createUpload(task, FILE));
    await pollUntil(async () => storedKeys.size === 1);

    await device.crashAndRestart();
    await createCleaner().sweepFiles();
    expect(storedKeys.size).toBe(0);
  });

  test('a removal that a crash interrupted is finished after the restart', async () => {
    const { task, reference, device, uploader, fileStore, storedKeys, createCleaner } =
      await createUploader();
    await uploader.runUpload(uploader.createUpload(task, FILE));
    fileStore.remove.mockReturnValueOnce(new Promise(noop));
    await device.commands.execute('task.delete', reference);
    await pollUntil(async () => fileStore.remove.mock.calls.length === 1);

    await device.crashAndRestart();
    await createCleaner().sweepFiles();
    expect(storedKeys.size).toBe(0);
  });

  test('a sweep keeps the file of a running upload', async () => {
    const { task, uploader, fileStore, storedKeys, cleaner } = await createUploader();
    fileStore.upload.mockImplementationOnce(async file => {
      storedKeys.add(file.key);
      await cleaner.sweepFiles();
    });
    await uploader.runUpload(uploader.createUpload(task, FILE));
    expect(storedKeys.size).toBe(1);
  });

  test('a sweep keeps the file of a command that is queued across a restart', async () => {
    const { task, device, uploader, storedKeys, createCleaner } = await createUploader();
    device.commands.sender.setEnabled(false);
    await uploader.runUpload(uploader.createUpload(task, FILE));

    await device.restart({ isOnline: false });
    device.commands.sender.stop();
    device.session.setOnline(true);
    device.clockOffsetMs = HOUR_MS;
    await createCleaner().sweepFiles();
    expect(storedKeys.size).toBe(1);
  });

  test('a sweep removes the file of a discarded command only once it cannot arrive', async () => {
    const { task, device, uploader, storedKeys, cleaner } = await createUploader();
    device.commands.sender.setEnabled(false);
    await uploader.runUpload(uploader.createUpload(task, FILE));
    device.session.outbox.discardEntries(device.session.outbox.listPending());
    await cleaner.sweepFiles();
    expect(storedKeys.size).toBe(1);

    device.clockOffsetMs = HOUR_MS;
    await cleaner.sweepFiles();
    expect(storedKeys.size).toBe(0);
  });

  test('a command that is refused as a repeat after 90 days keeps its file', async () => {
    const { workspace, task, device, uploader, storedKeys, cleaner } = await createUploader();
    device.commands.sender.setEnabled(false);
    await uploader.runUpload(uploader.createUpload(task, FILE));
    // Under another command id, the attachment exists as it does once its receipt has expired.
    const payload = device.session.outbox.listPending()[0]!.command.payload;
    await workspace.admin.execute(
      workspace.id,
      'attachment.create',
      payload as CommandPayload<'attachment.create'>,
    );

    device.clockOffsetMs = RETENTION_MS;
    device.commands.sender.setEnabled(true);
    await device.commands.waitUntilSent();
    await cleaner.sweepFiles();
    expect(storedKeys.size).toBe(1);
  });

  describe('after the reply to an applied command is lost', () => {
    async function loseReply() {
      const context = await createUploader();
      const { workspace, task, device, uploader, faults } = context;
      const upload = uploader.createUpload(task, FILE);
      device.session.closeWorkspace();
      faults.isReplyLost = true;
      await expect(uploader.runUpload(upload)).rejects.toThrow('Connection reset');
      faults.isReplyLost = false;
      await device.openWorkspace(workspace.id);
      device.session.watchQuery(queryByWorkspace('attachments', workspace.id));
      await device.waitForTables(tables => tables.attachments.size === 1);
      return { ...context, upload };
    }

    test('Retry keeps the file', async () => {
      const { uploader, upload, storedKeys } = await loseReply();
      await uploader.runUpload(upload);
      expect(storedKeys.size).toBe(1);
    });

    test('Cancel keeps the file', async () => {
      const { device, uploader, upload, storedKeys, cleaner } = await loseReply();
      await uploader.cancelUpload(upload.id);
      device.clockOffsetMs = HOUR_MS;
      await cleaner.sweepFiles();
      expect(storedKeys.size).toBe(1);
    });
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
