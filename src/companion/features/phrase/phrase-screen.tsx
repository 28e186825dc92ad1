import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { ExplanationSession } from '../../../core/explanation/session';
import type { Phrase } from '../../../core/records/phrases';
import { useAppContext } from '../../app-context';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { WrappingRow } from '../../components/wrapping-row';
import { useDateFormat } from '../../i18n/use-date-format';
import { useLocalization } from '../../i18n/use-localization';
import { closeScreen } from '../../navigation/close-screen';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { removePhrase } from '../../store/records-thunks';
import { selectPhrases } from '../../store/selectors';
import { AskAiButton } from '../explanation/ask-ai-button';
import { SentenceCard } from '../explanation/sentence-card';
import { useSessionLifecycle } from '../explanation/use-session';
import { WordsAndGrammar } from '../explanation/words-and-grammar';
import { NoteField } from './note-field';
import { useNote } from './use-note';

function PhraseDetail({ phrase }: { phrase: Phrase }) {
  const { t } = useLocalization();
  const { formatDayAndTime } = useDateFormat();
  const { backend } = useAppContext();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const noteProps = useNote(phrase);
  const [sessionProps] = useState(() => ({
    sessionId: createUuid(),
    session: new ExplanationSession(backend, {
      selection: { text: phrase.thai, isShortened: false },
      isNewLookup: false,
      savedTranslation: { text: phrase.translation, language: phrase.lang },
    }),
  }));
  useSessionLifecycle(sessionProps);

  async function deletePhrase() {
    // Undo must restore the note as last typed.
    const isDeleted = await dispatch(removePhrase({ ...phrase, note: noteProps.note }));
    // The user may have gone back during the write.
    if (isDeleted && navigation.isFocused()) closeScreen();
  }

  const footer = (
    <WrappingRow>
      <AskAiButton text={phrase.thai} label={t('phrase.share')} />
      <Button
        variant="destructive"
        icon="trash"
        isLarge
        label={t('common.delete')}
        onPress={deletePhrase}
        style={{ paddingHorizontal: 20 }}
      />
    </WrappingRow>
  );
  return (
    <Screen footer={footer}>
      <SentenceCard session={sessionProps.session} />
      <NoteField {...noteProps} />
      <WordsAndGrammar {...sessionProps} />
      <Text variant="footnote" color="secondaryText" isCentered>
        {t('phrase.savedAt', { time: formatDayAndTime(phrase.createdAt) })}
      </Text>
    </Screen>
  );
}

export function PhraseScreen() {
  const { t, labels } = useLocalization();
  const { id } = useLocalSearchParams<{ id: string }>();
  const storedPhrase = useAppSelector((state) =>
    selectPhrases(state).find((item) => item.id === id),
  );
  // A deleted phrase stays on screen during the transition back to the list.
  const [openedPhrase] = useState(storedPhrase);
  const phrase = storedPhrase ?? openedPhrase;
  if (phrase) return <PhraseDetail key={phrase.id} phrase={phrase} />;
  return (
    <Screen>
      <EmptyState icon="bookmark" title={t('phrase.missing')}>
        <Button variant="tinted" label={labels.back} onPress={closeScreen} />
      </EmptyState>
    </Screen>
  );
}
