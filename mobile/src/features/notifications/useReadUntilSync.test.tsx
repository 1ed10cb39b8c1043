import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { fetchAllDocuments } from '@tidelane/sync/remote/QueryPager';
import { createStore } from 'zustand/vanilla';
import { AppServicesContext } from '../../services/AppServices';
import { loadSavedValues } from '../../store/savedValues';
import { useSessionStore } from '../../store/sessionStore';
import { markAllRead } from './readMarks';
import { useReadUntilSync } from './useReadUntilSync';

jest.mock('@tidelane/sync/remote/QueryPager');
jest.useFakeTimers();

const session = {
  account: { id: 'ana' },
  state: createStore(() => ({ isOnline: true, isLinkUp: true })),
  documents: { getConfirmed: () => new Map([['moved', { created_at: 1_000 }]]) },
};

async function mountHook() {
  fetchAllDocuments.mockResolvedValue([]);
  useSessionStore.setState({ session });
  await loadSavedValues(session.account.id);
  const queryClient = new QueryClient();
  renderHook(useReadUntilSync, {
    wrapper: ({ children }) => (
      <AppServicesContext value={{ firebase: {} }}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </AppServicesContext>
    ),
  });
}

async function runAndWait(runAction) {
  act(runAction);
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  // The effects of the first wait set timers of their own.
  await act(() => jest.advanceTimersByTimeAsync(1_000));
}

test('a repeated "Mark all read" with the same instant is sent after reconnecting', async () => {
  await mountHook();
  await runAndWait(() => markAllRead(session));
  await runAndWait(() => session.state.setState({ isOnline: false }));

  await runAndWait(() => markAllRead(session));
  await runAndWait(() => session.state.setState({ isOnline: true }));

  expect(fetchAllDocuments).toHaveBeenCalledTimes(2);
});
