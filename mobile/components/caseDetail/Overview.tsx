import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import { memo, type ReactNode } from 'react';
import { PriorityMark, StatusBadge } from '@/components/cases/CaseBadges';
import { Gallery } from '@/components/photos/Gallery';
import { Box } from '@/components/ui/Box';
import { Card } from '@/components/ui/Card';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { Heading, Text } from '@/components/ui/Text';
import { useMembership } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import type { CaseView } from '@/services/outbox/replay';
import { statusSentenceOf } from './sentence';

function Detail({ icon, label, value }: { icon: Glyph; label: string; value: string }): ReactNode {
  return (
    <Box className="flex-row items-center gap-3">
      <Icon glyph={icon} />
      <Box className="flex-1">
        <Text size="caption" tone="muted">
          {label}
        </Text>
        <Text weight="medium">{value}</Text>
      </Box>
    </Box>
  );
}

export const Overview = memo(function Overview({
  view,
  now,
}: {
  view: CaseView;
  now: Date;
}): ReactNode {
  const wording = useWording();
  const { t, formatDay, formatMinutes, formatName } = wording;
  const { member } = useMembership();
  const { summary, photos, events } = view;
  const { plannedDate, estimatedMinutes, assigneeName } = summary;
  const remark = summary.status === 'on_hold' ? summary.holdReason : summary.completionNote;
  const completionPhotos = photos.filter(({ eventId }) => events.some(({ id }) => id === eventId));

  return (
    <>
      <Card>
        <Heading selectable>{summary.title}</Heading>
        <Box className="flex-row flex-wrap items-center gap-3">
          <StatusBadge view={view} />
          <PriorityMark priority={summary.priority} />
        </Box>
        <Box role="status" aria-live="polite" className="gap-1 rounded-card bg-quiet p-3">
          <Text weight="medium">{statusSentenceOf(view, member.id, now, wording)}</Text>
          {remark && (
            <Text size="secondary" tone="soft">
              {remark}
            </Text>
          )}
        </Box>
        <Detail icon={MapPin} label={summary.siteName} value={summary.locationPath} />
        {assigneeName && (
          <Detail icon={User} label={t('detail.assignee')} value={formatName(assigneeName)} />
        )}
        {plannedDate && (
          <Detail
            icon={CalendarDays}
            label={t('detail.plannedDate')}
            value={
              estimatedMinutes
                ? `${formatDay(plannedDate)} · ${formatMinutes(estimatedMinutes)}`
                : formatDay(plannedDate)
            }
          />
        )}
        {summary.description && <Text selectable>{summary.description}</Text>}
        <Gallery photos={photos.filter(({ eventId }) => eventId === null)} />
      </Card>
      {completionPhotos.length > 0 && (
        <Card title={t('detail.completionPhotos')}>
          <Gallery photos={completionPhotos} />
        </Card>
      )}
    </>
  );
});
