import { gcm } from '@noble/ciphers/aes.js';
import { bytesToUtf8, managedNonce, utf8ToBytes } from '@noble/ciphers/utils.js';
import { base64urlnopad } from '@scure/base';
import * as v from 'valibot';

import { getOrCreateLinkKey } from '../records/link-key';
import { selectionTextSchema } from '../records/phrases';
import type { RecordStorage } from '../services';

const LINK_LIFETIME_MS = 2 * 60 * 1000;
const MAX_DATA_LENGTH = 8000;

const payloadSchema = v.variant('type', [
  v.object({ type: v.literal('ask'), question: v.string() }),
  v.object({
    type: v.literal('explain'),
    selection: v.object({ text: selectionTextSchema, isShortened: v.boolean() }),
  }),
]);
const envelopeSchema = v.object({ payload: payloadSchema, expiresAt: v.number() });

export type LinkPayload = v.InferOutput<typeof payloadSchema>;

export type DecryptedLink =
  { status: 'ok'; payload: LinkPayload } | { status: 'expired' } | { status: 'invalid' };

const createCipher = managedNonce(gcm);

/** Returns a link's `data` parameter. The page and other apps can see it, but cannot read it. */
export async function encryptLinkPayload(storage: RecordStorage, payload: LinkPayload, date: Date) {
  const envelope = JSON.stringify({ payload, expiresAt: date.getTime() + LINK_LIFETIME_MS });
  const cipher = createCipher(await getOrCreateLinkKey(storage));
  return base64urlnopad.encode(cipher.encrypt(utf8ToBytes(envelope)));
}

function decryptEnvelope(key: Uint8Array, data: string) {
  if (data.length > MAX_DATA_LENGTH) return null;
  try {
    const json = bytesToUtf8(createCipher(key).decrypt(base64urlnopad.decode(data)));
    return v.parse(envelopeSchema, JSON.parse(json));
  } catch {
    return null;
  }
}

/** Rejects only when the store fails. */
export async function decryptLinkPayload(
  storage: RecordStorage,
  data: string,
  date: Date,
): Promise<DecryptedLink> {
  const envelope = decryptEnvelope(await getOrCreateLinkKey(storage), data);
  if (!envelope) return { status: 'invalid' };
  if (date.getTime() > envelope.expiresAt) return { status: 'expired' };
  return { status: 'ok', payload: envelope.payload };
}
