import { type NativeStackHeaderItem, Stack } from 'expo-router';
import { memo } from 'react';
import { ActivityIndicator } from 'react-native';

import { MAX_SELECTION_LENGTH } from '../../../engine/text/selection';
import { useLocalization } from '../../i18n/use-localization';
import { createBarButton } from '../../navigation/bar-button';
import { useTheme } from '../../theme';
import { useExport } from './use-export';

/** In code units. No phrase is longer, and the native search bar has no limit of its own. */
const MAX_QUERY_LENGTH = 2 * MAX_SELECTION_LENGTH;

interface PhrasesHeaderProps {
  hasPhrases: boolean;
  onChangeQuery(query: string): void;
}

/** Sets the search bar and the export button. It is memoized, so a keystroke does not reset them. */
export const PhrasesHeader = memo(function PhrasesHeader(props: PhrasesHeaderProps) {
  const { hasPhrases, onChangeQuery } = props;
  const { t, labels } = useLocalization();
  const { colors } = useTheme();
  const { isPreparing, exportPhrases } = useExport();
  const exportItem: NativeStackHeaderItem = isPreparing
    ? {
        type: 'custom',
        element: <ActivityIndicator aria-label={labels.loading} color={colors.accent} />,
      }
    : createBarButton(t('phrases.export'), exportPhrases, 'share');

  return (
    <Stack.Screen
      options={{
        unstable_headerRightItems: () => (hasPhrases ? [exportItem] : []),
        headerSearchBarOptions: {
          placeholder: t('phrases.search'),
          placement: 'stacked',
          hideWhenScrolling: false,
          obscureBackground: false,
          autoCapitalize: 'none',
          tintColor: colors.accent,
          onChangeText: ({ nativeEvent }) =>
            onChangeQuery(nativeEvent.text.slice(0, MAX_QUERY_LENGTH)),
          onCancelButtonPress: () => onChangeQuery(''),
        },
      }}
    />
  );
});
