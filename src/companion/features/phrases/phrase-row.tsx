import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Phrase } from '../../../core/records/phrases';
import { DeletableRow } from '../../components/deletable-row';
import { Icon } from '../../components/icon';
import type { ListPosition } from '../../components/section';
import { Text } from '../../components/text';
import { useDateFormat } from '../../i18n/use-date-format';
import { useLocalization } from '../../i18n/use-localization';
import { useAppDispatch } from '../../store/hooks';
import { removePhrase } from '../../store/records-thunks';
import { useIsLargeText } from '../../theme';

type PhraseRowProps = ListPosition & { phrase: Phrase };

export const PhraseRow = memo(function PhraseRow({ phrase, ...position }: PhraseRowProps) {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();
  const day = useDateFormat().formatDay(phrase.createdAt);
  const translation = phrase.translation || t('phrases.noTranslation');
  return (
    <DeletableRow
      {...position}
      thai={phrase.thai}
      onPress={() => router.navigate({ pathname: '/phrase/[id]', params: { id: phrase.id } })}
      onDelete={() => dispatch(removePhrase(phrase))}
    >
      <View style={!isLargeText && styles.line}>
        <Text
          variant="callout"
          color="secondaryText"
          language={phrase.translation ? phrase.lang : undefined}
          numberOfLines={isLargeText ? 3 : 1}
          style={!isLargeText && styles.fill}
        >
          {translation}
        </Text>
        {phrase.note !== '' && (
          <View accessible role="img" aria-label={t('phrase.note')}>
            <Icon name="note" size={14} />
          </View>
        )}
        <Text variant="footnote" color="secondaryText">
          {day}
        </Text>
      </View>
    </DeletableRow>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
