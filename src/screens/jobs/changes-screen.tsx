import type { JourneyNotice } from '@landau/domain';

import { LiveList } from '@/components/common/live-list';
import { Screen } from '@/components/common/screen';
import { NoticeCard } from '@/components/jobs/notice-card';
import { useChangeNotices } from '@/hooks/jobs/use-change-notices';
import { translate } from '@/locales/translate';

export function ChangesScreen() {
  const { data: notices, error } = useChangeNotices();

  return (
    <Screen title={translate('notices.title')}>
      <LiveList<JourneyNotice>
        items={notices}
        error={error}
        keyExtractor={(notice) => notice.journeyId}
        listSubjects={(notice) => [`notice/${notice.journeyId}`]}
        renderItem={({ item, index }) => <NoticeCard notice={item} precedingNotices={notices?.slice(0, index)} />}
        emptyState={{
          icon: 'checkmark-done-outline',
          title: translate('notices.empty'),
          body: translate('notices.emptyHelp'),
        }}
      />
    </Screen>
  );
}
