import type { ActionType, CaseAction } from '@janitorial/domain';
import { caseActionSchema } from '@janitorial/domain/schemas';
import { useState } from 'react';
import { useMembership } from '@/contexts/MemberContext';
import type { ActionFields } from '@/hooks/useQueueAction';
import { useTask, type Task } from '@/hooks/useTask';
import { useValidation, type Validation } from '@/hooks/useValidation';

export interface ActionSheetProps {
  /** Queues the action. The sheet closes itself after it. */
  onAct(fields: ActionFields): Promise<void>;
  onClose(): void;
}

interface ActionForm
  extends Pick<Task, 'isBusy' | 'failure'>, Pick<Validation<CaseAction>, 'errors'> {
  submit(): void;
}

/** Checks an action's fields by the server's schema, and hands over the clean ones once. */
export function useActionForm(
  fields: { type: ActionType; id?: string },
  send: (action: CaseAction) => Promise<void>,
): ActionForm {
  const [id] = useState(useMembership().workspace.newId);
  // The real version is added when the action is queued.
  const { errors, check } = useValidation(caseActionSchema, { id, version: 1, ...fields });
  const { run, isBusy, failure } = useTask();
  return {
    errors,
    isBusy,
    failure,
    submit() {
      const action = check();
      if (action) void run(() => send(action));
    },
  };
}
