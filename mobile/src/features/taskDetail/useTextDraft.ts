import type { Task } from '@tidelane/domain/model/task';
import { editBaseSchema, getEditBase } from '@tidelane/domain/taskEdits/editBase';
import { taskValuesSchema } from '@tidelane/domain/tasks/taskFields';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { z } from 'zod';
import { getSavedValue, setSavedValue, useSavedValue } from '../../store/savedValues';
import { useCommands } from '../../store/useCommands';
import { useSession } from '../../store/useSession';
import { showToast } from '../../ui/showToast';
import { useTaskEditor } from './useTaskEditor';

type TextFieldName = 'title' | 'description';

/** `baseText` and `base` are the field's text and the task's version when the typing began. */
const draftSchema = z.object({ text: z.string(), baseText: z.string(), base: editBaseSchema });

export interface TextDraft {
  /** The draft, or the task's text when there is none. */
  text: string;
  error: string | undefined;
  setText(text: string): void;
  /** Returns whether it queued a save. A text over its limit stays a draft. */
  saveText(): boolean;
}

function findTextError(field: TextFieldName, text: string): string | undefined {
  return taskValuesSchema.shape[field].safeParse(text).error?.issues[0]?.message;
}

/**
 * Keeps the text typed into `field` on the device until it is saved: by `saveText`, on unmount, when
 * the app goes to the background, or on the next mount if the app was killed.
 */
export function useTextDraft(task: Task, field: TextFieldName): TextDraft {
  const session = useSession();
  const { dispatch } = useCommands();
  const { getCurrentTask } = useTaskEditor(task);
  const draftName = `task_drafts/${task.id}/${field}`;
  const text = useSavedValue(draftName, draftSchema)?.text ?? task[field];

  function setText(typedText: string): void {
    const currentTask = getCurrentTask();
    const draft = getSavedValue(draftName, draftSchema) ?? {
      baseText: currentTask[field],
      base: getEditBase(currentTask),
    };
    setSavedValue(draftName, { ...draft, text: typedText });
  }

  function saveText(): boolean {
    const draft = getSavedValue(draftName, draftSchema);
    // Opening another workspace unmounts the screen after the task has left the local copy.
    const isWorkspaceOpen = session.state.getState().workspace?.id === task.workspace_id;
    if (!draft || !isWorkspaceOpen) return false;
    const newText = draft.text.trim();
    const error = findTextError(field, newText);
    if (error && newText !== '') {
      showToast({ message: `Not saved yet. ${error}.` });
      return false;
    }

    setSavedValue(draftName, undefined);
    const currentTask = getCurrentTask();
    if (error || newText === draft.baseText || newText === currentTask[field]) return false;
    // If another user changed this text meanwhile, the draft's old base makes the save a conflict.
    const base = currentTask[field] === draft.baseText ? getEditBase(currentTask) : draft.base;
    const payload = { ...base, changes: { [field]: newText } };
    return dispatch('task.update', payload, { isKeptOnRefusal: true }) !== null;
  }

  const saveLatestText = useEffectEvent(saveText);
  const saveAndContinue = useEffectEvent(() => {
    // A new draft keeps the trailing space or line break that the save trimmed.
    if (saveText()) setText(text);
  });

  useEffect(() => {
    saveLatestText();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') saveAndContinue();
    });
    return () => {
      subscription.remove();
      saveLatestText();
    };
  }, []);

  return { text, error: findTextError(field, text), setText, saveText };
}
