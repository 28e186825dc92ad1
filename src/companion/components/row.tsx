import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { type ColorName, createStylesHook, useIsLargeText } from '../theme';
import { Icon, type IconName, IconTile } from './icon';
import { Text, type TextProps } from './text';
import { useThrottledPress } from './use-throttled-press';

type PressableRowProps = Omit<PressableProps, 'style' | 'onPress'> & { onPress(): void };

/** The padded line of a card that highlights while pressed. */
export function PressableRow({ onPress, ...props }: PressableRowProps) {
  const styles = useStyles();
  const handlePress = useThrottledPress(onPress);
  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...props}
    />
  );
}

export const Chevron = () => <Icon name="chevronRight" size={16} color="secondaryText" />;

interface RowProps extends Partial<Omit<PressableRowProps, 'children'>> {
  title: string;
  titleLanguage?: TextProps['language'];
  titleVariant?: TextProps['variant'];
  subtitle?: string;
  value?: string;
  icon?: IconName;
  color?: ColorName;
  /** Replaces the chevron of a row that has `onPress`. */
  accessory?: ReactNode;
}

export function Row(props: RowProps) {
  const {
    title,
    titleLanguage,
    titleVariant,
    subtitle,
    value,
    icon,
    color,
    accessory,
    onPress,
    ...pressableProps
  } = props;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const valueText = value && <Text color="secondaryText">{value}</Text>;
  const content = (
    <>
      {icon && !isLargeText && <IconTile name={icon} size={18} color={color} />}
      <View style={styles.texts}>
        <Text variant={titleVariant} color={color} language={titleLanguage}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="callout" color="secondaryText">
            {subtitle}
          </Text>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {accessory === undefined && onPress ? <Chevron /> : accessory}
    </>
  );
  if (onPress) {
    return (
      <PressableRow {...pressableProps} onPress={onPress}>
        {content}
      </PressableRow>
    );
  }
  // An accessory such as a switch must stay reachable, so it is not grouped with the texts.
  return (
    <View accessible={!accessory} style={styles.row}>
      {content}
    </View>
  );
}

/** Opens `url` in the browser. */
export function LinkRow({ title, url }: { title: string; url: string }) {
  return (
    <Row
      role="link"
      title={title}
      color="accent"
      accessory={<Icon name="externalLink" size={16} />}
      onPress={() => openURL(url)}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 11,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.separator },
  texts: { flex: 1, gap: 1 },
}));
