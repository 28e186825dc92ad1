import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';
import { useLocalization } from '../../i18n/use-localization';
import { closeScreen } from '../../navigation/close-screen';

export function InvalidLinkScreen({ status = 'invalid' }: { status?: 'invalid' | 'expired' }) {
  const { t } = useLocalization();
  return (
    <Screen>
      <EmptyState
        icon={status === 'expired' ? 'clock' : 'link'}
        title={t(`link.${status}Title`)}
        message={t(`link.${status}`)}
      >
        <Button variant="tinted" label={t('common.done')} onPress={closeScreen} />
      </EmptyState>
    </Screen>
  );
}
