import { Screen } from '../../components/screen';
import { WrappingRow } from '../../components/wrapping-row';
import { useLocalization } from '../../i18n/use-localization';
import { InvalidLinkScreen } from '../link/invalid-link-screen';
import { AskAiButton } from './ask-ai-button';
import { SentenceCard } from './sentence-card';
import { SaveButton, SaveNotice } from './save-controls';
import {
  type SessionProps,
  useRouteSession,
  useSessionLifecycle,
  useSessionState,
} from './use-session';
import { WordsAndGrammar } from './words-and-grammar';

function Explanation(props: SessionProps) {
  const { labels } = useLocalization();
  const { view } = useSessionState(props.session);
  useSessionLifecycle(props);

  const footer = view && (
    <>
      <SaveNotice session={props.session} />
      <WrappingRow>
        <SaveButton session={props.session} />
        <AskAiButton text={view.selection.text} label={labels.askAi} />
      </WrappingRow>
    </>
  );
  return (
    <Screen footer={footer}>
      <SentenceCard session={props.session} />
      <WordsAndGrammar {...props} />
    </Screen>
  );
}

export function ExplanationScreen() {
  const props = useRouteSession();
  return props ? <Explanation key={props.sessionId} {...props} /> : <InvalidLinkScreen />;
}
