import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { UnsentCount } from '@/components/unsent/UnsentCount';
import { useMembership } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import { PersonPlan } from './PersonPlan';
import { TeamPlan } from './TeamPlan';

export function PlanScreen(): ReactNode {
  const { t } = useWording();
  const { id, role } = useMembership().member;
  return (
    <Screen title={t('tabs.plan')} actions={<UnsentCount />}>
      {role === 'admin' ? <TeamPlan /> : <PersonPlan assigneeId={id} />}
    </Screen>
  );
}
