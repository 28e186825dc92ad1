import { router } from 'expo-router';
import { FlatList, StyleSheet, View } from 'react-native';

import { LinkRow, Row } from '../../components/row';
import { SCROLL_PROPS } from '../../components/screen';
import { ListCell, RowGroup, Separator } from '../../components/section';
import { loadLicenseNotices, NATIVE_LIBRARIES } from './license-notices';

export function LicensesScreen() {
  const notices = loadLicenseNotices();
  return (
    <FlatList
      {...SCROLL_PROPS}
      data={notices}
      keyExtractor={({ name }) => name}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <View style={styles.header}>
          <RowGroup>
            {NATIVE_LIBRARIES.map(({ name, url }) => (
              <LinkRow key={name} title={name} url={url} />
            ))}
          </RowGroup>
        </View>
      }
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === notices.length - 1}>
          <Row
            title={item.name}
            subtitle={item.license}
            onPress={() => router.navigate({ pathname: '/license', params: { name: item.name } })}
          />
        </ListCell>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: 20 } });
