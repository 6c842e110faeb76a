import { newInviteSchema } from '@janitorial/domain/schemas';
import { useState, type ReactNode } from 'react';
import { EMAIL_INPUT, Field } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { useMemberState, useMembership } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import { useTask } from '@/hooks/useTask';
import { useValidation } from '@/hooks/useValidation';
import { lacksSite, sendInvite, type Access } from '@/services/management/people';
import { AccessFields } from './AccessFields';

interface InviteSheetProps {
  isOpen: boolean;
  onSent(email: string): void;
  onClose(): void;
}

/** The address outlives the sheet until it is sent. Role and sites stay for the next invite. */
export function InviteSheet({ isOpen, onSent, onClose }: InviteSheetProps): ReactNode {
  const { t } = useWording();
  const { workspace } = useMembership();
  const sites = useMemberState((state) => state.directory.sites) ?? [];
  const inUse = sites.filter(({ archived }) => !archived).map(({ id }) => id);
  const [email, setEmail] = useState('');
  const [chosen, setChosen] = useState<Partial<Access>>({});
  const [wasTried, setWasTried] = useState(false);
  const access: Access = { role: 'reporter', siteIds: inUse.length === 1 ? inUse : [], ...chosen };
  const { errors, check } = useValidation(newInviteSchema, { email, ...access });
  const task = useTask();

  function submit(): void {
    const fields = check();
    setWasTried(true);
    if (!fields || lacksSite(access)) return;
    void task.run(async () => {
      await sendInvite(workspace, fields);
      setEmail('');
      onSent(fields.email);
      onClose();
    });
  }

  if (!isOpen) return null;
  return (
    <FormSheet
      title={t('people.invite')}
      submitLabel={t('people.sendInvite')}
      form={{ ...task, submit }}
      onClose={onClose}
    >
      <Field
        {...EMAIL_INPUT}
        autoFocus
        label={t('signIn.email')}
        value={email}
        onChangeText={setEmail}
        error={errors.email}
        autoComplete="off"
      />
      <AccessFields
        access={access}
        showsErrors={wasTried}
        onChange={(change) => setChosen({ ...chosen, ...change })}
      />
    </FormSheet>
  );
}
