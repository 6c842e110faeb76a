import { LIMITS } from '@janitorial/domain';
import type { ReactNode } from 'react';
import { PhotoField } from '@/components/photos/PhotoField';
import { Field } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/contexts/WordingContext';
import { usePhotoIntake } from '@/hooks/usePhotoIntake';
import { useActionForm, type ActionSheetProps } from './useActionForm';
import { useRemarkDraft } from './useRemarkDraft';

interface RemarkSheetProps extends ActionSheetProps {
  caseId: string;
  type: 'held' | 'completed' | 'reopened';
  hint?: string;
}

/** An action that takes words, and for a completion photos. Closing the sheet keeps them. */
export function RemarkSheet({ caseId, type, hint, onAct, onClose }: RemarkSheetProps): ReactNode {
  const { t } = useWording();
  const remark = useRemarkDraft(caseId, type);
  const { id, text } = remark.draft;
  const intake = usePhotoIntake(remark);
  const takesPhotos = type === 'completed';
  const fields = { type, id, text };

  const form = useActionForm(fields, async (action) => {
    if (!(await intake.settle())) return;
    await onAct({ ...action, photos: takesPhotos ? remark.latest().photos : [] });
    remark.finish();
    onClose();
  });

  return (
    <FormSheet
      title={t(`action.${type}`)}
      submitLabel={t(`action.${type}`)}
      form={{ ...form, failure: form.failure ?? remark.saveFailure }}
      onClose={onClose}
    >
      {hint && (
        <Text size="secondary" tone="muted">
          {hint}
        </Text>
      )}
      <Field
        multiline
        autoFocus
        label={t(`remark.${type}`)}
        placeholder={type === 'reopened' ? t('common.optional') : undefined}
        value={text}
        onChangeText={(typed) => remark.update({ text: typed })}
        error={form.errors.text}
        limit={LIMITS.remark.max}
      />
      {takesPhotos && <PhotoField intake={intake} />}
    </FormSheet>
  );
}
