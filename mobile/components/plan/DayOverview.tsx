import { STATUSES } from '@janitorial/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { DayChips } from '@/components/actions/ScheduleFields';
import { OfflineBanner } from '@/components/cases/OfflineBanner';
import { CardList } from '@/components/management/CardList';
import { ROLE_ICONS } from '@/components/people/PeopleRows';
import { Box } from '@/components/ui/Box';
import { Spinner } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { FailureNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/contexts/WordingContext';
import { useNow } from '@/hooks/useNow';
import { inWorkOrder, type PersonLoad } from '@/services/management/plan';
import { PlanCard } from './PlanCard';
import { useDayLoads } from './useDayLoads';
import { useEveryCase } from './useEveryCase';

const COUNTED_STATUSES = STATUSES.filter((status) => status !== 'cancelled');

function DayCases({ assignee, day }: { assignee: string; day: string }): ReactNode {
  const now = useNow();
  const filter = { assignee, plannedFrom: day, plannedTo: day, status: COUNTED_STATUSES };
  const { rows, isLoading, failure } = useEveryCase(filter);
  return (
    <Box className="gap-2 border-b border-line bg-page p-2">
      <FailureNotice failure={rows.length === 0 ? failure : null} />
      {inWorkOrder(rows).map((view) => (
        <PlanCard key={view.summary.id} view={view} now={now} />
      ))}
      {isLoading && rows.length === 0 && <Spinner />}
    </Box>
  );
}

interface LoadRowProps {
  load: PersonLoad;
  day: string;
  isOpen: boolean;
  onPress(): void;
}

function LoadRow({
  load: { person, cases, minutes },
  day,
  isOpen,
  onPress,
}: LoadRowProps): ReactNode {
  const { t, formatMinutes } = useWording();
  const row = { icon: ROLE_ICONS[person.role], title: person.displayName };
  if (cases === 0) return <Row {...row} subtitle={t('plan.free')} />;
  const totals = (
    <Text size="secondary" tone="muted">
      <Text size="secondary" weight="semibold" tone="blue">
        {formatMinutes(minutes)}
      </Text>
      {` · ${t('plan.cases', { count: cases })}`}
    </Text>
  );
  return (
    <>
      <Tappable role="button" aria-expanded={isOpen} onPress={onPress} className="active:bg-quiet">
        <Row
          {...row}
          subtitle={totals}
          trailing={<Icon glyph={isOpen ? ChevronUp : ChevronDown} />}
        />
      </Tappable>
      {isOpen && <DayCases assignee={person.id} day={day} />}
    </>
  );
}

/** Everyone's total for one day. A row unfolds to that person's cases. */
export function DayOverview({
  day,
  onChangeDay,
}: {
  day: string;
  onChangeDay(day: string): void;
}): ReactNode {
  const { t } = useWording();
  const { loads, isEstimate, failure } = useDayLoads(day);
  const [openId, setOpenId] = useState<string | null>(null);
  return (
    <CardList
      items={loads ?? []}
      keyOf={({ person }) => person.id}
      renderRow={(load) => (
        <LoadRow
          load={load}
          day={day}
          isOpen={load.person.id === openId}
          onPress={() => setOpenId(load.person.id === openId ? null : load.person.id)}
        />
      )}
      header={
        <>
          <OfflineBanner failure={failure} />
          <DayChips day={day} onChange={onChangeDay} />
          {isEstimate && (
            <Text size="secondary" tone="muted">
              {t('plan.partialTotals')}
            </Text>
          )}
        </>
      }
      empty={!isEstimate && <Spinner />}
    />
  );
}
