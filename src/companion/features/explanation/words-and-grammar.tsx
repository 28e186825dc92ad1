import { router } from 'expo-router';
import { StyleSheet, Text as NativeText } from 'react-native';

import type { GrammarPointView, WordView } from '../../../core/explanation/view-model';
import type { Language } from '../../../engine/language';
import { Card, RowGroup, Section } from '../../components/section';
import { Tag } from '../../components/tag';
import { Text } from '../../components/text';
import { WrappingRow } from '../../components/wrapping-row';
import { useLocalization } from '../../i18n/use-localization';
import { useTheme } from '../../theme';
import { type SessionProps, useSessionState } from './use-session';
import { WordChips } from './word-chips';

function GrammarPoint({ point, language }: { point: GrammarPointView; language: Language }) {
  const keyStyle = { color: useTheme().colors.accent, fontWeight: '700' } as const;
  return (
    <Card style={styles.point}>
      <WrappingRow>
        <Tag language={language}>{point.pattern}</Tag>
        <Text variant="headline" language={language} style={styles.title}>
          {point.title}
        </Text>
      </WrappingRow>
      <Text variant="thaiRow" language="th">
        {point.matchedWords.map(({ text, isKey }, index) => (
          <NativeText key={index} style={isKey && keyStyle}>
            {text}
          </NativeText>
        ))}
      </Text>
      <Text variant="callout" color="secondaryText" language={language}>
        {point.explanation}
      </Text>
    </Card>
  );
}

export function WordsAndGrammar({ sessionId, session }: SessionProps) {
  const { labels, machineLabel } = useLocalization();
  const { view } = useSessionState(session);
  if (!view) return null;

  const hasMachineMeaning = view.items.some(
    (item) => item.kind === 'word' && item.meaning.isMachineTranslated,
  );
  const openWord = ({ tokenIndex }: WordView) =>
    router.navigate({ pathname: '/word', params: { sessionId, tokenIndex } });
  return (
    <>
      <Section title={labels.words} footer={hasMachineMeaning ? machineLabel : undefined}>
        <WordChips view={view} onPressWord={openWord} />
      </Section>
      {view.grammarPoints.length > 0 && (
        <Section title={labels.grammar}>
          <RowGroup>
            {view.grammarPoints.map((point) => (
              <GrammarPoint key={point.ruleId} point={point} language={view.language} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  point: { gap: 6, paddingVertical: 14 },
  title: { flexShrink: 1 },
});
