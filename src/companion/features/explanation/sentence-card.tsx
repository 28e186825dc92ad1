import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ExplanationSession } from '../../../core/explanation/session';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { Card, RowGroup } from '../../components/section';
import { Text } from '../../components/text';
import { useLocalization } from '../../i18n/use-localization';
import { useTheme } from '../../theme';
import { SpeakButton } from './speak-button';
import { Translation } from './translation';
import { useSessionState } from './use-session';

/** In code units. A longer selection is set smaller, so that its translation stays in view. */
const SHORT_SELECTION_LENGTH = 30;

/** The selection and its translation, with the notices of a load. */
export function SentenceCard({ session }: { session: ExplanationSession }) {
  const { colors } = useTheme();
  const { labels } = useLocalization();
  const { view, hasLoadFailed, hasHistoryFailed } = useSessionState(session);
  const retryButton = <Button label={labels.retry} onPress={() => session.load()} />;

  if (hasLoadFailed && !view) return <Notice message={labels.loadFailed}>{retryButton}</Notice>;
  if (!view) {
    return (
      <ActivityIndicator aria-label={labels.loading} color={colors.accent} style={styles.spinner} />
    );
  }
  const { text, isShortened } = view.selection;
  return (
    <>
      {isShortened && <Notice kind="info" message={labels.selectionShortened} />}
      {hasLoadFailed && <Notice message={labels.loadFailed}>{retryButton}</Notice>}
      {hasHistoryFailed && <Notice message={labels.historyFailed}>{retryButton}</Notice>}
      <RowGroup>
        <Card style={styles.sentence}>
          <Text
            selectable
            language="th"
            variant={text.length > SHORT_SELECTION_LENGTH ? 'thaiRow' : 'thaiChip'}
            style={styles.thai}
          >
            {text}
          </Text>
          <SpeakButton text={text} isIconOnly />
        </Card>
        <Translation session={session} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { paddingVertical: 64 },
  sentence: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: 12 },
  thai: { flex: 1, alignSelf: 'center' },
});
