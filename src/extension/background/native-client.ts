import * as v from 'valibot';

import type { RecordStorage } from '../../core/services';
import { withTimeout } from '../../core/timeout';
import { listRequiredModels } from '../../core/translation-models';
import type { Language } from '../../engine/language';
import { NATIVE_PROTOCOL, type NativeRequest, type NativeResult } from '../native-protocol';
import type { NativeChannel } from './services';

const STORAGE_TIMEOUT_MS = 5000;

const errorReplySchema = v.object({ error: v.string() });

async function sendRequest<Request extends NativeRequest>(
  channel: NativeChannel,
  request: Request,
): Promise<NativeResult<Request['type']>> {
  const reply = await channel(request);
  if (v.is(errorReplySchema, reply)) throw new Error(`${request.type} failed: ${reply.error}`);
  return v.parse(v.object({ result: NATIVE_PROTOCOL[request.type].result }), reply).result;
}

/** The shared store, reached through the native handler. */
export function createNativeStorage(channel: NativeChannel): RecordStorage {
  return {
    async readRecords(keys) {
      const reply = sendRequest(channel, { type: 'readRecords', keys });
      const { revision, records } = await withTimeout(reply, STORAGE_TIMEOUT_MS);
      // A record that the reply omits must not pass for an absent one, or it would be overwritten.
      const values = keys.map((key, index) => {
        const record = records[index];
        if (record?.key !== key) throw new Error(`readRecords did not return key "${key}"`);
        return record.value ?? null;
      });
      return { revision, values };
    },
    async commitWrites(expectedRevision, writes) {
      const reply = sendRequest(channel, {
        type: 'commitWrites',
        expectedRevision,
        writes: writes.map(({ key, value }) => (value === null ? { key } : { key, value })),
      });
      return (await withTimeout(reply, STORAGE_TIMEOUT_MS)).isCommitted;
    },
  };
}

/** The handler's own ML Kit instance. The explanation backend applies the translation timeout. */
export function createNativeTranslator(channel: NativeChannel) {
  return {
    async isModelDownloaded(language: Language) {
      const models = listRequiredModels(language);
      const result = await sendRequest(channel, { type: 'isModelDownloaded', language, models });
      return result.isDownloaded;
    },
    translate: async (text: string, from: 'th' | 'ja', to: Language) =>
      (await sendRequest(channel, { type: 'translate', text, from, to })).translation,
    async downloadModel(language: Language) {
      const models = listRequiredModels(language);
      await sendRequest(channel, { type: 'downloadModel', language, models });
    },
  };
}
