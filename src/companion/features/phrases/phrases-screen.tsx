import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';

import { EmptyState } from '../../components/empty-state';
import { Notice } from '../../components/notice';
import { RecordList, TrySentenceButton, UpgradeButton } from '../../components/record-list';
import { useLocalization } from '../../i18n/use-localization';
import { useAppSelector } from '../../store/hooks';
import { selectIsOwned, selectLimits, selectPhrases } from '../../store/selectors';
import { ExportButton } from './export-button';
import { PhraseRow } from './phrase-row';
import { createSearchIndex, searchPhrases } from './phrase-search';
import { UndoBar } from './undo-bar';

function LimitNotice({ used, limit }: { used: number; limit: number }) {
  const { t, labels } = useLocalization();
  const isOwned = useAppSelector(selectIsOwned);
  if (used < limit) return null;
  if (isOwned) return <Notice title={labels.limitReached} />;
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
  const searchIndex = useMemo(() => createSearchIndex(phrases), [phrases]);
  const results = useMemo(() => searchPhrases(searchIndex, query), [searchIndex, query]);

  const options = useMemo<NativeStackNavigationOptions>(
    () => ({
      headerRight: hasPhrases ? () => <ExportButton /> : undefined,
      headerSearchBarOptions: {
        placeholder: t('phrases.search'),
        placement: 'stacked',
        hideWhenScrolling: false,
        obscureBackground: false,
        autoCapitalize: 'none',
        onChangeText: ({ nativeEvent }) => setTypedQuery(nativeEvent.text),
        onCancelButtonPress: () => setTypedQuery(''),
      },
    }),
    [hasPhrases, t],
  );

  const emptyState = hasPhrases ? (
    <EmptyState
      icon="search"
      title={t('phrases.noResultsTitle')}
      message={t('phrases.noResults', { query })}
    />
  ) : (
    <EmptyState icon="bookmark" title={t('phrases.emptyTitle')} message={t('phrases.empty')}>
      <TrySentenceButton />
    </EmptyState>
  );
  return (
    <>
      <Stack.Screen options={options} />
      <RecordList
        items={results}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <PhraseRow phrase={item} isFirst={index === 0} isLast={index === results.length - 1} />
        )}
        title={query ? t('phrases.resultCount', { count: results.length }) : t('phrases.header')}
        usage={usage}
        header={!query && <LimitNotice {...usage} />}
        footer={results.some(({ translation }) => translation) && machineLabel}
        emptyState={emptyState}
      />
      {deletedPhrase && <UndoBar phrase={deletedPhrase} />}
    </>
  );
}
