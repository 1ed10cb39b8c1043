import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ImportDraft } from '@tidelane/domain/importing/draft/ImportDraft';
import { isImportUnfinished } from '@tidelane/domain/importing/importProgress';
import { runImport, type ImportResult } from '@tidelane/domain/importing/runImport';
import type { ProjectFields } from '@tidelane/domain/projects/insertProject';
import { useState } from 'react';
import { selectProjects } from '../../store/selectors';
import { useCommands } from '../../store/useCommands';
import { useDocuments } from '../../store/useDocuments';
import { useWorkspace } from '../../store/useWorkspace';

export interface ImportRun {
  mutation: UseMutationResult<ImportResult, Error, ProjectFields>;
  /** From 0 to 1. */
  fraction: number;
}

/** Writes `draft` to the server. Running the mutation again continues an interrupted import. */
export function useImportRun(draft: ImportDraft): ImportRun {
  const workspaceId = useWorkspace().id;
  const projects = useDocuments(selectProjects);
  const commands = useCommands();
  const [fraction, setFraction] = useState(0);

  async function importProject(project: ProjectFields): Promise<ImportResult> {
    const result = await runImport(draft, {
      workspaceId,
      project,
      execute: (type, payload) => commands.execute(type, payload, { workspaceId }),
      onProgress: setFraction,
    });
    // A retry with other choices has another fingerprint, so it replaces the earlier attempt.
    const replacedProjects = projects.filter(
      other =>
        other.id !== result.projectId && other.name === project.name && isImportUnfinished(other),
    );
    for (const { id } of replacedProjects) {
      await commands.execute('project.delete', { project_id: id }, { workspaceId });
    }
    return result;
  }

  return { mutation: useMutation({ mutationFn: importProject, gcTime: 0 }), fraction };
}
