import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/Notice';
import { useWording } from '@/contexts/WordingContext';
import { useTask } from '@/hooks/useTask';
import type { FailureCode } from '@/services/api/failure';

interface SubmitButtonProps {
  submit(): Promise<void>;
  /** Submit then has to wait. Otherwise it is over before a spinner could be seen. */
  isPreparingPhoto: boolean;
  saveFailure: FailureCode | null;
}

/** Holds its own state, so that a tap does not draw the whole form again. */
export function SubmitButton({
  submit,
  isPreparingPhoto,
  saveFailure,
}: SubmitButtonProps): ReactNode {
  const { t } = useWording();
  const { run, isBusy, failure } = useTask();
  return (
    <>
      <FailureNotice failure={failure ?? saveFailure} />
      <Button
        isMain
        label={t('report.submit')}
        isBusy={isBusy && isPreparingPhoto}
        onPress={() => void run(submit)}
      />
    </>
  );
}
