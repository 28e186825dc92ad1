import { useLocalization } from '../i18n/use-localization';
import { Text } from './text';

/** "n / limit". */
export function UsageCounter({ used, limit }: { used: number; limit: number }) {
  const { t } = useLocalization();
  return (
    <Text
      variant="label"
      color={used >= limit ? 'warningText' : 'secondaryText'}
      aria-label={t('common.usageLabel', { used, limit })}
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {t('common.usage', { used, limit })}
    </Text>
  );
}
