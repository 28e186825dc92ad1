import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon, Icon } from '../../components/icon';
import { Chevron } from '../../components/row';
import { Separator } from '../../components/section';
import { Text } from '../../components/text';
import { useLocalization } from '../../i18n/use-localization';
import { createStylesHook } from '../../theme';

// Miniatures of system screens. Their text is part of the picture, so it does not scale.

const SYSTEM_GREEN = '#34C759';
const SELECTION_BLUE = '#3B8BFF4D';

function Miniature({ children }: PropsWithChildren) {
  return <View style={useStyles().miniature}>{children}</View>;
}

function MiniatureRow({
  icon,
  label,
  children,
}: PropsWithChildren<{ icon?: ReactNode; label: string }>) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {icon}
      <Text variant="footnote" allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

export function OpenIllustration() {
  const { t } = useLocalization();
  return (
    <Miniature>
      <MiniatureRow icon={<Icon name="safari" />} label="Safari">
        <Chevron />
      </MiniatureRow>
      <Separator />
      <MiniatureRow icon={<Icon name="gear" />} label={t('setup.extensions')}>
        <Chevron />
      </MiniatureRow>
    </Miniature>
  );
}

export function EnableIllustration() {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <Miniature>
      <View style={styles.tallRow}>
        <MiniatureRow icon={<AppIcon size={28} />} label={t('setup.allowExtension')}>
          <View style={styles.switchTrack}>
            <View style={styles.switchThumb} />
          </View>
        </MiniatureRow>
      </View>
    </Miniature>
  );
}

export function AccessIllustration() {
  const { t } = useLocalization();
  return (
    <Miniature>
      <MiniatureRow label={t('setup.ask')} />
      <Separator />
      <MiniatureRow label={t('setup.allow')}>
        <Icon name="check" size={18} />
      </MiniatureRow>
    </Miniature>
  );
}

export function SelectIllustration() {
  const styles = useStyles();
  return (
    <Miniature>
      <View style={styles.page}>
        <Text variant="thaiRow" language="th" allowFontScaling={false} style={styles.selection}>
          วันนี้อากาศดีมาก
        </Text>
        <View style={styles.pill}>
          <Text variant="label" language="th" color="textOnAccent" allowFontScaling={false}>
            ไทย
          </Text>
        </View>
      </View>
    </Miniature>
  );
}

const useStyles = createStylesHook((colors) => ({
  miniature: { borderRadius: 12, overflow: 'hidden', backgroundColor: colors.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 38, paddingHorizontal: 12 },
  tallRow: { paddingVertical: 8 },
  label: { flex: 1 },
  switchTrack: {
    width: 38,
    padding: 2,
    borderRadius: 12,
    alignItems: 'flex-end',
    backgroundColor: SYSTEM_GREEN,
  },
  switchThumb: { width: 19, height: 19, borderRadius: 10, backgroundColor: 'white' },
  page: { alignSelf: 'center', alignItems: 'flex-end', gap: 4, paddingVertical: 8 },
  selection: { marginRight: 20, backgroundColor: SELECTION_BLUE },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: 14,
    backgroundColor: colors.accent,
  },
}));
