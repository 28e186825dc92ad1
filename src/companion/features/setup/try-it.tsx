import { getStringAsync } from 'expo-clipboard';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { Keyboard, Pressable, TextInput, View } from 'react-native';

import {
  createSelection,
  findCodePointsEnd,
  hasThaiText,
  MAX_SELECTION_LENGTH,
} from '../../../engine/text/selection';
import { Button } from '../../components/button';
import { useAnnouncement } from '../../components/use-announcement';
import { Card, Section } from '../../components/section';
import { Text } from '../../components/text';
import { WrappingRow } from '../../components/wrapping-row';
import { useLocalization } from '../../i18n/use-localization';
import {
  createStylesHook,
  MIN_TOUCH_SIZE,
  PRESSED_STYLE,
  TEXT_VARIANTS,
  THAI_FONT_FAMILY,
  useTheme,
} from '../../theme';
import { useOpenExplanation } from '../explanation/use-open-explanation';

const SAMPLES = [
  { name: 'news', text: 'ปีนี้ชาวสวนส่งออกทุเรียนได้มากกว่าปีที่แล้ว' },
  { name: 'chat', text: 'พรุ่งนี้ว่างไหม ไปกินข้าวด้วยกันนะ' },
  { name: 'recipe', text: 'ใส่น้ำปลาสองช้อนโต๊ะ แล้วคนให้เข้ากัน' },
  { name: 'travel', text: 'เรือเที่ยวสุดท้ายออกกี่โมงครับ' },
] as const;

/**
 * In code points. Laying out a pasted document would freeze the field. The limit is above that of
 * a selection, so the explanation still says that it was shortened.
 */
const MAX_TEXT_LENGTH = 2 * MAX_SELECTION_LENGTH;

/** Returns the ref of the field, which takes the focus when "Try a sentence" opens this tab. */
function useRequestedFocus() {
  const inputRef = useRef<TextInput>(null);
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  useFocusEffect(
    useCallback(() => {
      if (focus !== 'tryIt') return;
      inputRef.current?.focus();
      router.setParams({ focus: undefined });
    }, [focus]),
  );
  return inputRef;
}

export function TryIt() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useLocalization();
  const openExplanation = useOpenExplanation();
  const inputRef = useRequestedFocus();
  const [text, setText] = useState('');
  const [error, setError] = useState<'noThai' | 'nothingToPaste' | null>(null);
  const errorText = error !== null && t(`tryIt.${error}`);
  useAnnouncement(errorText);

  function changeText(newText: string) {
    setText(newText.slice(0, findCodePointsEnd(newText, MAX_TEXT_LENGTH)));
    setError(null);
  }

  async function pasteText() {
    const pastedText = (await getStringAsync().catch(() => '')).trim();
    if (pastedText) changeText(pastedText);
    else setError('nothingToPaste');
  }

  function explainText() {
    const selection = createSelection(text);
    if (!hasThaiText(selection.text)) return setError('noThai');
    Keyboard.dismiss();
    openExplanation({ selection, isNewLookup: true });
  }

  return (
    <Section title={t('tryIt.title')}>
      <Card>
        <TextInput
          aria-label={t('tryIt.title')}
          ref={inputRef}
          multiline
          // In code units, of which a code point has at most two.
          maxLength={2 * MAX_TEXT_LENGTH}
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="go"
          submitBehavior="blurAndSubmit"
          placeholder={t('tryIt.placeholder')}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={explainText}
          style={[styles.input, text !== '' && styles.thaiInput]}
        />
        {errorText && (
          <Text role="alert" variant="footnote" color="destructive">
            {errorText}
          </Text>
        )}
        <WrappingRow>
          {text === '' ? (
            <Button variant="tinted" icon="paste" label={t('tryIt.paste')} onPress={pasteText} />
          ) : (
            <Button
              variant="tinted"
              icon="close"
              label={t('tryIt.clear')}
              onPress={() => changeText('')}
            />
          )}
          <Button label={t('tryIt.explain')} onPress={explainText} style={styles.explainButton} />
        </WrappingRow>
      </Card>
      <View style={styles.samples}>
        {SAMPLES.map((sample) => (
          <Pressable
            key={sample.name}
            role="button"
            aria-label={t('tryIt.sampleLabel', { name: t(`tryIt.${sample.name}`) })}
            onPress={() => changeText(sample.text)}
            style={({ pressed }) => [
              styles.sample,
              sample.text === text && styles.selectedSample,
              pressed && PRESSED_STYLE,
            ]}
          >
            <Text variant="label" color="accent" isCentered>
              {t(`tryIt.${sample.name}`)}
            </Text>
          </Pressable>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: { ...TEXT_VARIANTS.body, minHeight: 62, maxHeight: 190, padding: 0, color: colors.text },
  thaiInput: { ...TEXT_VARIANTS.thaiRow, fontFamily: THAI_FONT_FAMILY },
  explainButton: { marginLeft: 'auto' },
  samples: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 8 },
  sample: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.card,
  },
  selectedSample: { backgroundColor: colors.accentBackground },
}));
