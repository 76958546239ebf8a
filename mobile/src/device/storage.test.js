import * as SecureStore from 'expo-secure-store';
import { secrets, storage } from './storage.js';

jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn(), AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1 }));

beforeEach(async () => storage.remove(await storage.listKeys()));

test('getMany returns values in the order of its keys, with null for a missing one', async () => {
  await storage.set('a', '1');
  await storage.set('b', '2');

  expect(await storage.getMany(['b', 'missing', 'a'])).toEqual(['2', null, '1']);
});

test('remove deletes only the given keys', async () => {
  await storage.set('a', '1');
  await storage.set('b', '2');

  await storage.remove(['a']);

  expect(await storage.listKeys()).toEqual(['b']);
});

test('a secret is stored for this device only', async () => {
  await secrets.set('token', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
