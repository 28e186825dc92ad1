import type { NativeStackHeaderItemButton } from 'expo-router';

import { type IconName, SYMBOLS } from '../components/icon';

/** A native navigation bar button. With `icon`, only VoiceOver uses `label`. */
export function createBarButton(
  label: string,
  onPress: () => void,
  icon?: IconName,
): NativeStackHeaderItemButton {
  return {
    type: 'button',
    label,
    accessibilityLabel: label,
    icon: icon && { type: 'sfSymbol', name: SYMBOLS[icon].ios },
    onPress,
  };
}
