import { memo } from 'react';

import type { UnknownWord } from '../../../core/records/unknown-words';
import { createSelection } from '../../../engine/text/selection';
import { DeletableRow } from '../../components/deletable-row';
import { Chevron } from '../../components/row';
import type { ListPosition } from '../../components/section';
import { Tag } from '../../components/tag';
import { Text } from '../../components/text';
import { useDateFormat } from '../../i18n/use-date-format';
import { useLocalization } from '../../i18n/use-localization';
import { useAppDispatch } from '../../store/hooks';
import { removeUnknownWords } from '../../store/records-thunks';
import { useIsLargeText } from '../../theme';
import { useOpenExplanation } from '../explanation/use-open-explanation';

type UnknownWordRowProps = UnknownWord & ListPosition;

export const UnknownWordRow = memo(function UnknownWordRow({
  word,
  count,
  lastSeenAt,
  ...position
}: UnknownWordRowProps) {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const openExplanation = useOpenExplanation();
  const isLargeText = useIsLargeText();
  const lastSeen = useDateFormat().formatDayAndTime(lastSeenAt);
  const lookupCount = t('unknownWords.lookupCount', { count });
  return (
    <DeletableRow
      {...position}
      thai={word}
      accessory={
        <>
          {!isLargeText && <Tag>{lookupCount}</Tag>}
          <Chevron />
        </>
      }
      onPress={() => openExplanation({ selection: createSelection(word), isNewLookup: false })}
      onDelete={() => dispatch(removeUnknownWords([word]))}
    >
      <Text variant="footnote" color="secondaryText">
        {isLargeText ? `${lookupCount}\n${lastSeen}` : lastSeen}
      </Text>
    </DeletableRow>
  );
});
