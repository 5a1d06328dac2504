import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { secureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('writes items that are readable while the phone is locked, and on no other phone', async () => {
  await secureStorage.setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('does not report a locked keychain as a missing item', async () => {
  getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(secureStorage.getItem('key')).rejects.toThrow('not allowed');
});
