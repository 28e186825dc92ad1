import { createMMKV } from 'react-native-mmkv';

import { createMmkvStorage } from './mmkv-storage';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

const WRITES = [
  { key: 'phrase', value: '1' },
  { key: 'index', value: '2' },
];

function createStorage() {
  const events = [];
  const lock = {
    acquireLock: jest.fn(() => events.push('acquireLock')),
    releaseLock: () => events.push('releaseLock'),
  };
  const storage = createMmkvStorage(lock);
  const store = createMMKV.mock.results.at(-1).value;
  store.addOnValueChangedListener((key) => events.push(key));
  return { storage, store, lock, events };
}

test('opens the store in multi-process mode, without discarding a damaged file', () => {
  createStorage();
  expect(createMMKV).toHaveBeenLastCalledWith(
    expect.objectContaining({ mode: 'multi-process', recoveryStrategy: 'recover-on-error' }),
  );
});

test('a commit writes the revision first, and releases the lock before it returns', () => {
  const { storage, events } = createStorage();
  void storage.commitWrites(0, WRITES);
  expect(events).toEqual(['acquireLock', 'revision', 'phrase', 'index', 'releaseLock']);
});

test('a read takes the lock, and releases it before it returns', () => {
  const { storage, events } = createStorage();
  void storage.readRecords(['phrase']);
  expect(events).toEqual(['acquireLock', 'releaseLock']);
});

test('the revision is a JSON string, which the handler can read', async () => {
  const { storage, store } = createStorage();
  await storage.commitWrites(0, WRITES);
  expect(store.getString('revision')).toBe('1');
});

test('a failed write releases the lock', async () => {
  const { storage, events } = createStorage();
  await expect(storage.commitWrites(0, [{ key: '', value: '1' }])).rejects.toThrow('empty key');
  expect(events.at(-1)).toBe('releaseLock');
});

test('nothing is written when the lock is unavailable', async () => {
  const { storage, lock, events } = createStorage();
  lock.acquireLock.mockImplementation(() => {
    throw new Error('unavailable');
  });
  await expect(storage.commitWrites(0, WRITES)).rejects.toThrow('unavailable');
  expect(events).toEqual([]);
});

test('an unreadable revision is reported', async () => {
  const { storage, store } = createStorage();
  store.set('revision', 'x');
  await expect(storage.readRecords([])).rejects.toThrow('not an integer');
});
