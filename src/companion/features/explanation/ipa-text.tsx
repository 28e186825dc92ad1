import { Fragment } from 'react';
import { Text as NativeText } from 'react-native';

import type { SyllableView } from '../../../core/explanation/view-model';
import { Text } from '../../components/text';
import { useTheme } from '../../theme';

/** Each syllable has the color of its tone. */
export function IpaText({ syllables }: { syllables: SyllableView[] }) {
  const { toneColors } = useTheme();
  if (syllables.length === 0) return null;
  return (
    <Text variant="footnote" color="secondaryText">
      {syllables.map(({ separator, ipa, tone }, index) => (
        <Fragment key={index}>
          {separator}
          <NativeText style={{ color: toneColors[tone] }}>{ipa}</NativeText>
        </Fragment>
      ))}
    </Text>
  );
}
