import type { ReactElement, ReactNode } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { useAppSelector } from '../store/hooks';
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
  /** Shown above the rows, where a long list cannot push it out of view. */
  caption?: string | false;
  footer?: string | false;
  emptyState: ReactElement;
}

/** The virtualized list of the Phrases and Unknown Words tabs. */
export function RecordList<Item>(props: RecordListProps<Item>) {
  const { items, title, usage, header, caption, footer, emptyState, ...listProps } = props;
  // A store that could not be read must not look empty.
  const isReadable = useAppSelector(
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
          {(isReadable || items.length > 0) && (
            <SectionHeader
              title={title}
              caption={caption}
              accessory={<UsageCounter {...usage} />}
            />
          )}
        </View>
      }
      ListEmptyComponent={isReadable ? emptyState : null}
      ListFooterComponent={
        footer && items.length > 0 ? <SectionFooter>{footer}</SectionFooter> : null
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: 16 } });
