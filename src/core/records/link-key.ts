import { bytesToHex, hexToBytes, randomBytes } from '@noble/ciphers/utils.js';
import * as v from 'valibot';

import type { RecordStorage } from '../services';
import type { RecordDefinition } from './snapshot';
import { updateRecord } from './transaction';

const KEY_BYTE_COUNT = 32;

/** The AES key of app links, in hexadecimal. */
export const linkKeyRecord: RecordDefinition<string | null> = {
  key: 'linkKey',
  schema: v.pipe(v.string(), v.regex(/^[0-9a-f]+$/), v.length(KEY_BYTE_COUNT * 2)),
  defaultValue: null,
};

/** Whichever process needs the key first creates it. */
export async function getOrCreateLinkKey(storage: RecordStorage): Promise<Uint8Array> {
  const newKey = bytesToHex(randomBytes(KEY_BYTE_COUNT));
  const key = await updateRecord(storage, linkKeyRecord, (storedKey) => storedKey ?? newKey);
  return hexToBytes(key!);
}
