import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';

import type { ExplanationSession, SaveState } from '../../../core/explanation/session';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { useAnnouncement } from '../../components/use-announcement';
import { UpgradeButton } from '../../components/navigation-buttons';
import { GROW_STYLE } from '../../components/wrapping-row';
import { useLocalization } from '../../i18n/use-localization';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { reloadRecords } from '../../store/records-thunks';
import { selectIsOwned, selectLimits } from '../../store/selectors';
import { useSessionState } from './use-session';

const isSavedStatus = (status: SaveState['status']) =>
  status === 'saved' || status === 'alreadySaved';

/** A refusal no longer applies once an upgrade has raised the limit. */
function useSaveState(session: ExplanationSession): SaveState {
  const { save } = useSessionState(session);
  const { phraseLimit } = useAppSelector(selectLimits);
  return save.status === 'limitReached' && save.phraseCount < phraseLimit
    ? { status: 'idle' }
    : save;
}

export function SaveButton({ session }: { session: ExplanationSession }) {
  const { labels } = useLocalization();
  const dispatch = useAppDispatch();
  const { status } = useSaveState(session);
  const isSaved = isSavedStatus(status);
  const label = isSaved || status === 'saving' ? labels[status] : labels.savePhrase;
  useAnnouncement(isSaved && label);

  async function savePhrase() {
    await session.savePhrase();
    const { Success, Error } = NotificationFeedbackType;
    void notificationAsync(isSavedStatus(session.getState().save.status) ? Success : Error);
    await dispatch(reloadRecords());
  }

  return (
    <Button
      variant={isSaved ? 'card' : 'filled'}
      icon={isSaved ? 'check' : 'bookmark'}
      isLarge
      isBusy={status === 'saving'}
      isDisabled={status === 'limitReached'}
      label={label}
      onPress={savePhrase}
      style={GROW_STYLE}
    />
  );
}

export function SaveNotice({ session }: { session: ExplanationSession }) {
  const { t, labels } = useLocalization();
  const save = useSaveState(session);
  const isOwned = useAppSelector(selectIsOwned);
  if (save.status === 'failed') {
    return <Notice title={labels.saveFailed} message={t('errors.write')} />;
  }
  if (save.status !== 'limitReached') return null;
  return (
    <Notice
      title={labels.limitReached}
      message={t('common.usage', { used: save.phraseCount, limit: save.phraseLimit })}
    >
      {!isOwned && <UpgradeButton style={GROW_STYLE} />}
      <Button
        variant="card"
        label={labels.deleteOldPhrases}
        onPress={() => router.dismissTo('/phrases')}
        style={GROW_STYLE}
      />
    </Notice>
  );
}
