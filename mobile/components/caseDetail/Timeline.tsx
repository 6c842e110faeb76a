import type { CaseEvent } from '@janitorial/domain';
import MessageSquare from 'lucide-react-native/icons/message-square';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo, useState, type ReactNode } from 'react';
import { STATUS_LOOKS, type Look } from '@/components/cases/looks';
import { TINTS } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/contexts/WordingContext';
import type { ShownEvent } from '@/services/outbox/replay';

const FIRST_SHOWN = 10;
const SHOWN_PER_TAP = 50;

const EVENT_LOOKS: Record<CaseEvent['type'], Look> = {
  created: STATUS_LOOKS.open,
  accepted: STATUS_LOOKS.accepted,
  assigned: STATUS_LOOKS.accepted,
  planned: STATUS_LOOKS.planned,
  started: STATUS_LOOKS.in_progress,
  held: STATUS_LOOKS.on_hold,
  completed: STATUS_LOOKS.done,
  cancelled: STATUS_LOOKS.cancelled,
  reopened: { icon: RotateCcw, tint: 'violet' },
  commented: { icon: MessageSquare, tint: 'soft' },
};

const Entry = memo(function Entry({ event, now }: { event: ShownEvent; now: Date }): ReactNode {
  const { t, formatName, formatDay, formatMinutes, formatMoment } = useWording();
  const { icon, tint } = EVENT_LOOKS[event.type];
  const type = event.type === 'assigned' && !event.assigneeId ? 'released' : event.type;
  const plan = [
    event.plannedDate && formatDay(event.plannedDate),
    event.estimatedMinutes && formatMinutes(event.estimatedMinutes),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Box role="listitem" className="flex-row gap-3">
      <Box className={`h-8 w-8 items-center justify-center rounded-full ${TINTS[tint]}`}>
        <Icon glyph={icon} size={16} tone={tint} />
      </Box>
      <Box className="flex-1 gap-0.5">
        <Text size="secondary" weight="medium">
          {t(`event.${type}`, {
            actor: formatName(event.actorName),
            assignee: formatName(event.assigneeName ?? ''),
          })}
        </Text>
        {plan !== '' && <Text size="secondary">{plan}</Text>}
        {event.text && <Text selectable>{event.text}</Text>}
        <Text size="caption" tone={event.isPending ? 'amber' : 'muted'}>
          {event.isPending ? t('event.unsent') : formatMoment(event.at, now)}
        </Text>
      </Box>
    </Box>
  );
});

/** The latest entries, so that a long history opens as quickly as a short one. */
export function Timeline({ events, now }: { events: ShownEvent[]; now: Date }): ReactNode {
  const { t } = useWording();
  const [shownCount, setShownCount] = useState(FIRST_SHOWN);
  const hiddenCount = events.length - shownCount;
  return (
    <>
      {hiddenCount > 0 && (
        <Button
          look="link"
          label={t('detail.showEarlier', { count: Math.min(hiddenCount, SHOWN_PER_TAP) })}
          onPress={() => setShownCount(shownCount + SHOWN_PER_TAP)}
        />
      )}
      <Box role="list" className="gap-3">
        {events.slice(-shownCount).map((event) => (
          // A report's pending entry has the case's id, and the server's has its own.
          <Entry key={event.type === 'created' ? event.type : event.id} event={event} now={now} />
        ))}
      </Box>
    </>
  );
}
