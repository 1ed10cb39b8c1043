import { sortBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { applyCommand } from '../src/commands/applyCommand';
import { parseCommand } from '../src/commands/parseCommand';
import { applyWrite } from '../src/data/write';
import { exportProject } from '../src/exporting/exportProject';
import { runImport } from '../src/importing/runImport';
import { previewContent } from './importSamples';
import { MemoryBoard } from './MemoryBoard';

/** Imports into, and exports from, the workspace of a `MemoryBoard`. */
export class MemoryImporter {
  board = new MemoryBoard();

  /** The command at `lostRequestIndex` fails before it is applied, and at `lostReplyIndex` after. */
  importContent(content, { name = 'Imported', lostRequestIndex = -1, lostReplyIndex = -1 } = {}) {
    let commandIndex = -1;
    return runImport(previewContent(content, {}, { labels: this.list('labels') }), {
      workspaceId: this.board.workspaceId,
      project: { name, color: '#04B6B1', client_name: '' },
      execute: async (type, payload) => {
        commandIndex += 1;
        if (commandIndex === lostRequestIndex) throw new Error('Connection lost');
        const result = this.execute(type, payload);
        if (commandIndex === lostReplyIndex) throw new Error('Connection lost');
        return result;
      },
    });
  }

  async exportCsv(projectId) {
    const { tables, reader, now } = this.board;
    const lookups = { ...tables, getUserName: id => tables.members.get(id).display_name };
    const context = { now, fetchAll: async query => reader.query(query) };
    return (await exportProject(tables.projects.get(projectId), lookups, context)).content;
  }

  list(collection) {
    return [...this.board.tables[collection].values()];
  }

  listTasks() {
    return sortBy(this.list('tasks'), ['position']);
  }

  listImportedProjects() {
    return this.list('projects').filter(project => project.import_progress);
  }

  private execute(type, payload) {
    const { workspaceId, reader, tables, now } = this.board;
    const command = parseCommand({
      id: createUuid(),
      type,
      workspace_id: workspaceId,
      issued_at: now,
      payload,
    });
    const [account] = this.list('members');
    const { transaction, result } = applyCommand(command, { reader, account, now, isServer: true });
    for (const write of transaction.listWrites()) {
      const table = tables[write.collection];
      table.set(write.key.id, applyWrite(table.get(write.key.id), write));
    }
    return result;
  }
}
