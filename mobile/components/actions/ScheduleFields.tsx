import { dayOf, shiftDay, type Case } from '@janitorial/domain';
import type { ReactNode } from 'react';
import { Box } from '@/components/ui/Box';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { ErrorText, Text } from '@/components/ui/Text';
import { useWording } from '@/contexts/WordingContext';
import { useNow } from '@/hooks/useNow';
import { DayInput } from './DayInput';

const COMMON_MINUTES = [15, 30, 60, 120];

export interface Schedule {
  day: string | null;
  /** As typed. */
  minutes: string;
}

type PlanFields = Pick<Case, 'plannedDate' | 'estimatedMinutes'>;

export function scheduleOf({ plannedDate, estimatedMinutes }: PlanFields): Schedule {
  return { day: plannedDate, minutes: String(estimatedMinutes ?? '') };
}

export function planFieldsOf({ day, minutes }: Schedule): PlanFields {
  return { plannedDate: day, estimatedMinutes: minutes.trim() === '' ? null : Number(minutes) };
}

/** Today and Tomorrow as one tap each, and the calendar for other days. */
export function DayChips({
  day,
  onChange,
}: {
  day: string | null;
  onChange(day: string): void;
}): ReactNode {
  const { t } = useWording();
  const today = dayOf(useNow());
  const tomorrow = shiftDay(today, 1);
  return (
    <ChipGroup label={t('schedule.day')}>
      <Chip label={t('schedule.today')} isChosen={day === today} onPress={() => onChange(today)} />
      <Chip
        label={t('schedule.tomorrow')}
        isChosen={day === tomorrow}
        onPress={() => onChange(tomorrow)}
      />
      <DayInput
        label={t('schedule.otherDay')}
        day={day}
        isChosen={day !== null && day !== today && day !== tomorrow}
        onChange={onChange}
      />
    </ChipGroup>
  );
}

interface ScheduleFieldsProps {
  schedule: Schedule;
  errors: Partial<Record<string, string>>;
  onChange(schedule: Schedule): void;
}

export function ScheduleFields({ schedule, errors, onChange }: ScheduleFieldsProps): ReactNode {
  const { t, formatMinutes } = useWording();
  const setMinutes = (minutes: string): void => onChange({ ...schedule, minutes });
  return (
    <>
      <Box>
        <Text size="secondary" weight="medium" tone="soft">
          {t('schedule.day')}
        </Text>
        <DayChips day={schedule.day} onChange={(day) => onChange({ ...schedule, day })} />
        <ErrorText>{errors.plannedDate && t('schedule.needsDay')}</ErrorText>
      </Box>
      <Box className="gap-1">
        <Field
          label={t('schedule.minutes')}
          inputMode="numeric"
          value={schedule.minutes}
          onChangeText={setMinutes}
          error={errors.estimatedMinutes && t('schedule.badMinutes')}
        />
        <ChipGroup label={t('schedule.commonMinutes')}>
          {COMMON_MINUTES.map((minutes) => (
            <Chip
              key={minutes}
              label={formatMinutes(minutes)}
              isChosen={Number(schedule.minutes) === minutes}
              onPress={() => setMinutes(String(minutes))}
            />
          ))}
        </ChipGroup>
      </Box>
    </>
  );
}
