import { Stack } from 'expo-router';
import { useMemo, useState } from 'react';

import { compareByLastSeen, type UnknownWord } from '../../../core/records/unknown-words';
import { EmptyState } from '../../components/empty-state';
import { Notice } from '../../components/notice';
import { TrySentenceButton, UpgradeButton } from '../../components/navigation-buttons';
import { RecordList } from '../../components/record-list';
import { SegmentedControl } from '../../components/segmented-control';
import { useLocalization } from '../../i18n/use-localization';
import { createBarButton } from '../../navigation/bar-button';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { clearUnknownWords } from '../../store/records-thunks';
import { selectLimits } from '../../store/selectors';
import { UnknownWordRow } from './unknown-word-row';

const COMPARATORS = {
  date: compareByLastSeen,
  count: (left: UnknownWord, right: UnknownWord) =>
    right.count - left.count || compareByLastSeen(left, right),
};

export function UnknownWordsScreen() {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const words = useAppSelector((state) => state.records.unknownWords);
  const limit = useAppSelector(selectLimits).unknownWordLimit;
  const [order, setOrder] = useState<keyof typeof COMPARATORS>('date');
  const sortedWords = useMemo(() => [...words].sort(COMPARATORS[order]), [words, order]);
  const hasWords = words.length > 0;
  const isOverLimit = words.length > limit;

  const clearButton = createBarButton(t('unknownWords.clearAll'), () =>
    dispatch(clearUnknownWords()),
  );
  const header = hasWords && (
    <>
      {isOverLimit && (
        <Notice title={t('common.overLimit')} message={t('unknownWords.overLimit', { limit })}>
          <UpgradeButton />
        </Notice>
      )}
      <SegmentedControl
        segments={[
          { value: 'date', label: t('unknownWords.sortByDate') },
          { value: 'count', label: t('unknownWords.sortByCount') },
        ]}
        value={order}
        onChange={setOrder}
      />
    </>
  );
  return (
    <>
      <Stack.Screen
        options={{ unstable_headerRightItems: () => (hasWords ? [clearButton] : []) }}
      />
      <RecordList
        items={sortedWords}
        keyExtractor={({ word }) => word}
        renderItem={({ item, index }) => (
          <UnknownWordRow {...item} isFirst={index === 0} isLast={index === words.length - 1} />
        )}
        title={t('unknownWords.header')}
        usage={{ used: words.length, limit }}
        header={header}
        footer={!isOverLimit && t('unknownWords.footer')}
        emptyState={
          <EmptyState
            icon="textSearch"
            title={t('unknownWords.emptyTitle')}
            message={t('unknownWords.empty')}
          >
            <TrySentenceButton />
          </EmptyState>
        }
      />
    </>
  );
}
