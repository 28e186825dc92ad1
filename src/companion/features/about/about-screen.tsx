import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { StyleSheet, View } from 'react-native';

import { dictionaryStatistics } from '../../adapters/bundled-dictionary';
import { AppIcon, Icon } from '../../components/icon';
import { Row } from '../../components/row';
import { Screen } from '../../components/screen';
import { Card, RowGroup, Section } from '../../components/section';
import { Text } from '../../components/text';
import { useLocalization } from '../../i18n/use-localization';
import { GOOGLE_DISCLAIMER, GOOGLE_TRANSLATE_URL, LICENSES } from './legal-notices';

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
          <Row
            title={t('about.coreWords')}
            value={dictionaryStatistics.coreEntryCount.toLocaleString(language)}
          />
          <Row
            title={t('about.newsWords')}
            value={dictionaryStatistics.newsEntryCount.toLocaleString(language)}
          />
        </RowGroup>
      </Section>
      <Section title={t('about.translation')}>
        <RowGroup>
          <Row
            role="link"
            title={labels.googleAttribution}
            color="accent"
            accessory={<Icon name="link" />}
            onPress={() => openURL(GOOGLE_TRANSLATE_URL)}
          />
          <Card>
            <Text variant="caption" color="secondaryText" language="en">
              {GOOGLE_DISCLAIMER}
            </Text>
          </Card>
        </RowGroup>
      </Section>
      <Section title={t('about.licenses')}>
        <RowGroup>
          {LICENSES.map(({ license, components }) => (
            <Row key={license} title={license} titleVariant="headline" subtitle={components} />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center' }, name: { marginTop: 12 } });
