import { useEffect, type ReactElement } from 'react';
import { closeCorrection, useCorrectionStore } from './correctionStore';
import { EditEntrySheet } from './EditEntrySheet';

/** Edits the entry that was handed to `openCorrection`, above any screen. */
export function CorrectionSheet(): ReactElement | null {
  const entry = useCorrectionStore(state => state.entry);
  useEffect(() => closeCorrection, []);
  return entry && <EditEntrySheet entry={entry} onClose={closeCorrection} />;
}
