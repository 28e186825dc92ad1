import { Pressable, StyleSheet, View } from 'react-native';

import type { MeaningView, RelatedWordView, SenseView } from '../../../core/explanation/view-model';
import { Icon } from '../../components/icon';
import { Chevron, PressableRow } from '../../components/row';
import { Card } from '../../components/section';
import { Tag } from '../../components/tag';
import { Text, type TextProps } from '../../components/text';
import { ThaiButtonElement, UNGROUPED_PRESSABLE_PROPS } from '../../components/thai-button-element';
import { WrappingRow } from '../../components/wrapping-row';
import { useLocalization } from '../../i18n/use-localization';
import { useAppSelector } from '../../store/hooks';
import { selectLanguage } from '../../store/selectors';
import { MIN_TOUCH_SIZE, PRESSED_STYLE } from '../../theme';
import { IpaText } from '../explanation/ipa-text';

interface EntryLinkProps {
  openEntry(entryId: number): void;
}

function Meaning({ meaning, variant }: { meaning: MeaningView; variant: TextProps['variant'] }) {
  return (
    <View style={styles.shrinkable}>
      <Text variant={variant} language={meaning.language}>
        {meaning.text}
      </Text>
      {meaning.note && (
        <Text variant="caption" color="secondaryText">
          {meaning.note}
        </Text>
      )}
    </View>
  );
}

export function Sense({ sense, openEntry }: { sense: SenseView } & EntryLinkProps) {
  const { labels } = useLocalization();
  const language = useAppSelector(selectLanguage);
  const tags = [sense.partOfSpeech, sense.register].filter(Boolean);
  return (
    <Card style={styles.sense}>
      {sense.isInContext && (
        <View style={styles.contextLabel}>
          <Icon name="checkCircle" size={15} color="success" />
          <Text variant="footnote" color="success" style={styles.shrinkable}>
            {labels.inThisSentence}
          </Text>
        </View>
      )}
      <WrappingRow>
        {tags.map((tag) => (
          <Tag key={tag} language={language}>
            {tag}
          </Tag>
        ))}
        <Meaning meaning={sense.meaning} variant="headline" />
        {sense.syllables && <IpaText syllables={sense.syllables} />}
      </WrappingRow>
      {sense.standardForm && (
        <WrappingRow>
          <Text variant="callout" color="secondaryText">
            {labels.standardForm}
          </Text>
          <Text variant="thaiRow" language="th">
            {sense.standardForm}
          </Text>
        </WrappingRow>
      )}
      {sense.classifiers.length > 0 && (
        <WrappingRow>
          <Text variant="callout" color="secondaryText">
            {labels.classifier}
          </Text>
          {sense.classifiers.map(({ entryId, thai, syllables }) => (
            <Pressable
              key={entryId}
              role="button"
              aria-label={thai}
              accessibilityLanguage="th"
              onPress={() => openEntry(entryId)}
              style={({ pressed }) => [styles.classifier, pressed && PRESSED_STYLE]}
            >
              <Text variant="thaiRow" language="th" color="accent">
                {thai}
              </Text>
              <IpaText syllables={syllables} />
            </Pressable>
          ))}
        </WrappingRow>
      )}
    </Card>
  );
}

export function PartRow({ part, openEntry }: { part: RelatedWordView } & EntryLinkProps) {
  return (
    <PressableRow {...UNGROUPED_PRESSABLE_PROPS} onPress={() => openEntry(part.entryId)}>
      <ThaiButtonElement thai={part.thai} style={styles.partWord}>
        <Text variant="thaiRow" language="th">
          {part.thai}
        </Text>
        <IpaText syllables={part.syllables} />
      </ThaiButtonElement>
      <View style={styles.partMeaning}>
        <Meaning meaning={part.meaning} variant="callout" />
      </View>
      <Chevron />
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  sense: { gap: 6, paddingVertical: 14 },
  contextLabel: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  shrinkable: { flexShrink: 1 },
  classifier: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignContent: 'center',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -6,
  },
  partWord: { minWidth: 88, maxWidth: '50%' },
  partMeaning: { flex: 1 },
});
