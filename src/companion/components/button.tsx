import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE, PRESSED_STYLE, useTheme } from '../theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useThrottledPress } from './use-throttled-press';

/** A bar of buttons must leave room for the content at the largest text size. */
const MAX_LABEL_SCALE = 1.8;

/** Below this window width, labels fit on one line only without their icons. */
const NARROW_WINDOW_WIDTH = 375;

const VARIANTS = {
  filled: { background: 'accent', foreground: 'textOnAccent' },
  tinted: { background: 'accentBackground', foreground: 'accent' },
  card: { background: 'card', foreground: 'accent' },
  plain: { background: null, foreground: 'accent' },
  destructive: { background: 'card', foreground: 'destructive' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows only the icon. `label` is still read by VoiceOver. */
  isIconOnly?: boolean;
  isLarge?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const {
    label,
    onPress,
    variant = 'filled',
    icon,
    isIconOnly,
    isLarge,
    isBusy,
    isDisabled,
  } = props;
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const handlePress = useThrottledPress(onPress);
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const hasRoomForIcon = !isBusy && (isIconOnly || !isNarrow);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.button,
        background && { backgroundColor: colors[background] },
        isLarge && styles.large,
        isIconOnly && styles.iconOnly,
        isDisabled && styles.disabled,
        pressed && PRESSED_STYLE,
        props.style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && hasRoomForIcon && (
        <Icon name={icon} color={foreground} size={isIconOnly ? 22 : 18} />
      )}
      {!isIconOnly && (
        <Text
          variant="headline"
          color={foreground}
          isCentered
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={[styles.label, !isLarge && styles.regularLabel]}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 96,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: 26,
  },
  large: { minHeight: 50, paddingHorizontal: 12 },
  iconOnly: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 0, paddingVertical: 0 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  regularLabel: { fontSize: 15 },
});
