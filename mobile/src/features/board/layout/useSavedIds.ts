import { xor } from 'es-toolkit';
import { z } from 'zod';
import { setSavedValue, useSavedValue } from '../../../store/savedValues';
import { useStableCallback } from '../../../ui/useStableCallback';

const idsSchema = z.array(z.string());
const NO_IDS: string[] = [];

/** Returns the ids that are saved under `name` on this device, and the function that toggles one. */
export function useSavedIds(name: string): [string[], (id: string) => void] {
  const savedIds = useSavedValue(name, idsSchema) ?? NO_IDS;
  const toggleId = useStableCallback((id: string) => setSavedValue(name, xor(savedIds, [id])));
  return [savedIds, toggleId];
}
