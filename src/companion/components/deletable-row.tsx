import { impactAsync } from 'expo-haptics';
import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { Pressable, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useLocalization } from '../i18n/use-localization';
import { createStylesHook, PRESSED_STYLE } from '../theme';
import { Icon } from './icon';
import { PressableRow } from './row';
import { ListCell, type ListPosition } from './section';
import { Text } from './text';
import { ThaiButtonElement, UNGROUPED_PRESSABLE_PROPS } from './thai-button-element';

interface DeletableRowProps extends ListPosition {
  thai: string;
  /** Shown at the trailing edge. `children` are shown under the Thai text. */
  accessory?: ReactNode;
  onPress(): void;
  onDelete(): void;
}

/** As in the system's lists, swiping a row closes the one that was open. */
let openSwipeable: SwipeableMethods | null = null;

function setOpenSwipeable(swipeable: SwipeableMethods | null) {
  if (openSwipeable !== swipeable) openSwipeable?.close();
  openSwipeable = swipeable;
}

/** A row of a virtualized card. Deleting takes a swipe and a tap, or the VoiceOver action. */
export function DeletableRow(props: PropsWithChildren<DeletableRowProps>) {
  const { thai, accessory, isFirst, isLast, onPress, onDelete, children } = props;
  const styles = useStyles();
  const { t } = useLocalization();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);

  function startSwipe() {
    isSwiped.current = true;
    setOpenSwipeable(swipeable.current);
  }

  function deleteRow() {
    void impactAsync();
    swipeable.current?.close();
    onDelete();
  }

  const renderDeleteButton = () => (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={deleteRow}
      style={({ pressed }) => [styles.deleteButton, pressed && PRESSED_STYLE]}
    >
      <Icon name="trash" color="textOnAccent" />
      <Text variant="footnote" color="textOnAccent" maxFontSizeMultiplier={1.5}>
        {t('common.delete')}
      </Text>
    </Pressable>
  );

  return (
    <ListCell isFirst={isFirst} isLast={isLast}>
      <ReanimatedSwipeable
        ref={swipeable}
        overshootRight={false}
        renderRightActions={renderDeleteButton}
        onSwipeableOpenStartDrag={startSwipe}
        onSwipeableClose={() => (isSwiped.current = false)}
      >
        <PressableRow {...UNGROUPED_PRESSABLE_PROPS} onPress={() => !isSwiped.current && onPress()}>
          <View style={styles.texts}>
            <ThaiButtonElement
              thai={thai}
              accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
              onAccessibilityAction={({ nativeEvent }) =>
                nativeEvent.actionName === 'delete' && deleteRow()
              }
            >
              <Text variant="thaiRow" language="th" numberOfLines={2}>
                {thai.replace(/\s+/g, ' ')}
              </Text>
            </ThaiButtonElement>
            {children}
          </View>
          {accessory}
        </PressableRow>
      </ReanimatedSwipeable>
    </ListCell>
  );
}

const useStyles = createStylesHook((colors) => ({
  texts: { flex: 1 },
  deleteButton: {
    minWidth: 84,
    paddingHorizontal: 12,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.destructive,
  },
}));
