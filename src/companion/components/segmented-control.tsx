import { selectionAsync } from 'expo-haptics';
import { Pressable, View } from 'react-native';

import { createStylesHook, PRESSED_STYLE } from '../theme';
import { Text } from './text';

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {segments.map((segment) => (
        <Pressable
          key={segment.value}
          role="radio"
          aria-checked={segment.value === value}
          hitSlop={{ top: 4, bottom: 4 }}
          onPress={() => {
            void selectionAsync();
            onChange(segment.value);
          }}
          style={({ pressed }) => [
            styles.segment,
            segment.value === value && styles.selected,
            pressed && PRESSED_STYLE,
          ]}
        >
          <Text
            variant="label"
            color={segment.value === value ? 'accent' : 'secondaryText'}
            isCentered
          >
            {segment.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', padding: 4, borderRadius: 22, backgroundColor: colors.card },
  segment: {
    flex: 1,
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: 18,
  },
  selected: { backgroundColor: colors.accentBackground },
}));
