import type { Priority } from '@janitorial/domain';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Fact } from '@/components/ui/Fact';
import { useWording } from '@/contexts/WordingContext';
import type { CaseView } from '@/services/outbox/replay';
import { PRIORITY_ICONS, STATUS_LOOKS } from './looks';

/** An Accept that the server has not confirmed may yet lose to someone else's. */
export function isAccepting({ summary, events }: CaseView): boolean {
  return (
    summary.status === 'accepted' &&
    events.some(({ type, isPending }) => isPending && type === 'accepted')
  );
}

export function StatusBadge({ view }: { view: CaseView }): ReactNode {
  const { t } = useWording();
  const { status } = view.summary;
  return (
    <Badge
      {...STATUS_LOOKS[status]}
      label={t(`status.${isAccepting(view) ? 'accepting' : status}`)}
    />
  );
}

export function PriorityMark({ priority }: { priority: Priority }): ReactNode {
  const label = useWording().t(`priority.${priority}`);
  const icon = PRIORITY_ICONS[priority];
  return priority === 'urgent' ? (
    <Badge icon={icon} tint="red" label={label} />
  ) : (
    <Fact icon={icon}>{label}</Fact>
  );
}
