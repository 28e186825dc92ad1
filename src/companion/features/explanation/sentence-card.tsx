import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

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

/** In code units. A longer selection, or one with more lines, starts collapsed for the same reason. */
const LONG_SELECTION_LENGTH = 200;
const COLLAPSED_LINE_COUNT = 4;

function SelectionText({ text }: { text: string }) {
  const { labels } = useLocalization();
  const [isCollapsed, setIsCollapsed] = useState(
    text.length > LONG_SELECTION_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT,
  );
  return (
    <Card style={styles.card}>
      <View style={styles.sentence}>
        <Text
          selectable
          language="th"
          variant={text.length > SHORT_SELECTION_LENGTH ? 'thaiRow' : 'thaiChip'}
          numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
          style={styles.thai}
        >
          {text}
        </Text>
        <SpeakButton text={text} isIconOnly />
      </View>
      {isCollapsed && (
        <Button
          variant="plain"
          icon="chevronDown"
          label={labels.showAll}
          onPress={() => setIsCollapsed(false)}
        />
      )}
    </Card>
  );
}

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
        <SelectionText text={text} />
        <Translation session={session} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { paddingVertical: 64 },
  card: { gap: 0, paddingVertical: 12 },
  sentence: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  thai: { flex: 1, alignSelf: 'center' },
});
