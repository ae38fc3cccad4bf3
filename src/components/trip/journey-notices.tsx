import { useChangeNotices, useNoticeAcknowledgement } from '@/hooks/jobs/use-change-notices';

import { NoticeCard } from '../jobs/notice-card';

export function JourneyNotices({ journeyId }: { journeyId: string }) {
  const acknowledgement = useNoticeAcknowledgement();
  return useChangeNotices()
    .filter((notice) => notice.journey_id === journeyId)
    .map((notice) => <NoticeCard key={notice.id} notice={notice} acknowledgement={acknowledgement} />);
}
