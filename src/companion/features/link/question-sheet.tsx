import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppContext } from '../../app-context';
import { Button } from '../../components/button';
import { IconTile } from '../../components/icon';
import { Screen } from '../../components/screen';
import { Card } from '../../components/section';
import { Text } from '../../components/text';
import { useLocalization } from '../../i18n/use-localization';
import { useAppDispatch } from '../../store/hooks';
import { runWithRetry } from '../../store/run-with-retry';

/** iOS ignores a presentation that starts while this sheet is still sliding in. */
const SHEET_TRANSITION_MS = 600;

/** Shows the panel's AI question, and opens the share sheet with it once. */
export function QuestionSheet({ question }: { question: string }) {
  const { t } = useLocalization();
  const { sharing } = useAppContext();
  const dispatch = useAppDispatch();
  const shareQuestion = useCallback(
    () => dispatch(runWithRetry('share', () => sharing.shareText(question))),
    [dispatch, sharing, question],
  );

  useEffect(() => {
    const timer = setTimeout(shareQuestion, SHEET_TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [shareQuestion]);

  return (
    <Screen
      footer={<Button isLarge icon="share" label={t('link.chooseApp')} onPress={shareQuestion} />}
    >
      <View style={styles.heading}>
        <IconTile name="upgrade" size={40} />
        <Text role="heading" variant="title" isCentered>
          {t('link.askTitle')}
        </Text>
        <Text variant="callout" color="secondaryText" isCentered>
          {t('link.askMessage')}
        </Text>
      </View>
      <Card>
        <Text selectable style={styles.question}>
          {question}
        </Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 8 },
  question: { lineHeight: 27 },
});
