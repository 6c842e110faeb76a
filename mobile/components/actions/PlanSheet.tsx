import type { Case } from '@janitorial/domain';
import { useState, type ReactNode } from 'react';
import { FormSheet } from '@/components/ui/FormSheet';
import { useWording } from '@/contexts/WordingContext';
import { ScheduleFields, planFieldsOf, scheduleOf } from './ScheduleFields';
import { useActionForm, type ActionSheetProps } from './useActionForm';

export function PlanSheet({
  subject,
  onAct,
  onClose,
}: ActionSheetProps & { subject: Case }): ReactNode {
  const { t } = useWording();
  const [schedule, setSchedule] = useState(scheduleOf(subject));
  const form = useActionForm({ type: 'planned', ...planFieldsOf(schedule) }, (action) =>
    onAct(action).then(onClose),
  );
  return (
    <FormSheet
      title={t('action.planned')}
      submitLabel={t('common.save')}
      form={form}
      onClose={onClose}
    >
      <ScheduleFields schedule={schedule} errors={form.errors} onChange={setSchedule} />
    </FormSheet>
  );
}
