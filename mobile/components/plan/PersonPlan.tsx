import { UNFINISHED_STATUSES, dayOf } from '@janitorial/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useMemo, type ReactNode } from 'react';
import { Box } from '@/components/ui/Box';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading, Text } from '@/components/ui/Text';
import { useWording } from '@/contexts/WordingContext';
import { useNow } from '@/hooks/useNow';
import { sectionsOf, type PlanSection } from '@/services/management/plan';
import type { CaseView } from '@/services/outbox/replay';
import { CardFeed } from './CardFeed';
import { PlanCard } from './PlanCard';
import { useEveryCase } from './useEveryCase';

function SectionTitle({ section, isWhole }: { section: PlanSection; isWhole: boolean }): ReactNode {
  const { t, formatMinutes } = useWording();
  const { group, cases, minutes } = section;
  const totals = [
    t('plan.cases', { count: cases }),
    ...(minutes > 0 ? [formatMinutes(minutes)] : []),
  ];
  return (
    <Box className="flex-row flex-wrap items-baseline justify-between gap-x-3 pt-1">
      <Heading tone={group === 'overdue' ? 'red' : 'ink'} className="shrink">
        {t(`plan.${group}`)}
      </Heading>
      {isWhole && (
        <Text size="secondary" tone="muted" className="shrink">
          {totals.join(' · ')}
        </Text>
      )}
    </Box>
  );
}

interface PersonPlanProps {
  assigneeId: string;
  onAssign?(view: CaseView): void;
}

/** One person's unfinished cases, by day. */
export function PersonPlan({ assigneeId, onAssign }: PersonPlanProps): ReactNode {
  const { t } = useWording();
  const now = useNow();
  const today = dayOf(now);
  const list = useEveryCase({ status: [...UNFINISHED_STATUSES], assignee: assigneeId });
  const items = useMemo(
    () => sectionsOf(list.rows, today).flatMap((section) => [section, ...section.views]),
    [list.rows, today],
  );

  return (
    <CardFeed
      list={list}
      items={items}
      keyOf={(item) => ('group' in item ? item.group : item.summary.id)}
      renderItem={(item) =>
        'group' in item ? (
          <SectionTitle section={item} isWhole={!list.hasMore} />
        ) : (
          <PlanCard view={item} now={now} onAssign={onAssign} />
        )
      }
      empty={<EmptyState icon={CalendarCheck} title={t('plan.empty')} hint={t('plan.emptyHint')} />}
    />
  );
}
