import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/icon';
import { Row } from '../../components/row';
import { Screen } from '../../components/screen';
import { Card, RowGroup, Section } from '../../components/section';
import { StorageNotice } from '../../components/storage-notice';
import { useLocalization } from '../../i18n/use-localization';
import { ModelStatus } from '../model/model-status';
import { LanguageRow } from '../settings/language-row';
import { OpenSettingsButton, StatusRow } from './status-row';
import { StepCards } from './step-cards';
import { TryIt } from './try-it';
import { useExtensionStatus } from './use-extension-status';

function CollapsedSteps() {
  const { t } = useLocalization();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.group}>
      <RowGroup>
        <Row
          icon="list"
          title={t('setup.steps')}
          aria-expanded={isExpanded}
          accessory={
            <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={16} color="secondaryText" />
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </RowGroup>
      {isExpanded && <StepCards />}
      {isExpanded && <OpenSettingsButton variant="tinted" />}
    </View>
  );
}

export function SetupScreen() {
  const { t } = useLocalization();
  const status = useExtensionStatus();
  const isDetected = status === 'detected';
  const tryIt = <TryIt key="tryIt" />;
  const translation = (
    <Section key="translation" title={t('model.title')}>
      <RowGroup>
        <LanguageRow />
        <Card>
          <ModelStatus />
        </Card>
      </RowGroup>
    </Section>
  );

  return (
    <Screen>
      <StorageNotice />
      <View style={styles.group}>
        <StatusRow status={status} />
        {!isDetected && <StepCards />}
      </View>
      {/* The keys keep the typed text when the order changes. */}
      {isDetected ? [tryIt, translation] : [translation, tryIt]}
      {isDetected && <CollapsedSteps />}
    </Screen>
  );
}

const styles = StyleSheet.create({ group: { gap: 12 } });
