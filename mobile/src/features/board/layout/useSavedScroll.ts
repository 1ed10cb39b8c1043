import { debounce } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { z } from 'zod';
import { getSavedValue, setSavedValue } from '../../../store/savedValues';

const SAVE_DELAY_MS = 300;
const positionSchema = z.number().nonnegative();

/** Returns the scroll position that was saved under `name` at mount, and the function that saves it. */
export function useSavedScroll(name: string): [number, (position: number) => void] {
  const [initialPosition] = useState(() => getSavedValue(name, positionSchema) ?? 0);
  const savePosition = useMemo(
    () => debounce((position: number) => setSavedValue(name, position), SAVE_DELAY_MS),
    [name],
  );
  useEffect(() => () => savePosition.flush(), [savePosition]);
  return [initialPosition, savePosition];
}
