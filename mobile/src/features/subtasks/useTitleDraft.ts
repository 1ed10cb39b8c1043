import { titleSchema } from '@tidelane/domain/schemas';
import { z } from 'zod';
import { getSavedValue, setSavedValue, useSavedValue } from '../../store/savedValues';

const draftSchema = z.string();

export interface TitleDraft {
  /** Undefined while there is no draft. */
  text: string | undefined;
  error: string | undefined;
  setText(text: string): void;
  /** Ends the draft if it is blank or `saveTitle` returns true. A draft over the limit is kept. */
  submit(saveTitle: (title: string) => boolean): void;
}

function findTitleError(text: string): string | undefined {
  return text.trim() === '' ? undefined : titleSchema.safeParse(text).error?.issues[0]?.message;
}

/** The title being typed for a subtask or a checklist item, kept on the device under `name`. */
export function useTitleDraft(name: string): TitleDraft {
  const savedName = `subtask_drafts/${name}`;
  const text = useSavedValue(savedName, draftSchema);

  function submit(saveTitle: (title: string) => boolean): void {
    // Read again, because a submit, a blur and an unmount can follow each other in one render.
    const title = getSavedValue(savedName, draftSchema)?.trim();
    if (title === undefined || findTitleError(title)) return;
    if (title === '' || saveTitle(title)) setSavedValue(savedName, undefined);
  }

  return {
    text,
    error: findTitleError(text ?? ''),
    setText: typedText => setSavedValue(savedName, typedText.replace(/[\r\n]+/g, ' ')),
    submit,
  };
}
