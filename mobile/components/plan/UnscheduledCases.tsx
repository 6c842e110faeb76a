import { UNFINISHED_STATUSES } from '@janitorial/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useWording } from '@/contexts/WordingContext';
import { useCaseList } from '@/hooks/useCaseList';
import { useNow } from '@/hooks/useNow';
import type { CaseView } from '@/services/outbox/replay';
import { CardFeed } from './CardFeed';
import { PlanCard } from './PlanCard';

export function UnscheduledCases({ onAssign }: { onAssign(view: CaseView): void }): ReactNode {
  const { t } = useWording();
  const now = useNow();
  const list = useCaseList({ status: [...UNFINISHED_STATUSES], unscheduled: true });
  return (
    <CardFeed
      list={list}
      items={list.rows}
      keyOf={({ summary }) => summary.id}
      renderItem={(view) => <PlanCard namesAssignee view={view} now={now} onAssign={onAssign} />}
      empty={<EmptyState icon={CalendarCheck} title={t('plan.allScheduled')} />}
    />
  );
}
