import type { MeaningView, SyllableView } from '../../../core/explanation/view-model';
import { GOOGLE_TRANSLATE_URL } from '../../../core/google-attribution';
import { type Child, createButton, createElement } from '../overlay/dom';
import type { PanelModel } from '../panel-model';
import type { GetLabel, LabelKey } from '../services';

/** A gloss's text in parentheses, which is set smaller than the gloss itself. */
const QUALIFIER_PATTERN = /([(（][^)）]*[)）])/;

/** What each part of the panel needs to render and to act. */
export interface PanelContext {
  model: PanelModel;
  getLabel: GetLabel;
}

export function createThaiText(className: string, ...children: Child[]): HTMLElement {
  return createElement('span', { class: className, lang: 'th' }, ...children);
}

export function createKatakana(katakana: string | null): Child {
  return katakana && createElement('span', { class: 'katakana', lang: 'ja' }, katakana);
}

export function createIpa(syllables: SyllableView[]): Child {
  const children = syllables.flatMap(({ separator, ipa, tone }) => [
    separator,
    createElement('span', `tone-${tone}`, ipa),
  ]);
  return syllables.length > 0 && createElement('span', 'ipa', ...children);
}

export function createMeaning({ language, note }: MeaningView, text: string): Child[] {
  // `split` returns the captured qualifiers at the odd indexes.
  const children = text
    .split(QUALIFIER_PATTERN)
    .map((part, index) =>
      index % 2 === 1 && part !== text ? createElement('small', {}, part) : part,
    );
  return [
    createElement('span', { class: 'meaning', lang: language }, ...children),
    note && createElement('span', 'caption', note),
  ];
}

export function createSection(title: string, ...children: Child[]): HTMLElement {
  return createElement('section', {}, createElement('h3', {}, title), ...children);
}

/** A small capsule button. `data-key` lets the panel restore the focus after a render. */
export function createAction(
  { getLabel }: PanelContext,
  labelKey: LabelKey,
  onActivate: () => unknown,
  className = 'action',
): HTMLElement {
  return createButton({ class: className, 'data-key': labelKey }, onActivate, getLabel(labelKey));
}

export function createAttribution({ getLabel }: PanelContext): HTMLElement {
  return createElement(
    'p',
    'attribution caption',
    createElement('span', {}, getLabel('machineTranslationNote')),
    createElement(
      'a',
      {
        href: GOOGLE_TRANSLATE_URL,
        target: '_blank',
        rel: 'noreferrer',
        lang: 'en',
        'data-key': 'googleAttribution',
      },
      getLabel('googleAttribution'),
    ),
  );
}
