import { View } from 'react-native';

import type { ExplanationSession } from '../../../core/explanation/session';
import { Button } from '../../components/button';
import { Icon } from '../../components/icon';
import { Card } from '../../components/section';
import { Text } from '../../components/text';
import { useLocalization } from '../../i18n/use-localization';
import { createStylesHook } from '../../theme';
import { ModelStatus } from '../model/model-status';
import { useSessionState } from './use-session';

function TranslationContent({ session }: { session: ExplanationSession }) {
  const styles = useStyles();
  const { t, labels, machineLabel } = useLocalization();
  const { translation } = useSessionState(session);

  switch (translation.status) {
    case 'loading':
      return (
        <View accessible role="progressbar" aria-label={labels.translating} style={styles.skeleton}>
          <View style={styles.skeletonLine} />
          <View style={[styles.skeletonLine, styles.shortLine]} />
        </View>
      );
    case 'modelMissing':
      return (
        <>
          <Text variant="callout" color="secondaryText" style={styles.modelMessage}>
            {t('model.needed')}
          </Text>
          <ModelStatus />
        </>
      );
    case 'failed':
      return (
        <View style={styles.failure}>
          <Text role="alert" variant="callout" color="secondaryText" style={styles.failureMessage}>
            {labels.translationFailed}
          </Text>
          <Button variant="tinted" label={labels.retry} onPress={() => session.load()} />
        </View>
      );
    case 'ok':
      return (
        <>
          <Text selectable language={translation.language}>
            {translation.text}
          </Text>
          <Text variant="caption" color="secondaryText">
            {machineLabel}
          </Text>
        </>
      );
  }
}

export function Translation({ session }: { session: ExplanationSession }) {
  const styles = useStyles();
  const { labels } = useLocalization();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon name="translate" size={16} />
        <Text role="heading" variant="label" color="accent" style={styles.title}>
          {labels.referenceTranslation}
        </Text>
      </View>
      <View style={styles.content}>
        <TranslationContent session={session} />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 6, paddingVertical: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  // Reserves two lines and the label, so that the chips stay put when the translation arrives.
  content: { minHeight: 84, gap: 6, justifyContent: 'space-between' },
  skeleton: { gap: 12, paddingTop: 6 },
  skeletonLine: { height: 12, borderRadius: 6, backgroundColor: colors.separator },
  shortLine: { width: '60%' },
  modelMessage: { marginBottom: 6 },
  failure: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  failureMessage: { flexShrink: 1 },
}));
