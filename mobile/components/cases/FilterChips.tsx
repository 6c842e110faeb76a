import {
  PRIORITIES,
  STATUSES,
  UNFINISHED_STATUSES,
  type CaseFilter,
  type Priority,
  type Status,
} from '@janitorial/domain';
import { memo, useState, type ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ChoiceSheet, type Choice } from '@/components/ui/ChoiceSheet';
import { useMemberState } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import { PRIORITY_ICONS, STATUS_LOOKS } from './looks';

export interface ChosenFilters {
  status?: Status | 'unfinished';
  site?: string;
  priority?: Priority;
}

export function caseFilterOf({ status, ...others }: ChosenFilters): CaseFilter {
  return {
    ...others,
    status: status === 'unfinished' ? [...UNFINISHED_STATUSES] : status && [status],
  };
}

interface FilterChipProps<Value> {
  name: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChoose(value: Value | undefined): void;
}

function FilterChip<Value>({ name, choices, value, onChoose }: FilterChipProps<Value>): ReactNode {
  const { t } = useWording();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);
  return (
    <>
      <Chip
        opensSheet
        label={chosen ? `${name}: ${chosen.title}` : name}
        isChosen={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet<Value | undefined>
          title={name}
          choices={[{ value: undefined, title: t('cases.all') }, ...choices]}
          value={value}
          onChoose={onChoose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export const FilterChips = memo(function FilterChips({
  chosen,
  onChange,
}: {
  chosen: ChosenFilters;
  onChange(chosen: ChosenFilters): void;
}): ReactNode {
  const { t } = useWording();
  const sites = useMemberState((state) => state.directory.sites) ?? [];
  return (
    <ChipRow>
      <FilterChip<Status | 'unfinished'>
        name={t('cases.status')}
        choices={[
          { value: 'unfinished', title: t('cases.unfinished') },
          ...STATUSES.map((value) => ({
            value,
            title: t(`status.${value}`),
            icon: STATUS_LOOKS[value].icon,
          })),
        ]}
        value={chosen.status}
        onChoose={(status) => onChange({ ...chosen, status })}
      />
      <FilterChip
        name={t('cases.site')}
        choices={sites.map(({ id, name }) => ({ value: id, title: name }))}
        value={chosen.site}
        onChoose={(site) => onChange({ ...chosen, site })}
      />
      <FilterChip
        name={t('cases.priority')}
        choices={PRIORITIES.map((value) => ({
          value,
          title: t(`priority.${value}`),
          icon: PRIORITY_ICONS[value],
        }))}
        value={chosen.priority}
        onChoose={(priority) => onChange({ ...chosen, priority })}
      />
    </ChipRow>
  );
});
