import type { RecordStorage, TranslationService } from '../../src/core/services';
import type { NativeReply, NativeRequest } from '../../src/extension/native-protocol';

export interface HandlerServices {
  storage: RecordStorage;
  translation: TranslationService;
}

async function getResult(request: NativeRequest, { storage, translation }: HandlerServices) {
  switch (request.type) {
    case 'readRecords': {
      const { revision, values } = await storage.readRecords(request.keys);
      const records = request.keys.map((key, index) => ({
        key,
        value: values[index] ?? undefined,
      }));
      return { revision, records };
    }
    case 'commitWrites': {
      const writes = request.writes.map(({ key, value }) => ({ key, value: value ?? null }));
      return { isCommitted: await storage.commitWrites(request.expectedRevision, writes) };
    }
    case 'isModelDownloaded':
      return { isDownloaded: await translation.isModelDownloaded(request.language) };
    case 'downloadModel':
      await translation.downloadModel(request.language, () => {});
      return {};
    case 'translate':
      return { translation: await translation.translate(request.text, request.from, request.to) };
  }
}

/** Answers one request as the Swift handler does. */
export async function handleNativeRequest(
  request: NativeRequest,
  services: HandlerServices,
): Promise<NativeReply> {
  try {
    return { result: await getResult(request, services) };
  } catch (error) {
    return { error: (error as Error).message };
  }
}
