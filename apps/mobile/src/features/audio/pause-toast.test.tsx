import '../../../test/app/native-mocks';
import { MINUTE_MS } from '@storytelling/domain';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { LocaleProvider } from '../../i18n';
import { ThemeProvider, ToastProvider } from '../../ui';
import { PauseToast } from './pause-toast';

function Providers({ children }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <LocaleProvider preferredLanguage="en">
        <ThemeProvider preferredTextScale={1}>
          <ToastProvider>{children}</ToastProvider>
        </ThemeProvider>
      </LocaleProvider>
    </SafeAreaInsetsContext>
  );
}

jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  useIsFocused: () => true,
}));
jest.useFakeTimers();

test('offers Pause without a timeout', () => {
  const onPause = jest.fn();
  render(<PauseToast title="The harbor" isRowOffscreen onPause={onPause} />, {
    wrapper: Providers,
  });
  act(() => void jest.advanceTimersByTime(MINUTE_MS));
  fireEvent.press(screen.getByRole('button', { name: 'Pause' }));
  expect(onPause).toHaveBeenCalledTimes(1);
});

test('dismisses its toast on unmount', () => {
  render(<PauseToast title="The harbor" isRowOffscreen onPause={jest.fn()} />, {
    wrapper: Providers,
  });
  expect(screen.getByText('Playing: The harbor')).toBeOnTheScreen();
  screen.rerender(<></>);
  expect(screen.queryByText('Playing: The harbor')).not.toBeOnTheScreen();
});

test('shows no toast while another player of the track is visible', () => {
  render(
    <>
      <PauseToast title="The harbor" isRowOffscreen onPause={jest.fn()} />
      <PauseToast title="The harbor" isRowOffscreen={false} onPause={jest.fn()} />
    </>,
    { wrapper: Providers },
  );
  expect(screen.queryByText('Playing: The harbor')).not.toBeOnTheScreen();
});
