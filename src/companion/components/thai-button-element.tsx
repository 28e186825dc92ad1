import { View, type ViewProps } from 'react-native';

/** For a Pressable whose VoiceOver element is a ThaiButtonElement inside it. */
export const UNGROUPED_PRESSABLE_PROPS = {
  accessible: false,
  role: undefined,
  tabIndex: -1,
} as const;

/**
 * The Thai part of a pressable row or chip. VoiceOver speaks one element in one language, so the
 * Thai text is the button, and the meaning beside it is an element of its own.
 */
export function ThaiButtonElement({ thai, ...props }: ViewProps & { thai: string }) {
  return <View accessible role="button" aria-label={thai} accessibilityLanguage="th" {...props} />;
}
