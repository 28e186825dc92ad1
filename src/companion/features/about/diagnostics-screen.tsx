import { Screen } from '../../components/screen';
import { TopicList } from '../../components/topic-list';
import { useLocalization } from '../../i18n/use-localization';

export function DiagnosticsScreen() {
  const { t } = useLocalization();
  return (
    <Screen>
      <TopicList
        topics={[
          { icon: 'translate', title: t('diagnostics.sourceTitle'), text: t('diagnostics.source') },
          { icon: 'chart', title: t('diagnostics.sentTitle'), text: t('diagnostics.sent') },
          { icon: 'hidden', title: t('diagnostics.neverTitle'), text: t('diagnostics.never') },
        ]}
      />
    </Screen>
  );
}
