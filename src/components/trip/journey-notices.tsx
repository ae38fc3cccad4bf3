import { useJourneyNotice } from '@/hooks/jobs/use-change-notices';
import { useSubjectsInView } from '@/hooks/use-toast';

import { NoticeCard } from '../jobs/notice-card';

export function JourneyNotices({ journeyId }: { journeyId: string }) {
  const notice = useJourneyNotice(journeyId);
  useSubjectsInView((subject) => subject === `notice/${journeyId}`);
  return notice ? <NoticeCard notice={notice} isJourneyOpen /> : null;
}
