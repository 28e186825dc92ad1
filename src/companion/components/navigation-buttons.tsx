import { router } from 'expo-router';
import type { ViewStyle } from 'react-native';

import { useLocalization } from '../i18n/use-localization';
import { Button } from './button';

export function TrySentenceButton() {
  const { t } = useLocalization();
  return (
    <Button
      variant="tinted"
      label={t('common.trySentence')}
      onPress={() => router.navigate({ pathname: '/setup', params: { focus: 'tryIt' } })}
    />
  );
}

export function UpgradeButton({ style }: { style?: ViewStyle }) {
  const { labels } = useLocalization();
  return (
    <Button label={labels.upgrade} onPress={() => router.navigate('/upgrade')} style={style} />
  );
}
