import { LIMITS } from '@janitorial/domain';
import { siteUpdateSchema } from '@janitorial/domain/schemas';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/contexts/WordingContext';
import { useTask } from '@/hooks/useTask';
import { useValidation } from '@/hooks/useValidation';

const namedSchema = siteUpdateSchema.pick({ name: true });

interface NameSheetProps {
  title: string;
  /** Left out for something new. */
  current?: { name: string; archived?: boolean };
  /** Offers Archive or Restore, with these words on what archiving does. */
  archiveHint?: string;
  onSave(fields: { name: string; archived?: boolean }): Promise<unknown>;
  onClose(): void;
}

/** Names something new, or renames, archives or restores what exists. */
export function NameSheet({
  title,
  current,
  archiveHint,
  onSave,
  onClose,
}: NameSheetProps): ReactNode {
  const { t } = useWording();
  const [typed, setTyped] = useState<string | null>(null);
  const name = typed ?? current?.name ?? '';
  const { errors, check } = useValidation(namedSchema, { name });
  const task = useTask();
  const isArchived = current?.archived;

  function save(archived: boolean | undefined): void {
    const fields = check();
    if (fields) void task.run(() => onSave({ ...fields, archived }).then(onClose));
  }
  const submit = (): void => save(isArchived);

  return (
    <FormSheet
      title={title}
      submitLabel={t(current ? 'common.save' : 'manage.add')}
      form={{ ...task, submit }}
      onClose={onClose}
    >
      <Field
        label={t('manage.name')}
        value={name}
        onChangeText={setTyped}
        error={errors.name}
        limit={LIMITS.name.max}
        autoFocus={!archiveHint}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {archiveHint && (
        <>
          <Button
            label={t(isArchived ? 'manage.restore' : 'manage.archive')}
            icon={isArchived ? ArchiveRestore : Archive}
            look={isArchived ? 'quiet' : 'warning'}
            onPress={() => save(!isArchived)}
          />
          <Text size="secondary" tone="muted">
            {archiveHint}
          </Text>
        </>
      )}
    </FormSheet>
  );
}
