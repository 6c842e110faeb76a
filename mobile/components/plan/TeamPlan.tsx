import { dayOf } from '@janitorial/domain';
import { useState, type ReactNode } from 'react';
import { AssignSheet } from '@/components/actions/AssignSheet';
import { useWhenShown } from '@/components/management/useWhenShown';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useMemberState, useMembership } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import { useNow } from '@/hooks/useNow';
import { useQueueAction } from '@/hooks/useQueueAction';
import type { CaseView } from '@/services/outbox/replay';
import { DayOverview } from './DayOverview';
import { PersonPlan } from './PersonPlan';
import { PersonSheet } from './PersonSheet';
import { UnscheduledCases } from './UnscheduledCases';

const OVERVIEWS = ['everyone', 'unscheduled'] as const;

/** An administrator's Plan. */
export function TeamPlan(): ReactNode {
  const { t } = useWording();
  const queueAction = useQueueAction();
  useWhenShown(useMembership().workspace.directory.refreshStaff);
  /** One of the overviews, or a member's id. */
  const [chosen, setChosen] = useState<string>('everyone');
  const [chosenDay, setChosenDay] = useState<string | null>(null);
  const [isChoosingPerson, setIsChoosingPerson] = useState(false);
  const [assigning, setAssigning] = useState<CaseView | null>(null);
  const today = dayOf(useNow());
  const day = chosenDay ?? today;
  const person = useMemberState(({ directory }) => directory.staff.find(({ id }) => id === chosen));
  const overview = person ? null : (OVERVIEWS.find((name) => name === chosen) ?? 'everyone');

  return (
    <>
      <ChipRow>
        {OVERVIEWS.map((name) => (
          <Chip
            key={name}
            label={t(`plan.${name}`)}
            isChosen={name === overview}
            onPress={() => setChosen(name)}
          />
        ))}
        <Chip
          opensSheet
          label={person?.displayName ?? t('plan.person')}
          isChosen={person !== undefined}
          onPress={() => setIsChoosingPerson(true)}
        />
      </ChipRow>
      {overview === 'everyone' && <DayOverview day={day} onChangeDay={setChosenDay} />}
      {overview === 'unscheduled' && <UnscheduledCases onAssign={setAssigning} />}
      {person && <PersonPlan key={person.id} assigneeId={person.id} onAssign={setAssigning} />}
      {isChoosingPerson && (
        <PersonSheet
          chosenId={person?.id}
          onChoose={setChosen}
          onClose={() => setIsChoosingPerson(false)}
        />
      )}
      {assigning && (
        <AssignSheet
          subject={assigning.summary}
          preset={{ plannedDate: day < today ? today : day }}
          onAct={(fields) => queueAction(assigning, assigning.seen, fields)}
          onClose={() => setAssigning(null)}
        />
      )}
    </>
  );
}
