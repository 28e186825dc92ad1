import { type Child, createElement } from '../overlay/dom';
import type { PanelState } from '../panel-model';
import type { LabelKey } from '../services';
import { createAction, createAttribution, type PanelContext } from './parts';

const MIN_LINE_COUNT = 2;
const MAX_LINE_COUNT = 5;
/** About this much Thai translates to one line. */
const CHARACTERS_PER_LINE = 34;

/** Its height depends only on the selection, so the chips stay in place when the text arrives. */
export function createTranslationCard({ model }: PanelContext): HTMLElement {
  const card = createElement('div', { class: 'card translation', 'aria-live': 'polite' });
  const lineCount = Math.ceil(model.selection.text.length / CHARACTERS_PER_LINE);
  const reservedLineCount = Math.max(MIN_LINE_COUNT, Math.min(lineCount, MAX_LINE_COUNT));
  card.style.setProperty('--line-count', String(reservedLineCount));
  card.style.setProperty('--wide-line-count', String(Math.ceil(reservedLineCount / 2)));
  return card;
}

function createStatus(context: PanelContext, state: PanelState): Child[] {
  const { model, getLabel } = context;
  const createMessage = (key: LabelKey) => createElement('p', {}, getLabel(key));
  const explainInApp = createAction(context, 'explainInApp', () => model.explainInApp());
  if (state.translation.status === 'modelMissing') {
    const openApp = createAction(context, 'openApp', () => model.openScreen('setup'));
    return [createMessage('modelMissing'), openApp];
  }
  if (state.translation.status === 'failed') {
    const retry = createAction(context, 'retry', () => model.load());
    return [
      createMessage(state.modelDownload === 'failed' ? 'modelDownloadFailed' : 'translationFailed'),
      createElement('div', 'actions', retry, explainInApp),
    ];
  }
  const spinner = createElement('span', 'spinner');
  if (state.modelDownload !== 'active') return [spinner, createMessage('translating')];
  return [spinner, createMessage('preparingModel'), explainInApp];
}

export function createTranslationContent(context: PanelContext, state: PanelState): Child[] {
  const { translation } = state;
  const isTranslated = translation.status === 'ok';
  const text = createElement(
    'p',
    { class: 'translation-text', lang: isTranslated ? translation.language : null },
    isTranslated && translation.text,
  );
  const result = createElement('div', 'translation-result', text, createAttribution(context));
  if (isTranslated) return [result];
  result.classList.add('placeholder');
  return [result, createElement('div', 'translation-status', ...createStatus(context, state))];
}

/** Adds "Show all" when the translation in `card` is longer than its reserved lines. */
export function addExpandButton(context: PanelContext, card: HTMLElement): void {
  const text = card.querySelector('.translation-text')!;
  const isClipped = text.scrollHeight > text.clientHeight + 4;
  if (!isClipped || card.querySelector('.show-all')) return;
  function expandText() {
    text.classList.add('expanded');
    button.remove();
  }
  const button = createAction(context, 'showAll', expandText, 'show-all');
  text.after(button);
}
