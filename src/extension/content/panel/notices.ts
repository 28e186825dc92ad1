import { type Child, createElement } from '../overlay/dom';
import type { PanelState } from '../panel-model';
import type { LabelKey } from '../services';
import { createAction, type PanelContext } from './parts';

/** The failures and the limit message, shown above the footer. */
export function createNotices(context: PanelContext, state: PanelState): Child[] {
  const { model, getLabel } = context;
  const { save, linkFailure } = state;
  const createNotice = (key: LabelKey, ...children: Child[]) =>
    createElement('div', 'notice', createElement('p', {}, getLabel(key)), ...children);
  return [
    state.hasLoadFailed &&
      createNotice(
        'loadFailed',
        createAction(context, 'retry', () => model.retryLoad()),
      ),
    // A failed save reports the same fault of the store, and there is little room for both.
    state.hasHistoryFailed && save.status !== 'failed' && createNotice('historyFailed'),
    linkFailure && createNotice(linkFailure),
    save.status === 'failed' && createNotice('saveFailed'),
    save.status === 'limitReached' &&
      createNotice(
        'limitReached',
        createElement('span', {}, `${save.phraseCount} / ${save.phraseLimit}`),
        createElement(
          'div',
          'actions',
          createAction(context, 'upgrade', () => model.openScreen('upgrade'), 'action primary'),
          createAction(context, 'deleteOldPhrases', () => model.openScreen('phrases')),
        ),
      ),
    (save.status === 'saved' || save.status === 'alreadySaved') &&
      createElement('p', 'visually-hidden', getLabel(save.status)),
  ];
}
