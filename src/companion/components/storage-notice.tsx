import { useLocalization } from '../i18n/use-localization';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { archiveUnreadableRecords } from '../store/records-thunks';
import { syncStore } from '../store/use-store-sync';
import { Button } from './button';
import { Notice } from './notice';

/** Reports a store or record that cannot be read. Renders nothing otherwise. */
export function StorageNotice() {
  const { t, labels } = useLocalization();
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.records.status);
  const count = useAppSelector((state) => state.records.unreadableKeys.length);

  async function archiveRecords() {
    await dispatch(archiveUnreadableRecords());
    // The entitlement and the ready languages can be derived again.
    await dispatch(syncStore());
  }

  if (status === 'newerFormat') {
    return <Notice title={t('errors.loadTitle')} message={t('errors.newerFormat')} />;
  }
  if (status === 'failed') {
    return (
      <Notice title={t('errors.loadTitle')} message={t('errors.load')}>
        <Button label={labels.retry} onPress={() => dispatch(syncStore())} />
      </Notice>
    );
  }
  if (count === 0) return null;
  return (
    <Notice title={t('errors.unreadableTitle')} message={t('errors.unreadable', { count })}>
      <Button label={t('errors.setAside')} onPress={archiveRecords} />
    </Notice>
  );
}
