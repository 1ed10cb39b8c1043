import { useMutation } from '@tanstack/react-query';
import { Refusal } from '@tidelane/domain/commands/Refusal';
import type { ImportSource } from '@tidelane/domain/importing/reading/readSource';

interface SourceReader {
  startReading(): void;
  isReading: boolean;
  errorMessage: string | undefined;
}

function describeError(error: Error): string {
  return error instanceof Refusal
    ? error.message
    : 'This could not be read. Save it to this device as CSV and try again.';
}

/** Passes the result of `readSource` to `onRead`. A null result means that the user canceled. */
export function useSourceReader(
  readSource: () => Promise<ImportSource | null>,
  onRead: (source: ImportSource) => void,
): SourceReader {
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const source = await readSource();
      if (source) onRead(source);
    },
  });
  return {
    startReading: () => mutate(),
    isReading: isPending,
    errorMessage: error ? describeError(error) : undefined,
  };
}
