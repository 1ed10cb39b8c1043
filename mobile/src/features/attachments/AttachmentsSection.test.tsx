import { render, screen } from '@testing-library/react-native';
import type { Task } from '@tidelane/domain/model/task';
import { AppServicesContext, type AppServices } from '../../services/AppServices';
import { ThemeProvider } from '../../ui/ThemeProvider';
import { AttachmentsSection } from './AttachmentsSection';

jest.mock('../../store/useLiveQuery', () => ({
  useLiveQuery: () => ({ documents: [], status: 'synced' }),
}));

test('a build without a file store says so and offers no way to attach', () => {
  render(
    <AppServicesContext value={{} as AppServices}>
      <ThemeProvider scheme="light">
        <AttachmentsSection task={{ attachment_count: 0 } as Task} isReadOnly={false} />
      </ThemeProvider>
    </AppServicesContext>,
  );

  expect(screen.getByText('File storage is not set up')).toBeVisible();
  expect(screen.queryAllByRole('button')).toEqual([]);
});
