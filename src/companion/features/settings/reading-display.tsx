import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { Switch, View } from 'react-native';

import { createExplanationView } from '../../../core/explanation/explanation-view';
import type { ExplanationView } from '../../../core/explanation/view-model';
import { useAppContext } from '../../app-context';
import type { IconName } from '../../components/icon';
import { Row } from '../../components/row';
import { RowGroup, Section } from '../../components/section';
import { useLocalization } from '../../i18n/use-localization';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeSettings } from '../../store/records-thunks';
import { selectSettings } from '../../store/selectors';
import { createStylesHook, useTheme } from '../../theme';
import { WordChips } from '../explanation/word-chips';

const SAMPLE_SELECTION = { text: 'ฉันชอบแมว', isShortened: false };

/** Loads on focus, since native tabs mount at launch and launch must not load the dictionary. */
function useSampleView(): ExplanationView | null {
  const { loadDictionary } = useAppContext();
  const settings = useAppSelector(selectSettings);
  const [view, setView] = useState<ExplanationView | null>(null);
  useFocusEffect(
    useCallback(() => {
      let isCurrent = true;
      loadDictionary(settings.explanationLang).then(
        (dictionary) =>
          isCurrent && setView(createExplanationView(SAMPLE_SELECTION, dictionary, settings)),
        () => setView(null),
      );
      return () => void (isCurrent = false);
    }, [loadDictionary, settings]),
  );
  return view;
}

function SwitchRow({
  name,
  title,
  icon,
}: {
  name: 'showKatakana' | 'showIpa';
  title: string;
  icon: IconName;
}) {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const value = useAppSelector(selectSettings)[name];
  const control = (
    <Switch
      aria-label={title}
      value={value}
      trackColor={{ true: colors.accent }}
      onValueChange={(newValue) => void dispatch(changeSettings({ [name]: newValue }))}
    />
  );
  return <Row icon={icon} title={title} accessory={<View>{control}</View>} />;
}

export function ReadingDisplay() {
  const styles = useStyles();
  const { t } = useLocalization();
  const view = useSampleView();
  return (
    <Section title={t('settings.readingDisplay')} footer={t('settings.readingFooter')}>
      <RowGroup>
        <View style={styles.sample}>{view && <WordChips view={view} />}</View>
        <SwitchRow name="showKatakana" icon="katakana" title={t('settings.katakana')} />
        <SwitchRow name="showIpa" icon="waveform" title={t('settings.ipa')} />
      </RowGroup>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The minimum height keeps the switches still while the chips change.
  sample: {
    minHeight: 154,
    margin: 10,
    padding: 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: colors.accentBackground,
  },
}));
