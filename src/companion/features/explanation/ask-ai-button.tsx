import { createAiQuestion } from '../../../core/i18n/labels';
import { useAppContext } from '../../app-context';
import { Button } from '../../components/button';
import { GROW_STYLE } from '../../components/wrapping-row';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { runWithRetry } from '../../store/run-with-retry';
import { selectLanguage } from '../../store/selectors';

/** Opens the share sheet with a question about `text`, in the explanation language. */
export function AskAiButton({ text, label }: { text: string; label: string }) {
  const { sharing } = useAppContext();
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);
  const shareQuestion = () => sharing.shareText(createAiQuestion(text, language));
  return (
    <Button
      variant="tinted"
      icon="share"
      isLarge
      label={label}
      onPress={() => dispatch(runWithRetry('share', shareQuestion))}
      style={GROW_STYLE}
    />
  );
}
