import { QueryClient } from '@tanstack/react-query';
import { Refusal } from '@tidelane/domain/commands/Refusal';

const MAX_RETRY_COUNT = 1;

/** For data that is request and reply, such as reports and the archive. Cleared at sign-out. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // An offline request fails at once, so that the screen can say so.
      networkMode: 'always',
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && !(error instanceof Refusal),
    },
    mutations: { networkMode: 'always' },
  },
});
