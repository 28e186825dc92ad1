import type { TranslationModule } from '../../../modules/native-services';
import type { TranslationService } from '../../core/services';
import {
  hasRequiredModels,
  listRemovableModels,
  listRequiredModels,
} from '../../core/translation-models';

/**
 * Keeps no state of its own: ML Kit's files decide what is downloaded, so a terminated download
 * resumes at the first missing model, and a restored backup reports what the device really has.
 */
export function createMlKitTranslation(mlKit: TranslationModule): TranslationService {
  // The app translates without publishing, and the next launch, download or deletion publishes again.
  const tryPublishModels = () => mlKit.publishModels().catch(() => {});

  let lastChange: Promise<void> = tryPublishModels();

  /** Languages share models, so downloads and deletions run one at a time. */
  function enqueueChange(change: () => Promise<void>): Promise<void> {
    lastChange = lastChange.then(change, change);
    return lastChange;
  }

  return {
    downloadModel: (language, onProgress) =>
      enqueueChange(async () => {
        const downloadedModels = await mlKit.listDownloadedModels();
        const requiredModels = listRequiredModels(language);
        const missingModels = requiredModels.filter((model) => !downloadedModels.includes(model));
        const requiredModelCount = requiredModels.length;
        let completedModelCount = requiredModelCount - missingModels.length;
        onProgress({ completedModelCount, requiredModelCount });
        for (const model of missingModels) {
          await mlKit.downloadModel(model);
          await tryPublishModels();
          onProgress({ completedModelCount: ++completedModelCount, requiredModelCount });
        }
      }),
    isModelDownloaded: async (language) =>
      hasRequiredModels(language, await mlKit.listDownloadedModels()),
    translate: (text, from, to) => mlKit.translate(text, from, to),
    deleteModel: (language) =>
      enqueueChange(async () => {
        for (const model of listRemovableModels(language, await mlKit.listDownloadedModels())) {
          await mlKit.deleteModel(model);
        }
        // The deletion is complete only when the published copy is gone too.
        await mlKit.publishModels();
      }),
  };
}
