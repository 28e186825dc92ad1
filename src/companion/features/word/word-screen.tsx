import { Stack, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExplanationSession } from '../../../core/explanation/session';
import type { WordDetailView } from '../../../core/explanation/view-model';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { Screen } from '../../components/screen';
import { RowGroup, Section } from '../../components/section';
import { Text } from '../../components/text';
import { useLocalization } from '../../i18n/use-localization';
import { createBarButton } from '../../navigation/bar-button';
import { SpeakButton } from '../explanation/speak-button';
import { useRouteSession, useSessionState } from '../explanation/use-session';
import { InvalidLinkScreen } from '../link/invalid-link-screen';
import { PartRow, Sense } from './sense';
import { ToneContours } from './tone-contours';

function WordDetail({
  detail,
  openEntry,
}: {
  detail: WordDetailView;
  openEntry(entryId: number): void;
}) {
  const { labels, machineLabel } = useLocalization();
  const hasMachineMeaning = [...detail.senses, ...detail.parts].some(
    ({ meaning }) => meaning.isMachineTranslated,
  );
  return (
    <>
      <View style={styles.heading}>
        {detail.katakana && (
          <Text variant="callout" color="secondaryText" language="ja" isCentered>
            {detail.katakana}
          </Text>
        )}
        <Text
          role="heading"
          selectable
          variant="thaiDetail"
          language="th"
          isCentered
          maxFontSizeMultiplier={1.5}
        >
          {detail.thai}
        </Text>
        <SpeakButton text={detail.speechText} />
      </View>
      {detail.syllables.length > 0 && (
        <Section footer={detail.estimateNote ?? undefined}>
          <ToneContours syllables={detail.syllables} />
        </Section>
      )}
      <Section title={labels.meaning} footer={hasMachineMeaning ? machineLabel : undefined}>
        <RowGroup>
          {detail.senses.map((sense, index) => (
            <Sense key={index} sense={sense} openEntry={openEntry} />
          ))}
        </RowGroup>
      </Section>
      {detail.parts.length > 0 && (
        <Section title={labels.madeOf}>
          <RowGroup>
            {detail.parts.map((part, index) => (
              <PartRow key={index} part={part} openEntry={openEntry} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

function WordSheet({ session, tokenIndex }: { session: ExplanationSession; tokenIndex: number }) {
  const { labels } = useLocalization();
  const { view, details, hasLoadFailed } = useSessionState(session);
  const selection = view?.selection;
  const detail = details.at(-1);

  // A reload of the session, as after a model download, empties `details`.
  useEffect(() => {
    if (selection && details.length === 0) void session.openWord({ selection, tokenIndex });
  }, [session, selection, tokenIndex, details]);

  useEffect(() => () => session.getState().details.forEach(() => session.closeWord()), [session]);

  const leftItems =
    details.length > 1 ? [createBarButton(labels.back, () => session.closeWord(), 'back')] : [];
  return (
    <>
      <Stack.Screen options={{ unstable_headerLeftItems: () => leftItems }} />
      {/* The key scrolls each newly opened word to its top. */}
      <Screen key={details.length}>
        {hasLoadFailed && (
          <Notice message={labels.loadFailed}>
            <Button label={labels.retry} onPress={() => session.load()} />
          </Notice>
        )}
        {detail && (
          <WordDetail detail={detail} openEntry={(entryId) => session.openWord({ entryId })} />
        )}
      </Screen>
    </>
  );
}

export function WordScreen() {
  const session = useRouteSession()?.session;
  const { tokenIndex } = useLocalSearchParams<{ tokenIndex: string }>();
  return session ? (
    <WordSheet session={session} tokenIndex={Number(tokenIndex)} />
  ) : (
    <InvalidLinkScreen />
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center', gap: 2 } });
