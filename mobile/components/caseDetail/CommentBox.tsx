import { LIMITS } from '@janitorial/domain';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useActionForm } from '@/components/actions/useActionForm';
import { useRemarkDraft } from '@/components/actions/useRemarkDraft';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FailureNotice } from '@/components/ui/Notice';
import { useWording } from '@/contexts/WordingContext';
import { useQueueAction } from '@/hooks/useQueueAction';
import type { CaseView } from '@/services/outbox/replay';

export function CommentBox({ view }: { view: CaseView }): ReactNode {
  const { t } = useWording();
  const queueAction = useQueueAction();
  const remark = useRemarkDraft(view.summary.id, 'commented');
  const { id, text } = remark.draft;
  const fields = { type: 'commented', id, text } as const;

  const form = useActionForm(fields, async () => {
    await queueAction(view, view.seen, fields);
    // What was typed while the comment was being saved is the start of the next.
    const typedSince = remark.latest().text;
    remark.restart();
    if (typedSince !== text) remark.update({ text: typedSince.replace(text, '') });
  });

  return (
    <>
      <Field
        multiline
        label={t('detail.comment')}
        value={text}
        onChangeText={(typed) => remark.update({ text: typed })}
        error={form.errors.text}
        limit={LIMITS.remark.max}
      />
      <FailureNotice failure={form.failure ?? remark.saveFailure} />
      <Button label={t('detail.send')} icon={Send} className="self-end" onPress={form.submit} />
    </>
  );
}
