import { base64urlnopad } from '@scure/base';

import { createFakeStorage } from '../../../test/fakes/storage';
import { createDate } from '../../../test/support/records';
import { decryptLinkPayload, encryptLinkPayload } from './encryption';

const payload = { type: 'ask', question: 'Explain: กินข้าว' };
let storage;
let data;

beforeEach(async () => {
  storage = createFakeStorage();
  data = await encryptLinkPayload(storage, payload, createDate());
});

test('a link opens within two minutes', async () => {
  expect(await decryptLinkPayload(storage, data, createDate(2))).toEqual({ status: 'ok', payload });
});

test('a link expires after two minutes', async () => {
  expect(await decryptLinkPayload(storage, data, createDate(3))).toEqual({ status: 'expired' });
});

test('a link does not reveal its text', () => {
  expect(Buffer.from(base64urlnopad.decode(data)).toString()).not.toContain('กินข้าว');
});

test('a link made with another key is invalid', async () => {
  expect(await decryptLinkPayload(createFakeStorage(), data, createDate())).toEqual({
    status: 'invalid',
  });
});

test.each(['', 'not base64!', 'A'.repeat(100)])('the data "%s" is invalid', async (forgedData) => {
  expect(await decryptLinkPayload(storage, forgedData, createDate())).toEqual({
    status: 'invalid',
  });
});

test('two processes that create the key at once agree on it', async () => {
  const newStorage = createFakeStorage();
  const links = await Promise.all(
    [0, 1].map(() => encryptLinkPayload(newStorage, payload, createDate())),
  );
  const results = await Promise.all(
    links.map((link) => decryptLinkPayload(newStorage, link, createDate())),
  );
  expect(results.map(({ status }) => status)).toEqual(['ok', 'ok']);
});

test('the longest question fits in a link', async () => {
  const longPayload = { type: 'ask', question: `${'問'.repeat(100)}${'\u0001'.repeat(500)}` };
  const link = await encryptLinkPayload(storage, longPayload, createDate());
  expect((await decryptLinkPayload(storage, link, createDate())).status).toBe('ok');
});
