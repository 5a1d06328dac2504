import '../../../test/app/native-mocks';
import { MINUTE_MS, SECOND_MS } from '@storytelling/domain';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Button, Dialog, ToastOutlet, ToastProvider, usePersistentToast, useToast } from '..';
import { LocaleProvider } from '../../i18n';

jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  useIsFocused: () => true,
}));
jest.useFakeTimers();

const createUndoToast = (message) => ({
  message,
  action: { label: 'Undo', onPress: jest.fn() },
  isUndo: true,
});
const TOASTS = {
  Delete: createUndoToast('Deleted'),
  Move: createUndoToast('Moved'),
  Copy: { message: 'Copied' },
};

function Providers({ children }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <LocaleProvider preferredLanguage="en">
        <ToastProvider>{children}</ToastProvider>
      </LocaleProvider>
    </SafeAreaInsetsContext>
  );
}

function TestScreen({ isDialogOpen = false, persistentToast = null }) {
  const showToast = useToast();
  usePersistentToast(persistentToast);
  return (
    <>
      {Object.entries(TOASTS).map(([label, toast]) => (
        <Button key={label} label={label} onPress={() => showToast(toast)} />
      ))}
      <Dialog isOpen={isDialogOpen} title="Albums" onClose={jest.fn()} />
      <ToastOutlet />
    </>
  );
}

const advanceTime = (durationMs) => act(() => void jest.advanceTimersByTime(durationMs));

function pressButtons(...names) {
  for (const name of names) fireEvent.press(screen.getByRole('button', { name }));
}

function updateScreen(props) {
  screen.rerender(<TestScreen {...props} />);
  advanceTime(SECOND_MS);
}

beforeEach(() => {
  render(<TestScreen />, { wrapper: Providers });
  advanceTime(SECOND_MS);
});

test('an Undo returns after each later toast, the latest first', () => {
  pressButtons('Delete', 'Move', 'Copy');
  expect(screen.getByText('Copied')).toBeOnTheScreen();
  advanceTime(6 * SECOND_MS);
  pressButtons('Undo');
  expect(TOASTS.Move.action.onPress).toHaveBeenCalledTimes(1);
  expect(TOASTS.Delete.action.onPress).not.toHaveBeenCalled();
  pressButtons('Undo');
  expect(TOASTS.Delete.action.onPress).toHaveBeenCalledTimes(1);
});

test('every Undo expires with the latest', () => {
  pressButtons('Delete', 'Move');
  advanceTime(15 * SECOND_MS);
  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});

test('a dialog shows a new toast, and leaves an Undo to its screen', () => {
  pressButtons('Delete');
  updateScreen({ isDialogOpen: true });
  expect(screen.queryByText('Deleted')).not.toBeOnTheScreen();
  pressButtons('Copy');
  expect(within(screen.getByLabelText('Albums')).getByText('Copied')).toBeOnTheScreen();
  pressButtons('Dismiss');
  updateScreen({ isDialogOpen: false });
  expect(screen.getByText('Deleted')).toBeOnTheScreen();
});

test('a persistent toast outlasts other toasts and every timeout', () => {
  updateScreen({ persistentToast: { message: 'Playing' } });
  pressButtons('Copy', 'Dismiss', 'Delete');
  advanceTime(MINUTE_MS);
  expect(screen.getByText('Playing')).toBeOnTheScreen();
});
