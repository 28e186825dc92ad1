import { notificationAsync } from 'expo-haptics';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LANGUAGE_NAMES } from '../../../core/i18n/i18n';
import { FREE_LIMITS, PLUS_LIMITS } from '../../../core/records/entitlement';
import { Button } from '../../components/button';
import { AppIcon, Icon } from '../../components/icon';
import { useAnnouncement } from '../../components/use-announcement';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { type Topic, TopicList } from '../../components/topic-list';
import { useLocalization } from '../../i18n/use-localization';
import { closeScreen } from '../../navigation/close-screen';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { clearFinishedPurchase } from '../../store/purchase-slice';
import { selectIsOwned } from '../../store/selectors';
import { useTheme } from '../../theme';
import { PurchaseControls } from './purchase-controls';

/** Below this window height, a smaller icon leaves room for the benefits above the buttons. */
const SHORT_WINDOW_HEIGHT = 700;

function useBenefits(): Topic[] {
  const { t } = useLocalization();
  return [
    {
      icon: 'globe',
      title: t('upgrade.languages'),
      text: Object.values(LANGUAGE_NAMES).join(', '),
    },
    {
      icon: 'bookmark',
      title: t('upgrade.phrases', { limit: PLUS_LIMITS.phraseLimit }),
      text: t('upgrade.upFrom', { limit: FREE_LIMITS.phraseLimit }),
    },
    {
      icon: 'history',
      title: t('upgrade.unknownWords', { limit: PLUS_LIMITS.unknownWordLimit }),
      text: t('upgrade.upFrom', { limit: FREE_LIMITS.unknownWordLimit }),
    },
  ];
}

export function UpgradeScreen() {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const isOwned = useAppSelector(selectIsOwned);
  const [wasOwned] = useState(isOwned);
  const isNewlyOwned = isOwned && !wasOwned;
  const isCompact = useWindowDimensions().height < SHORT_WINDOW_HEIGHT && !isOwned;

  useAnnouncement(isNewlyOwned && t('upgrade.unlocked'));
  useEffect(() => {
    if (isNewlyOwned) void notificationAsync();
  }, [isNewlyOwned]);
  useEffect(() => () => void dispatch(clearFinishedPurchase()), [dispatch]);

  const footer = isOwned ? (
    <Button isLarge label={t('common.done')} onPress={closeScreen} />
  ) : (
    <PurchaseControls />
  );
  return (
    <>
      <LinearGradient
        colors={[colors.accentBackground, colors.background]}
        style={styles.gradient}
      />
      <Screen footer={footer}>
        <View style={styles.heading}>
          <View style={styles.icon}>
            <AppIcon size={isCompact ? 56 : 88} />
            {isOwned && (
              <View style={[styles.badge, { backgroundColor: colors.success }]}>
                <Icon name="check" color="textOnAccent" />
              </View>
            )}
          </View>
          <Text
            role="heading"
            variant={isCompact ? 'title' : 'largeTitle'}
            isCentered
            maxFontSizeMultiplier={1.8}
          >
            {isOwned ? t('upgrade.unlocked') : t('upgrade.title')}
          </Text>
          <Text color="secondaryText" isCentered>
            {isOwned ? t('upgrade.thanks') : t('upgrade.subtitle')}
          </Text>
        </View>
        <TopicList topics={useBenefits()} />
        {!isOwned && (
          <Text variant="footnote" color="secondaryText" isCentered>
            {t('upgrade.staysFree')}
          </Text>
        )}
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 380 },
  heading: { alignItems: 'center', gap: 6 },
  icon: { marginBottom: 12 },
  badge: { position: 'absolute', right: -10, bottom: -6, padding: 6, borderRadius: 24 },
});
