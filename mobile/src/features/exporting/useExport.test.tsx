import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { AppServicesContext } from '../../services/AppServices';
import { useExport } from './useExport';

const mockTables = createStore(() => ({ workspaces: new Map(), labels: new Map() }));
const mockStatus = createStore(() => ({ isStructureLoaded: false }));

jest.mock('../../store/useWorkspace', () => ({ useWorkspace: () => ({ status: mockStatus }) }));
jest.mock('../../store/useSession', () => ({
  useIsOnline: () => true,
  useSession: () => ({
    commands: { waitUntilSent: () => Promise.resolve() },
    documents: { tables: mockTables },
  }),
}));

test('an export that starts during the first load waits for the labels', async () => {
  const shareTextFile = jest.fn();
  const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  const createFile = async (_context, { labels }) => ({ content: [...labels.values()].join() });
  const { result } = renderHook(() => useExport(createFile), {
    wrapper: ({ children }) => (
      <AppServicesContext value={{ device: { sharing: { shareTextFile } } }}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </AppServicesContext>
    ),
  });
  act(() => result.current.startExport());
  await waitFor(() => expect(result.current.isExporting).toBe(true));

  mockTables.setState({ labels: new Map([['label-1', 'Design']]) });
  mockStatus.setState({ isStructureLoaded: true });

  await waitFor(() => expect(result.current.isExporting).toBe(false));
  expect(shareTextFile).toHaveBeenCalledWith({ content: 'Design' });
});
