import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../theme';
import { type IconName, IconTile } from './icon';
import { Card, RowGroup } from './section';
import { Text } from './text';

export interface Topic {
  icon: IconName;
  title: string;
  text: string;
}

export function TopicList({ topics }: { topics: Topic[] }) {
  const isLargeText = useIsLargeText();
  return (
    <RowGroup>
      {topics.map(({ icon, title, text }) => (
        <Card key={title} accessible style={styles.topic}>
          {!isLargeText && <IconTile name={icon} />}
          <View style={styles.texts}>
            <Text variant="headline">{title}</Text>
            <Text variant="callout" color="secondaryText">
              {text}
            </Text>
          </View>
        </Card>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, paddingVertical: 14 },
  texts: { flex: 1, gap: 2 },
});
