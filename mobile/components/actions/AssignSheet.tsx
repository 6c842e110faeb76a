import { foldText, isEligibleAssignee, type Case } from '@janitorial/domain';
import User from 'lucide-react-native/icons/user';
import { useEffect, useState, type ReactNode } from 'react';
import { Group } from '@/components/ui/Card';
import { SearchField } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { Row } from '@/components/ui/Row';
import { ErrorText, Text } from '@/components/ui/Text';
import { useMemberState, useMembership } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import { inBackground } from '@/services/tasks';
import { ScheduleFields, planFieldsOf, scheduleOf } from './ScheduleFields';
import { useActionForm, type ActionSheetProps } from './useActionForm';

const PEOPLE_SHOWN = 8;

interface AssignSheetProps extends ActionSheetProps {
  subject: Case;
  /** What the sheet starts with, in place of the case's own. */
  preset?: Partial<Pick<Case, 'assigneeId' | 'plannedDate'>>;
}

export function AssignSheet({ subject, preset, onAct, onClose }: AssignSheetProps): ReactNode {
  const { t } = useWording();
  const { directory } = useMembership().workspace;
  const start = { ...subject, ...preset };
  const [chosenId, setChosenId] = useState(start.assigneeId);
  const [schedule, setSchedule] = useState(scheduleOf(start));
  const [query, setQuery] = useState('');
  useEffect(() => inBackground(directory.refreshStaff()), [directory]);

  const eligible = useMemberState((state) => state.directory.staff).filter((person) =>
    isEligibleAssignee(person, subject.siteId),
  );
  const chosen = eligible.find(({ id }) => id === chosenId);
  const matches = eligible.filter(({ displayName }) =>
    foldText(displayName).includes(foldText(query.trim())),
  );
  const best = matches.slice(0, PEOPLE_SHOWN);
  const shown = chosen && !best.includes(chosen) ? [chosen, ...best] : best;
  const fields = { type: 'assigned', assigneeId: chosen?.id, ...planFieldsOf(schedule) } as const;
  const form = useActionForm(fields, (action) => onAct(action).then(onClose));

  return (
    <FormSheet
      title={t('action.assigned')}
      submitLabel={t('common.save')}
      form={form}
      onClose={onClose}
    >
      <Text size="secondary" tone="muted">{`${subject.title} · ${subject.locationPath}`}</Text>
      {eligible.length > PEOPLE_SHOWN && (
        <SearchField label={t('schedule.searchPeople')} value={query} onChangeText={setQuery} />
      )}
      <ErrorText>{form.errors.assigneeId && t('schedule.needsAssignee')}</ErrorText>
      <Group>
        {shown.map(({ id, displayName }) => (
          <Row
            key={id}
            role="radio"
            icon={User}
            title={displayName}
            isChosen={id === chosenId}
            onPress={() => setChosenId(id)}
          />
        ))}
      </Group>
      {matches.length !== best.length && (
        <Text size="secondary" tone="muted">
          {t('locations.moreMatches')}
        </Text>
      )}
      {matches.length === 0 && (
        <Text size="secondary" tone="muted">
          {t('schedule.noStaff')}
        </Text>
      )}
      <ScheduleFields schedule={schedule} errors={form.errors} onChange={setSchedule} />
    </FormSheet>
  );
}
