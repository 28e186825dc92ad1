import type { Language } from '../../engine/language';
import type { en } from './explanation/en';
import { i18n } from './i18n';

/** The headings, buttons and messages around an explanation, in the interface language. */
export type InterfaceLabels = typeof en.interface;

export function getInterfaceLabels(language: Language): InterfaceLabels {
  return i18n.getFixedT(language, 'explanation')('interface', { returnObjects: true });
}

function createWordLabels(language: Language) {
  const t = i18n.getFixedT(language, 'explanation');
  // Translating each of these keys with `t` would take a tenth of a cold start.
  const { word, partsOfSpeech, registers, tones }: typeof en = i18n.getResourceBundle(
    language,
    'explanation',
  );
  return {
    ...word,
    partsOfSpeech,
    registers,
    tones,
    formatRepetition: (repeatedWord: string) => t('word.repetition', { word: repeatedWord }),
    formatBuddhistYear: (year: string, westernYear: number) =>
      t('word.buddhistYear', { year, westernYear }),
  };
}

const wordLabelsByLanguage: Partial<Record<Language, ReturnType<typeof createWordLabels>>> = {};

/** Every token needs these, so they are looked up once for each explanation language. */
export function getWordLabels(language: Language) {
  return (wordLabelsByLanguage[language] ??= createWordLabels(language));
}

export function createAiQuestion(text: string, language: Language): string {
  return i18n.getFixedT(language, 'explanation')('aiQuestion', { text });
}
