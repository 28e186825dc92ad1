import { type Language, LANGUAGES } from '../engine/language';

/** The language code of an ML Kit model. English is built in, so it has none. */
type TranslationModel = 'th' | Exclude<Language, 'en'>;

/**
 * The models that explanations in `language` require, in download order. A language other than
 * Japanese and English also needs Japanese, from which its missing glosses are translated.
 */
export function listRequiredModels(language: Language): TranslationModel[] {
  if (language === 'en') return ['th'];
  if (language === 'ja') return ['th', 'ja'];
  return ['th', 'ja', language];
}

export function hasRequiredModels(language: Language, downloadedModels: string[]): boolean {
  return listRequiredModels(language).every((model) => downloadedModels.includes(model));
}

/**
 * The models that deleting `language` removes, in reverse download order. Another downloaded
 * language keeps its models, unless it has none beyond those of `language`: every download also
 * makes English available, so the Thai model could otherwise never be removed.
 */
export function listRemovableModels(
  language: Language,
  downloadedModels: string[],
): TranslationModel[] {
  const ownModels = listRequiredModels(language);
  const retainedModels = LANGUAGES.filter(
    (other) => hasRequiredModels(other, downloadedModels) && !hasRequiredModels(other, ownModels),
  ).flatMap(listRequiredModels);
  return ownModels
    .filter((model) => downloadedModels.includes(model) && !retainedModels.includes(model))
    .reverse();
}
