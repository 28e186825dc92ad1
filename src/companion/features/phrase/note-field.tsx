import { TextInput, View } from 'react-native';

import { MAX_NOTE_LENGTH } from '../../../core/records/phrases';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { Card, Section } from '../../components/section';
import { UsageCounter } from '../../components/usage-counter';
import { useLocalization } from '../../i18n/use-localization';
import { createStylesHook, TEXT_VARIANTS, useTheme } from '../../theme';
import type { useNote } from './use-note';

export function NoteField({ note, hasFailed, changeNote }: ReturnType<typeof useNote>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t, labels } = useLocalization();
  const length = [...note].length;
  return (
    <Section
      title={t('phrase.note')}
      accessory={<UsageCounter used={length} limit={MAX_NOTE_LENGTH} />}
    >
      <View style={styles.content}>
        <Card>
          <TextInput
            aria-label={t('phrase.note')}
            multiline
            // maxLength counts code units, and the limit counts code points.
            maxLength={MAX_NOTE_LENGTH + note.length - length}
            placeholder={t('phrase.notePlaceholder')}
            placeholderTextColor={colors.secondaryText}
            selectionColor={colors.accent}
            value={note}
            onChangeText={changeNote}
            style={styles.input}
          />
        </Card>
        {hasFailed && (
          <Notice message={t('phrase.noteFailed')}>
            <Button label={labels.retry} onPress={() => changeNote(note)} />
          </Notice>
        )}
      </View>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { gap: 8 },
  input: { ...TEXT_VARIANTS.body, minHeight: 48, maxHeight: 200, padding: 0, color: colors.text },
}));
