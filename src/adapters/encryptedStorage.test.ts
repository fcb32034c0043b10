import {getGenericPassword} from 'react-native-keychain';
import {Buffer} from 'react-native-quick-crypto';
import {createFakeKeyValueStorage} from '../../dev/fake-adapters/storage';
import {createEncryptedStorage} from './encryptedStorage';
import {createKeychainEntry} from './keychain';

jest.mock(
  'react-native-keychain',
  () => jest.requireActual('../../dev/jest/keychainMock').keychainMock,
);
// The library implements Node's crypto API.
jest.mock('react-native-quick-crypto', () => ({
  ...jest.requireActual('node:crypto'),
  ...jest.requireActual('node:buffer'),
}));

const NOTES = 'Convenio de José Ángel Muñoz ⚖️';
const keychainEntry = createKeychainEntry('cache-key');
const disk = createFakeKeyValueStorage();

function openStorage() {
  return createEncryptedStorage(disk, keychainEntry);
}

beforeEach(() => disk.clear());

it.each([NOTES, ''])('reads %p back after a restart', async value => {
  await openStorage().setItem('notes', value);

  expect(await openStorage().getItem('notes')).toBe(value);
});

it('writes no plaintext to disk', async () => {
  await openStorage().setItem('notes', NOTES);

  const storedBytes = Buffer.from(disk.entries.get('notes')!, 'base64');
  expect(storedBytes.toString()).not.toContain('Convenio');
});

it('uses a new nonce for each write', async () => {
  const storage = openStorage();

  await storage.setItem('first', NOTES);
  await storage.setItem('second', NOTES);

  expect(disk.entries.get('first')).not.toBe(disk.entries.get('second'));
});

it('treats a truncated value as missing', async () => {
  await openStorage().setItem('notes', NOTES);
  disk.entries.set('notes', disk.entries.get('notes')!.slice(0, -8));

  expect(await openStorage().getItem('notes')).toBeNull();
});

it('cannot decrypt a copy of a value after clear', async () => {
  const storage = openStorage();
  await storage.setItem('notes', NOTES);
  const ciphertext = disk.entries.get('notes')!;

  await storage.clear();
  disk.entries.set('notes', ciphertext);

  expect(await storage.getItem('notes')).toBeNull();
});

it('creates one key for concurrent first writes', async () => {
  const storage = openStorage();

  await Promise.all([
    storage.setItem('first', '1'),
    storage.setItem('second', '2'),
  ]);

  expect(await openStorage().getItem('first')).toBe('1');
  expect(await openStorage().getItem('second')).toBe('2');
});

it('applies a clear after a write that is still in flight', async () => {
  const storage = openStorage();

  await Promise.all([storage.setItem('notes', NOTES), storage.clear()]);

  expect(disk.entries.size).toBe(0);
});

it('keeps the value when one keychain read fails', async () => {
  await openStorage().setItem('notes', NOTES);
  const storage = openStorage();
  jest
    .mocked(getGenericPassword)
    .mockRejectedValueOnce(new Error('Keychain is locked'));
  await expect(storage.getItem('notes')).rejects.toThrow('Keychain is locked');

  expect(await storage.getItem('notes')).toBe(NOTES);
});
