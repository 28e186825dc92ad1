import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { WordDetailView } from '../../../core/explanation/view-model';
import { TONE_CONTOUR_VIEW_BOX, TONE_CONTOURS } from '../../../core/theme';
import { Card } from '../../components/section';
import { Text } from '../../components/text';
import { useAppSelector } from '../../store/hooks';
import { selectLanguage } from '../../store/selectors';
import { useTheme } from '../../theme';

export function ToneContours({ syllables }: Pick<WordDetailView, 'syllables'>) {
  const { toneColors } = useTheme();
  const language = useAppSelector(selectLanguage);
  return (
    <Card style={styles.card}>
      {syllables.map(({ ipa, tone, toneName }, index) => (
        <View key={index} accessible accessibilityLanguage={language} style={styles.syllable}>
          <Svg width={48} height={28} viewBox={TONE_CONTOUR_VIEW_BOX}>
            <Path
              d={TONE_CONTOURS[tone]}
              fill="none"
              stroke={toneColors[tone]}
              strokeWidth={3}
              strokeLinecap="round"
            />
          </Svg>
          <Text variant="title" style={[styles.ipa, { color: toneColors[tone] }]}>
            {ipa}
          </Text>
          <Text variant="footnote" color="secondaryText" language={language}>
            {toneName}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', rowGap: 16 },
  syllable: { alignItems: 'center', gap: 2, minWidth: 60 },
  ipa: { fontWeight: '600' },
});
