import type { Invite } from '@janitorial/domain';
import Building from 'lucide-react-native/icons/building';
import type { ReactNode } from 'react';
import { Group } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useWording } from '@/contexts/WordingContext';

interface InviteChoicesProps {
  title?: string;
  invites: Invite[];
  onChoose(invite: Invite): void;
}

export function InviteChoices({ title, invites, onChoose }: InviteChoicesProps): ReactNode {
  const { t } = useWording();
  return (
    <Group title={title}>
      {invites.map((invite) => (
        <Row
          key={invite.id}
          leadsOn
          icon={Building}
          title={t('welcome.join', { organization: invite.organizationName })}
          subtitle={t(`role.${invite.role}`)}
          onPress={() => onChoose(invite)}
        />
      ))}
    </Group>
  );
}
