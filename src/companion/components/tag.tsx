import { View } from 'react-native';

import { createStylesHook } from '../theme';
import { Text, type TextProps } from './text';

/** A short label on a tinted background. */
export function Tag(props: Pick<TextProps, 'language' | 'children'>) {
  return (
    <View style={useStyles().tag}>
      <Text variant="label" color="accent" {...props} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: 9,
    backgroundColor: colors.accentBackground,
  },
}));
