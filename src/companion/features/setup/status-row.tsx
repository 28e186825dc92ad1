import { View } from 'react-native';

import { useAppContext } from '../../app-context';
import { Button } from '../../components/button';
import { Icon } from '../../components/icon';
import { Card } from '../../components/section';
import { Text } from '../../components/text';
import { GROW_STYLE } from '../../components/wrapping-row';
import { useDateFormat } from '../../i18n/use-date-format';
import { useLocalization } from '../../i18n/use-localization';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { runWithRetry } from '../../store/run-with-retry';
import { createStylesHook } from '../../theme';
import type { ExtensionStatus } from './use-extension-status';

const STATUS_KEYS = {
  notEnabled: ['setup.notEnabled', 'setup.fourSteps'],
  needsAccess: ['setup.notEnabled', 'setup.needsAccess'],
  turnedOff: ['setup.turnedOff', 'setup.turnOnAgain'],
  detected: ['setup.detected', 'setup.lastSeen'],
} as const;

export function OpenSettingsButton({ variant }: { variant: 'filled' | 'tinted' }) {
  const { t } = useLocalization();
  const { extensionStatus } = useAppContext();
  const dispatch = useAppDispatch();
  return (
    <Button
      variant={variant}
      label={t('setup.openSettings')}
      onPress={() => dispatch(runWithRetry('openSettings', () => extensionStatus.openSettings()))}
      style={GROW_STYLE}
    />
  );
}

export function StatusRow({ status }: { status: ExtensionStatus }) {
  const styles = useStyles();
  const { t } = useLocalization();
  const { formatDayAndTime } = useDateFormat();
  const heartbeat = useAppSelector((state) => state.records.heartbeat);
  const isDetected = status === 'detected';
  const [titleKey, detailKey] = STATUS_KEYS[status];

  return (
    <Card style={[styles.card, !isDetected && styles.warning]}>
      <View accessible style={styles.summary}>
        <Icon
          name={isDetected ? 'checkCircle' : 'pending'}
          color={isDetected ? 'success' : 'warningText'}
          size={26}
        />
        <View style={styles.texts}>
          <Text variant="headline" color={isDetected ? 'text' : 'warningText'}>
            {t(titleKey)}
          </Text>
          <Text variant="footnote" color={isDetected ? 'secondaryText' : 'warningText'}>
            {t(detailKey, { time: heartbeat && formatDayAndTime(heartbeat.lastSeenAt) })}
          </Text>
        </View>
      </View>
      {!isDetected && <OpenSettingsButton variant="filled" />}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: 14 },
  warning: { backgroundColor: colors.warningBackground },
  // The button takes the full width only after it has wrapped onto its own line.
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10, flexGrow: 100, flexShrink: 1 },
  texts: { flexShrink: 1 },
}));
