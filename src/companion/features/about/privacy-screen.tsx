import { Screen } from '../../components/screen';
import { TopicList } from '../../components/topic-list';
import { useLocalization } from '../../i18n/use-localization';

const TOPICS = [
  ['device', 'device'],
  ['pages', 'hidden'],
  ['stored', 'storage'],
  ['network', 'globe'],
  ['sharing', 'share'],
] as const;

export function PrivacyScreen() {
  const { t } = useLocalization();
  const topics = TOPICS.map(([key, icon]) => ({
    icon,
    title: t(`privacy.${key}Title`),
    text: t(`privacy.${key}`),
  }));
  return (
    <Screen>
      <TopicList topics={topics} />
    </Screen>
  );
}
