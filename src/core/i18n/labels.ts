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
  return {
    ...t('word', { returnObjects: true }),
    partsOfSpeech: t('partsOfSpeech', { returnObjects: true }),
    registers: t('registers', { returnObjects: true }),
    tones: t('tones', { returnObjects: true }),
    formatRepetition: (word: string) => t('word.repetition', { word }),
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
