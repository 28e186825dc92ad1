import { ActivityIndicator, View } from 'react-native';

import { Button } from '../../components/button';
import { Icon, IconTile } from '../../components/icon';
import { useAnnouncement } from '../../components/use-announcement';
import { Text } from '../../components/text';
import { useLocalization } from '../../i18n/use-localization';
import { getMaxDownloadMegabytes } from '../../model-size';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { ModelState } from '../../store/models-slice';
import { downloadModel, offerModelDownload } from '../../store/models-thunks';
import { selectLanguage, selectModel } from '../../store/selectors';
import { createStylesHook, useTheme } from '../../theme';

/** ML Kit reports no progress within one model, so this is the share of completed models. */
function getCompletedFraction(model: ModelState): number {
  if (model.status !== 'downloading' || !model.progress) return 0;
  return model.progress.completedModelCount / model.progress.requiredModelCount;
}

function useStatusText(model: ModelState): string {
  const { t } = useLocalization();
  const size = getMaxDownloadMegabytes(useAppSelector(selectLanguage));
  if (model.status !== 'downloading') return t(`model.${model.status}`, { size });
  if (!model.progress) return t('model.starting');
  return t('model.downloading', {
    fraction: getCompletedFraction(model),
    completed: model.progress.completedModelCount,
    required: model.progress.requiredModelCount,
  });
}

/** The state of the explanation language's model, and the action that it calls for. */
export function ModelStatus() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t, labels } = useLocalization();
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);
  const model = useAppSelector(selectModel);
  const statusText = useStatusText(model);
  const { status } = model;
  useAnnouncement(status === 'failed' && statusText);

  return (
    <View style={styles.container}>
      <View accessible style={styles.summary}>
        <IconTile name="translate" size={18} />
        <View style={styles.texts}>
          <Text variant="headline">
            {t('model.pair', { language: t(`languages.${language}`) })}
          </Text>
          <Text variant="footnote" color={status === 'failed' ? 'destructive' : 'secondaryText'}>
            {statusText}
          </Text>
        </View>
        {status === 'downloading' && <ActivityIndicator color={colors.accent} />}
        {status === 'ready' && <Icon name="checkCircle" size={24} color="success" />}
      </View>
      {status === 'downloading' && (
        <View aria-hidden style={styles.track}>
          <View style={[styles.bar, { width: `${getCompletedFraction(model) * 100}%` }]} />
        </View>
      )}
      {status === 'none' && (
        <Button
          variant="tinted"
          icon="download"
          label={t('model.download')}
          onPress={() => dispatch(offerModelDownload(language))}
        />
      )}
      {status === 'failed' && (
        <Button
          variant="tinted"
          icon="restore"
          label={labels.retry}
          onPress={() => dispatch(downloadModel(language))}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: 12 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
  track: { height: 6, borderRadius: 3, backgroundColor: colors.separator },
  bar: { height: 6, borderRadius: 3, backgroundColor: colors.accent },
}));
