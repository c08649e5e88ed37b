import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { deviceTokenStore } from './deviceTokenStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(async () => 'token'),
  setItemAsync: jest.fn(),
}));

beforeEach(async () => {
  jest.clearAllMocks();
  await deviceTokenStore.writeToken('token');
});

it('stores the token so that a locked phone can read it', () => {
  expect(setItemAsync).toHaveBeenCalledWith('sessionToken', 'token', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

it('reads the token of this installation', async () => {
  expect(await deviceTokenStore.readToken()).toBe('token');
});

it('discards a token that survived a reinstall', async () => {
  await AsyncStorage.clear();
  expect(await deviceTokenStore.readToken()).toBeNull();
  expect(deleteItemAsync).toHaveBeenCalled();
});

it('keeps the token when the keychain cannot be read', async () => {
  getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await expect(deviceTokenStore.readToken()).rejects.toThrow();
  expect(deleteItemAsync).not.toHaveBeenCalled();
});
