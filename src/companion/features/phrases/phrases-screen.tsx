import { useFocusEffect } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { findCodePointsEnd } from '../../../engine/text/selection';
import { EmptyState } from '../../components/empty-state';
import { Notice } from '../../components/notice';
import { TrySentenceButton, UpgradeButton } from '../../components/navigation-buttons';
import { RecordList } from '../../components/record-list';
import { useLocalization } from '../../i18n/use-localization';
import { useAppSelector } from '../../store/hooks';
import { selectIsOwned, selectLimits, selectPhrases } from '../../store/selectors';
import { PhraseRow } from './phrase-row';
import { indexPhrases, searchPhrases } from './phrase-search';
import { PhrasesHeader } from './phrases-header';
import { UndoBar } from './undo-bar';

/** In code points. */
const MAX_QUOTED_LENGTH = 40;

function shortenQuery(query: string): string {
  const end = findCodePointsEnd(query, MAX_QUOTED_LENGTH);
  return end < query.length ? `${query.slice(0, end)}…` : query;
}

function LimitNotice({ used, limit }: { used: number; limit: number }) {
  const { t, labels } = useLocalization();
  const isOwned = useAppSelector(selectIsOwned);
  if (used < limit) return null;
  if (isOwned) return <Notice title={labels.limitReached} message={t('phrases.fullUpgraded')} />;
  const isOverLimit = used > limit;
  return (
    <Notice
      title={isOverLimit ? t('common.overLimit') : labels.limitReached}
      message={isOverLimit ? t('phrases.overLimit', { limit }) : t('phrases.full')}
    >
      <UpgradeButton />
    </Notice>
  );
}

export function PhrasesScreen() {
  const { t, machineLabel } = useLocalization();
  const phrases = useAppSelector(selectPhrases);
  const deletedPhrase = useAppSelector((state) => state.records.deletedPhrase);
  const usage = { used: phrases.length, limit: useAppSelector(selectLimits).phraseLimit };
  const hasPhrases = phrases.length > 0;

  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery).trim();
  const results = useMemo(() => searchPhrases(phrases, query), [phrases, query]);
  // Native tabs mount at launch, which must not wait for the index.
  useFocusEffect(useCallback(() => void indexPhrases(phrases), [phrases]));

  const emptyState = hasPhrases ? (
    <EmptyState
      icon="search"
      title={t('phrases.noResultsTitle')}
      message={t('phrases.noResults', { query: shortenQuery(query) })}
    />
  ) : (
    <EmptyState icon="bookmark" title={t('phrases.emptyTitle')} message={t('phrases.empty')}>
      <TrySentenceButton />
    </EmptyState>
  );
  return (
    <>
      <PhrasesHeader hasPhrases={hasPhrases} onChangeQuery={setTypedQuery} />
      <RecordList
        items={results}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <PhraseRow phrase={item} isFirst={index === 0} isLast={index === results.length - 1} />
        )}
        title={query ? t('phrases.resultCount', { count: results.length }) : t('phrases.header')}
        usage={usage}
        header={!query && <LimitNotice {...usage} />}
        caption={
          results.some(({ translation }) => translation) && machineLabel.replace('\n', ' · ')
        }
        emptyState={emptyState}
      />
      {deletedPhrase && <UndoBar phrase={deletedPhrase} />}
    </>
  );
}
