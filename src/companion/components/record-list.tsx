import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { useLocalization } from '../i18n/use-localization';
import { useAppSelector } from '../store/hooks';
import { Button } from './button';
import { SCROLL_PROPS } from './screen';
import { SectionFooter, SectionHeader, Separator } from './section';
import { StorageNotice } from './storage-notice';
import { UsageCounter } from './usage-counter';

interface RecordListProps<Item> extends Pick<FlatListProps<Item>, 'keyExtractor' | 'renderItem'> {
  items: Item[];
  title: string;
  usage: { used: number; limit: number };
  /** Notices and controls above the title. */
  header: ReactNode;
  footer: string | false;
  emptyState: ReactElement;
}

/** The virtualized list of the Phrases and Unknown Words tabs. */
export function RecordList<Item>(props: RecordListProps<Item>) {
  const { items, title, usage, header, footer, emptyState, ...listProps } = props;
  // A store that could not be read must not look empty.
  const isLoaded = useAppSelector(
    ({ records }) => records.status === 'ready' && records.unreadableKeys.length === 0,
  );
  return (
    <FlatList
      {...SCROLL_PROPS}
      {...listProps}
      automaticallyAdjustKeyboardInsets
      data={items}
      windowSize={7}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <View style={styles.header}>
          <StorageNotice />
          {header}
          {(isLoaded || items.length > 0) && (
            <SectionHeader title={title} accessory={<UsageCounter {...usage} />} />
          )}
        </View>
      }
      ListEmptyComponent={isLoaded ? emptyState : null}
      ListFooterComponent={
        footer && items.length > 0 ? <SectionFooter>{footer}</SectionFooter> : null
      }
    />
  );
}

export function TrySentenceButton() {
  const { t } = useLocalization();
  return (
    <Button
      variant="tinted"
      label={t('common.trySentence')}
      onPress={() => router.navigate('/setup')}
    />
  );
}

export function UpgradeButton() {
  const { labels } = useLocalization();
  return <Button label={labels.upgrade} onPress={() => router.push('/upgrade')} />;
}

const styles = StyleSheet.create({ header: { gap: 16 } });
