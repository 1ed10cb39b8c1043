import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { AppServicesContext } from '../../services/AppServices';
import { ThemeProvider } from '../../ui/ThemeProvider';
import { PushNotice } from './PushNotice';

jest.useFakeTimers();

test('says that push is not set up when the entry has no gateway', () => {
  const notifications = { getPermission: jest.fn().mockResolvedValue('undetermined') };

  render(
    <AppServicesContext value={{ device: { notifications } }}>
      <QueryClientProvider client={new QueryClient()}>
        <ThemeProvider scheme="light">
          <PushNotice />
        </ThemeProvider>
      </QueryClientProvider>
    </AppServicesContext>,
  );

  expect(screen.getByText('Push is not set up')).toBeOnTheScreen();
});
