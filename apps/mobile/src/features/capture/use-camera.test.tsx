import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppContext } from '../../shell/services';
import { Button } from '../../ui';
import { useCamera } from './use-camera';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

function Scanner({ onCapture }) {
  const camera = useCamera('document', onCapture);
  return (
    <>
      {camera.element}
      <Button label="Scan" onPress={() => camera.openCamera(30)} />
    </>
  );
}

test('a denied camera links to the system settings, and the scanner opens once it is allowed', async () => {
  let status = 'denied';
  const pages = [{ name: 'page.jpg' }];
  const onCapture = jest.fn();
  const getStatus = async () => status;
  const services = {
    camera: { kind: 'system', scanDocument: jest.fn(async () => pages) },
    permissions: { getStatus, requestPermission: getStatus, openSettings: jest.fn(async () => {}) },
    lifecycle: { subscribeToEvents: jest.fn() },
  };
  render(
    <AppContext value={{ services }}>
      <Scanner onCapture={onCapture} />
    </AppContext>,
  );

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Scan' })));
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(services.permissions.openSettings).toHaveBeenCalledTimes(1);
  expect(services.camera.scanDocument).not.toHaveBeenCalled();

  status = 'granted';
  await act(async () => services.lifecycle.subscribeToEvents.mock.lastCall[0]('foreground'));
  expect(screen.queryByText('Camera access is off')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Scan' }));
  await waitFor(() => expect(onCapture).toHaveBeenCalledWith(pages));
});
