import { selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';

import { LANGUAGE_NAMES } from '../../../core/i18n/i18n';
import { isLanguageUnlocked } from '../../../core/records/entitlement';
import { type Language, LANGUAGES } from '../../../engine/language';
import { Icon } from '../../components/icon';
import { Row } from '../../components/row';
import { Screen } from '../../components/screen';
import { Card, RowGroup, Section } from '../../components/section';
import { useLocalization } from '../../i18n/use-localization';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { chooseLanguage } from '../../store/models-thunks';
import { setRequestedLanguage } from '../../store/purchase-slice';
import { selectEntitlement, selectLanguage } from '../../store/selectors';
import { ModelStatus } from '../model/model-status';

function LanguageOption({ language }: { language: Language }) {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const isSelected = useAppSelector(selectLanguage) === language;
  const isLocked = !isLanguageUnlocked(language, useAppSelector(selectEntitlement));
  const localizedName = t(`languages.${language}`);

  function pickLanguage() {
    dispatch(setRequestedLanguage(isLocked ? language : null));
    if (isLocked) return router.navigate('/upgrade');
    void selectionAsync();
    void dispatch(chooseLanguage(language));
  }

  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      aria-label={isLocked ? `${localizedName}, ${t('settings.locked')}` : localizedName}
      title={LANGUAGE_NAMES[language]}
      titleLanguage={language}
      subtitle={localizedName}
      accessory={
        isLocked ? (
          <Icon name="lock" size={18} color="secondaryText" />
        ) : (
          isSelected && <Icon name="check" />
        )
      }
      onPress={pickLanguage}
    />
  );
}

export function LanguageScreen() {
  const { t } = useLocalization();
  return (
    <Screen>
      <Section footer={t('settings.languageFooter')}>
        <RowGroup>
          {LANGUAGES.map((language) => (
            <LanguageOption key={language} language={language} />
          ))}
        </RowGroup>
      </Section>
      <Card>
        <ModelStatus />
      </Card>
    </Screen>
  );
}
