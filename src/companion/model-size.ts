import { listRequiredModels } from '../core/translation-models';
import type { Language } from '../engine/language';

/** ML Kit does not report a model's size before its download. Reported sizes are 31 to 48 MB. */
const MAX_MODEL_MEGABYTES = 50;

export function getMaxDownloadMegabytes(language: Language): number {
  return listRequiredModels(language).length * MAX_MODEL_MEGABYTES;
}
