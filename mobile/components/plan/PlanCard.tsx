import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Timer from 'lucide-react-native/icons/timer';
import User from 'lucide-react-native/icons/user';
import { memo, type ReactNode } from 'react';
import { CaseCard } from '@/components/cases/CaseCard';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { useWording } from '@/contexts/WordingContext';
import type { CaseView } from '@/services/outbox/replay';

interface PlanCardProps {
  view: CaseView;
  now: Date;
  namesAssignee?: boolean;
  /** Offered on a case that has no date. */
  onAssign?(view: CaseView): void;
}

export const PlanCard = memo(function PlanCard({
  view,
  now,
  namesAssignee,
  onAssign,
}: PlanCardProps): ReactNode {
  const { t, formatDay, formatMinutes, formatName } = useWording();
  const { plannedDate, estimatedMinutes, assigneeName } = view.summary;
  const assign = onAssign && !plannedDate && (
    <Button label={t('action.assigned')} onPress={() => onAssign(view)} />
  );
  return (
    <CaseCard view={view} now={now} footer={assign}>
      {plannedDate && <Fact icon={CalendarDays}>{formatDay(plannedDate)}</Fact>}
      {estimatedMinutes !== null && <Fact icon={Timer}>{formatMinutes(estimatedMinutes)}</Fact>}
      {namesAssignee && (
        <Fact icon={User}>{assigneeName ? formatName(assigneeName) : t('plan.unassigned')}</Fact>
      )}
    </CaseCard>
  );
});
