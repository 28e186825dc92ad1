import { Pressable, useWindowDimensions, View } from 'react-native';

import type { ExplanationView, WordView } from '../../../core/explanation/view-model';
import { Text } from '../../components/text';
import { ThaiButtonElement, UNGROUPED_PRESSABLE_PROPS } from '../../components/thai-button-element';
import { createStylesHook, PRESSED_STYLE } from '../../theme';
import { IpaText } from './ipa-text';

const MAX_MEANING_WIDTH = 150;

function WordChip({
  word,
  language,
  onPress,
}: {
  word: WordView;
  language: ExplanationView['language'];
  onPress?(): void;
}) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { surface, katakana, syllables, meaning, caption, isEstimated } = word;
  return (
    <Pressable
      {...UNGROUPED_PRESSABLE_PROPS}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        isEstimated && styles.estimated,
        pressed && onPress && PRESSED_STYLE,
      ]}
    >
      <ThaiButtonElement thai={surface} role={onPress && 'button'}>
        {katakana && (
          <Text variant="caption" color="secondaryText" language="ja">
            {katakana}
          </Text>
        )}
        <Text variant="thaiChip" language="th">
          {surface}
        </Text>
        <IpaText syllables={syllables} />
      </ThaiButtonElement>
      <View accessible accessibilityLanguage={language}>
        <Text
          variant="label"
          language={meaning.language}
          style={[styles.meaning, { maxWidth: MAX_MEANING_WIDTH * fontScale }]}
        >
          {meaning.shortText}
        </Text>
        <Text variant="caption" color="secondaryText" language={language}>
          {meaning.note ? `${caption}\n${meaning.note}` : caption}
        </Text>
      </View>
    </Pressable>
  );
}

export function WordChips({
  view,
  onPressWord,
}: {
  view: ExplanationView;
  onPressWord?(word: WordView): void;
}) {
  const styles = useStyles();
  return (
    <View style={styles.chips}>
      {view.items.map((item, index) =>
        item.kind === 'word' ? (
          <WordChip
            key={index}
            word={item}
            language={view.language}
            onPress={onPressWord && (() => onPressWord(item))}
          />
        ) : (
          <Text key={index} color="secondaryText" style={styles.inlineText}>
            {item.text}
          </Text>
        ),
      )}
      <View style={styles.lastLineFiller} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    flexGrow: 1,
    minWidth: 64,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 9,
    borderRadius: 14,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  estimated: {
    borderStyle: 'dashed',
    borderColor: colors.secondaryText,
    backgroundColor: 'transparent',
  },
  meaning: { marginTop: 4 },
  inlineText: { alignSelf: 'center', maxWidth: '100%', paddingHorizontal: 2 },
  // Full lines stretch to the margin. This keeps the chips of the last line at their own width.
  lastLineFiller: { flexGrow: 100, marginLeft: -6 },
}));
