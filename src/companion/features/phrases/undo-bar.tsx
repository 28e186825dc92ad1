import { useEffect } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Phrase } from '../../../core/records/phrases';
import { Button } from '../../components/button';
import { useAnnouncement } from '../../components/use-announcement';
import { Text } from '../../components/text';
import { useLocalization } from '../../i18n/use-localization';
import { useAppDispatch } from '../../store/hooks';
import { setDeletedPhrase } from '../../store/records-slice';
import { undoPhraseRemoval } from '../../store/records-thunks';
import { createStylesHook, SCREEN_MARGIN } from '../../theme';

const UNDO_TIMEOUT_MS = 8000;

export function UndoBar({ phrase }: { phrase: Phrase }) {
  const styles = useStyles();
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  // Inside a tab, the bottom inset includes the tab bar.
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(t('phrases.deleted'));

  useEffect(() => {
    const timer = setTimeout(() => dispatch(setDeletedPhrase(null)), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [dispatch, phrase]);

  return (
    // A phrase can be deleted during a search, while the keyboard covers the tab bar.
    <KeyboardStickyView
      testID="undo-bar"
      offset={{ opened: bottom }}
      style={[styles.container, { bottom: bottom + 12 }]}
    >
      <Animated.View entering={FadeInDown} style={styles.bar}>
        <Text variant="callout" color="background" style={styles.message}>
          {t('phrases.deleted')}
        </Text>
        <Button
          variant="tinted"
          label={t('phrases.undo')}
          onPress={() => dispatch(undoPhraseRemoval(phrase))}
        />
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    maxWidth: '100%',
    padding: 6,
    paddingLeft: 20,
    borderRadius: 28,
    backgroundColor: colors.text,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.18)',
  },
  message: { flexShrink: 1 },
}));
