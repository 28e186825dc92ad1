import { Stack, useLocalSearchParams } from 'expo-router';

import { Screen } from '../../components/screen';
import { Card } from '../../components/section';
import { Text } from '../../components/text';
import { InvalidLinkScreen } from '../link/invalid-link-screen';
import { loadLicenseNotices, unwrapLines } from './license-notices';

export function LicenseScreen() {
  const { name } = useLocalSearchParams<{ name: string }>();
  const notice = loadLicenseNotices().find((item) => item.name === name);
  if (!notice) return <InvalidLinkScreen />;
  return (
    <Screen>
      <Stack.Screen options={{ title: notice.name }} />
      <Card>
        <Text selectable variant="footnote" language="en">
          {unwrapLines(notice.text)}
        </Text>
      </Card>
    </Screen>
  );
}
