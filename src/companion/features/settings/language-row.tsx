import { router } from 'expo-router';

import { LANGUAGE_NAMES } from '../../../core/i18n/i18n';
import { Row } from '../../components/row';
import { useLocalization } from '../../i18n/use-localization';
import { useAppSelector } from '../../store/hooks';
import { selectLanguage } from '../../store/selectors';

/** Shows the explanation language and opens its picker. */
export function LanguageRow() {
  const { t } = useLocalization();
  const language = useAppSelector(selectLanguage);
  return (
    <Row
      icon="globe"
      title={t('settings.language')}
      value={LANGUAGE_NAMES[language]}
      onPress={() => router.navigate('/language')}
    />
  );
}
