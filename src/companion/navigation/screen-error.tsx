import type { ErrorBoundaryProps } from 'expo-router';

import { Button } from '../components/button';
import { EmptyState } from '../components/empty-state';
import { Screen } from '../components/screen';
import { useLocalization } from '../i18n/use-localization';

/** Replaces a screen that threw while rendering. Its header and the tabs stay usable. */
export function ScreenError({ retry }: ErrorBoundaryProps) {
  const { t, labels } = useLocalization();
  return (
    <Screen>
      <EmptyState icon="warning" title={t('errors.crashTitle')} message={t('errors.crash')}>
        <Button label={labels.retry} onPress={retry} />
      </EmptyState>
    </Screen>
  );
}
