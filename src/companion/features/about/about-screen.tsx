import Constants from 'expo-constants';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { GOOGLE_DISCLAIMER, GOOGLE_TRANSLATE_URL } from '../../../core/google-attribution';
import { AppIcon } from '../../components/icon';
import { LinkRow, Row } from '../../components/row';
import { Screen } from '../../components/screen';
import { Card, RowGroup, Section } from '../../components/section';
import { Text } from '../../components/text';
import { useLocalization } from '../../i18n/use-localization';
import { dictionaryStatistics } from './dictionary-statistics';

const COUNT_ROWS = [
  ['about.coreWords', dictionaryStatistics.coreEntryCount],
  ['about.newsWords', dictionaryStatistics.newsEntryCount],
  ['about.sevenLanguageWords', dictionaryStatistics.sevenLanguageEntryCount],
] as const;

export function AboutScreen() {
  const { t, labels, language } = useLocalization();
  const version = Constants.expoConfig?.version;
  return (
    <Screen>
      <View style={styles.heading}>
        <AppIcon size={80} />
        <Text variant="title" style={styles.name}>
          Thai Reader
        </Text>
        {version && (
          <Text variant="footnote" color="secondaryText">
            {t('about.version', { version })}
          </Text>
        )}
      </View>
      <Section title={t('about.dictionary')} footer={t('about.dictionaryFooter')}>
        <RowGroup>
          {COUNT_ROWS.map(([labelKey, count]) => (
            <Row key={labelKey} title={t(labelKey)} value={count.toLocaleString(language)} />
          ))}
          <Card>
            <Text variant="callout">{t('about.authorship')}</Text>
          </Card>
        </RowGroup>
      </Section>
      <Section title={t('about.translation')}>
        <RowGroup>
          <LinkRow title={labels.googleAttribution} url={GOOGLE_TRANSLATE_URL} />
          <Card>
            <Text variant="caption" color="secondaryText" language="en">
              {GOOGLE_DISCLAIMER}
            </Text>
          </Card>
        </RowGroup>
      </Section>
      <RowGroup>
        <Row title={t('about.licenses')} onPress={() => router.navigate('/licenses')} />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center' }, name: { marginTop: 12 } });
