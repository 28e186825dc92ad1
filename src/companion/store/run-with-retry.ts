import { translate } from '../i18n/app-locales';
import type { AppThunk } from './store';

const FAILURE_KEYS = {
  write: ['errors.writeTitle', 'errors.write'],
  share: ['errors.shareTitle', 'errors.share'],
  openSettings: ['errors.settingsTitle', 'errors.settings'],
  deleteModel: ['errors.modelTitle', 'errors.tryAgain'],
} as const;

/** Runs `operation`, offering Retry after each failure. Resolves to whether it succeeded. */
export const runWithRetry =
  (kind: keyof typeof FAILURE_KEYS, operation: () => Promise<unknown>): AppThunk<boolean> =>
  async (dispatch, _getState, { dialogs }) => {
    try {
      await operation();
      return true;
    } catch {
      const [titleKey, messageKey] = FAILURE_KEYS[kind];
      const shouldRetry = await dialogs.confirm({
        title: translate(titleKey),
        message: translate(messageKey),
        confirmLabel: translate('interface.retry', { ns: 'explanation' }),
        cancelLabel: translate('common.cancel'),
        isDestructive: false,
      });
      return shouldRetry && dispatch(runWithRetry(kind, operation));
    }
  };

/** Asks before an action that removes data. */
export const confirmRemoval =
  (texts: { title: string; message: string; confirmLabel: string }): AppThunk<boolean> =>
  (_dispatch, _getState, { dialogs }) =>
    dialogs.confirm({ ...texts, cancelLabel: translate('common.cancel'), isDestructive: true });
