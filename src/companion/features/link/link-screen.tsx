import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { type DecryptedLink, decryptLinkPayload } from '../../../core/app-links/encryption';
import { useAppContext } from '../../app-context';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';
import { useLocalization } from '../../i18n/use-localization';
import { useOpenExplanation } from '../explanation/use-open-explanation';
import { InvalidLinkScreen } from './invalid-link-screen';
import { QuestionSheet } from './question-sheet';

type LinkState = DecryptedLink | { status: 'loading' } | { status: 'storageFailed' };

function EncryptedLink({ data }: { data: string }) {
  const { t, labels } = useLocalization();
  const { storage, clock } = useAppContext();
  const openExplanation = useOpenExplanation();
  const [link, setLink] = useState<LinkState>({ status: 'loading' });

  const decryptLink = useCallback(() => {
    decryptLinkPayload(storage, data, clock.getDate()).then(setLink, () =>
      setLink({ status: 'storageFailed' }),
    );
  }, [storage, data, clock]);
  useEffect(decryptLink, [decryptLink]);

  useEffect(() => {
    if (link.status !== 'ok' || link.payload.type !== 'explain') return;
    // The panel has already counted this lookup.
    openExplanation({ selection: link.payload.selection, isNewLookup: false }, 'replace');
  }, [link, openExplanation]);

  switch (link.status) {
    case 'loading':
      return null;
    case 'ok':
      return link.payload.type === 'ask' && <QuestionSheet question={link.payload.question} />;
    case 'storageFailed':
      return (
        <Screen>
          <EmptyState icon="warning" title={t('errors.loadTitle')} message={t('errors.load')}>
            <Button label={labels.retry} onPress={decryptLink} />
          </EmptyState>
        </Screen>
      );
    default:
      return <InvalidLinkScreen status={link.status} />;
  }
}

export function LinkScreen() {
  const { data } = useLocalSearchParams<{ data?: string | string[] }>();
  return typeof data === 'string' ? (
    <EncryptedLink key={data} data={data} />
  ) : (
    <InvalidLinkScreen />
  );
}
