import { router } from 'expo-router';

import { Row } from '../../components/row';
import { Screen } from '../../components/screen';
import { Card, RowGroup, Section } from '../../components/section';
import { StorageNotice } from '../../components/storage-notice';
import { useLocalization } from '../../i18n/use-localization';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deleteModels } from '../../store/models-thunks';
import { restorePurchase } from '../../store/purchase-thunks';
import { selectIsOwned, selectReadyLanguages } from '../../store/selectors';
import { ModelStatus } from '../model/model-status';
import { LanguageRow } from './language-row';
import { ReadingDisplay } from './reading-display';

export function SettingsScreen() {
  const { t, labels } = useLocalization();
  const dispatch = useAppDispatch();
  const isOwned = useAppSelector(selectIsOwned);
  const hasModel = useAppSelector(selectReadyLanguages).length > 0;

  function startRestore() {
    // Upgrade shows the progress and every outcome.
    router.navigate('/upgrade');
    void dispatch(restorePurchase());
  }

  return (
    <Screen>
      <StorageNotice />
      <RowGroup>
        <LanguageRow />
      </RowGroup>
      <ReadingDisplay />
      <RowGroup>
        <Row
          icon="upgrade"
          title={labels.upgrade}
          value={isOwned ? t('upgrade.unlocked') : undefined}
          onPress={() => router.navigate('/upgrade')}
        />
        <Row icon="restore" title={t('upgrade.restore')} accessory={null} onPress={startRestore} />
      </RowGroup>
      <Section title={t('model.title')}>
        <RowGroup>
          <Card>
            <ModelStatus />
          </Card>
          <Row
            icon="trash"
            title={t('model.delete')}
            color={hasModel ? 'destructive' : 'secondaryText'}
            disabled={!hasModel}
            accessory={null}
            onPress={() => dispatch(deleteModels())}
          />
        </RowGroup>
      </Section>
      <RowGroup>
        <Row
          icon="privacy"
          title={t('settings.privacy')}
          onPress={() => router.navigate('/privacy')}
        />
        <Row
          icon="chart"
          title={t('settings.diagnostics')}
          onPress={() => router.navigate('/diagnostics')}
        />
        <Row icon="info" title={t('settings.about')} onPress={() => router.navigate('/about')} />
      </RowGroup>
    </Screen>
  );
}
