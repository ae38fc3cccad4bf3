import type { JourneyNotice, JourneyNoticeType } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';

import { useFormatter } from '@/context/formatter-context';
import { useNoticeAcknowledgement } from '@/hooks/jobs/use-change-notices';
import { translate } from '@/locales/translate';
import { formatRoute } from '@/utils/text/journey';

import { AcknowledgeableCard, type AcknowledgeableCardProps } from './acknowledgeable-card';
import { ChangeList } from './change-list';

const NOTICE_STYLES: Record<JourneyNoticeType, Pick<AcknowledgeableCardProps, 'icon' | 'color'>> = {
  assigned: { icon: 'add-circle', color: 'success' },
  returned: { icon: 'add-circle', color: 'success' },
  edited: { icon: 'create', color: 'warning' },
  request_declined: { icon: 'alert-circle', color: 'warning' },
  start_undone: { icon: 'alert-circle', color: 'warning' },
  removed: { icon: 'remove-circle', color: 'error' },
  cancelled: { icon: 'close-circle', color: 'error' },
};

interface NoticeCardProps {
  notice: JourneyNotice;
  /** The notices listed above this one. A change to any of them moves the card. */
  precedingNotices?: JourneyNotice[];
  /** The card is on its journey's own screen. */
  isJourneyOpen?: boolean;
}

export function NoticeCard({ notice, precedingNotices = [], isJourneyOpen = false }: NoticeCardProps) {
  const { journeyId, type, summary, changes, noticeIds } = notice;
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const acknowledgeNotices = useNoticeAcknowledgement();

  return (
    <AcknowledgeableCard
      {...NOTICE_STYLES[type]}
      contentKey={[...precedingNotices, notice].map((listedNotice) => listedNotice.noticeIds.at(-1)).join()}
      title={translate(`notices.titles.${type}`)}
      description={`${formatDateTime(summary.pickup_time)}\n${formatRoute(summary)}`}
      onOpen={isJourneyOpen ? undefined : () => navigation.navigate('Journey', { journeyId }, { pop: true })}
      onAcknowledge={() => acknowledgeNotices(noticeIds)}
    >
      {changes.length > 0 && <ChangeList changes={changes} currency={summary.currency} />}
    </AcknowledgeableCard>
  );
}
