import type { Member } from '@janitorial/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { useMembership } from '@/contexts/MemberContext';
import { useToast } from '@/contexts/ToastContext';
import { useWording } from '@/contexts/WordingContext';
import { useTask, type Task } from '@/hooks/useTask';
import { countReleased, saveMember, type MemberChange } from '@/services/management/people';
import { inBackground } from '@/services/tasks';

interface Question {
  change: MemberChange;
  releasedCount: number;
}

interface MemberChanging extends Pick<Task, 'isBusy' | 'failure'> {
  /** Saves at once, unless the change ends someone's access or releases cases. */
  propose(change: MemberChange): void;
  question: Question | null;
  confirm(): void;
  dismiss(): void;
}

export function useMemberChange(subject: Member, onSaved: () => void): MemberChanging {
  const { t } = useWording();
  const account = useAccount();
  const { member: me, workspace } = useMembership();
  const showToast = useToast();
  const { run, isBusy, failure } = useTask();
  const [question, setQuestion] = useState<Question | null>(null);

  async function save(change: MemberChange): Promise<void> {
    // A refusal is shown on the screen itself, next to the reloaded member.
    await saveMember(workspace, subject, change).finally(() => setQuestion(null));
    const title = t('people.saved', { name: subject.displayName });
    showToast({ icon: CircleCheck, tone: 'green', title });
    onSaved();
    if (subject.id === me.id) inBackground(account.refresh());
  }

  async function propose(change: MemberChange): Promise<void> {
    const loads = await workspace.api.memberWorkload(subject.id);
    const releasedCount = countReleased(loads, { ...subject, ...change });
    if (releasedCount > 0 || change.active === false) setQuestion({ change, releasedCount });
    else await save(change);
  }

  return {
    isBusy,
    failure,
    question,
    propose: (change) => void run(() => propose(change)),
    confirm: () => void (question && run(() => save(question.change))),
    dismiss: () => setQuestion(null),
  };
}
