import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useAppContext } from '../../app-context';
import { Card } from '../../components/section';
import { Text } from '../../components/text';
import { useLocalization } from '../../i18n/use-localization';
import { createStylesHook, SCREEN_MARGIN, useIsLargeText } from '../../theme';
import {
  AccessIllustration,
  EnableIllustration,
  OpenIllustration,
  SelectIllustration,
} from './step-illustrations';

const MAX_CARD_WIDTH = 288;
/** The part of the window that shows the margin and the edge of the next card. */
const RESERVED_WIDTH = 64;
const CARD_GAP = 10;
/** From this width the four cards form a grid. */
const GRID_WINDOW_WIDTH = 600;
/** This version moved Safari's settings under Apps. */
const APPS_SETTINGS_VERSION = 18;

function useSteps() {
  const { t } = useLocalization();
  const { systemVersion } = useAppContext().extensionStatus;
  const path =
    parseInt(systemVersion, 10) >= APPS_SETTINGS_VERSION ? t('setup.path') : t('setup.legacyPath');
  return [
    { title: t('setup.openTitle'), detail: path, Illustration: OpenIllustration },
    {
      title: t('setup.enableTitle'),
      detail: t('setup.enableDetail'),
      Illustration: EnableIllustration,
    },
    {
      title: t('setup.accessTitle'),
      detail: t('setup.accessDetail'),
      Illustration: AccessIllustration,
    },
    {
      title: t('setup.selectTitle'),
      detail: t('setup.selectDetail'),
      Illustration: SelectIllustration,
    },
  ];
}

export function StepCards() {
  const styles = useStyles();
  const { t } = useLocalization();
  const isLargeText = useIsLargeText();
  const windowWidth = useWindowDimensions().width;
  const isWide = windowWidth >= GRID_WINDOW_WIDTH;
  const width = Math.min(MAX_CARD_WIDTH, windowWidth - RESERVED_WIDTH);
  const isCarousel = !isWide && !isLargeText;
  const widthStyle = isLargeText ? styles.fullWidth : isWide ? styles.halfWidth : { width };

  const cards = useSteps().map(({ title, detail, Illustration }, index) => (
    <Card
      key={title}
      accessible
      role="group"
      aria-label={[t('setup.stepLabel', { number: index + 1 }), title, detail].join('. ')}
      style={[styles.card, widthStyle]}
    >
      <View aria-hidden style={styles.illustration}>
        <Illustration />
      </View>
      <View style={styles.caption}>
        <View style={styles.badge}>
          <Text variant="label" color="accent" allowFontScaling={false}>
            {index + 1}
          </Text>
        </View>
        <View style={styles.texts}>
          <Text variant="headline">{title}</Text>
          <Text variant="footnote" color="secondaryText">
            {detail}
          </Text>
        </View>
      </View>
    </Card>
  ));

  if (!isCarousel) return <View style={styles.grid}>{cards}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + CARD_GAP}
      decelerationRate="fast"
      style={styles.carousel}
      contentContainerStyle={styles.carouselContent}
    >
      {cards}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  carousel: { marginHorizontal: -SCREEN_MARGIN },
  carouselContent: { paddingHorizontal: SCREEN_MARGIN, gap: CARD_GAP },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  card: { padding: 12 },
  halfWidth: { flexBasis: '45%', flexGrow: 1 },
  fullWidth: { width: '100%' },
  illustration: {
    height: 96,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 12,
    backgroundColor: colors.accentBackground,
  },
  caption: { flexDirection: 'row', gap: 8 },
  badge: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentBackground,
  },
  texts: { flex: 1, gap: 2, paddingTop: 1 },
}));
