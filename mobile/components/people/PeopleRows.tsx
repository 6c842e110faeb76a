import { dayOf, type Invite, type Member, type Role } from '@janitorial/domain';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Shield from 'lucide-react-native/icons/shield';
import User from 'lucide-react-native/icons/user';
import Wrench from 'lucide-react-native/icons/wrench';
import { memo, type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Box } from '@/components/ui/Box';
import type { Glyph } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useMembership } from '@/contexts/MemberContext';
import { useWording } from '@/contexts/WordingContext';
import { useDescribeAccess } from './useDescribeAccess';

export const ROLE_ICONS: Record<Role, Glyph> = { reporter: User, janitor: Wrench, admin: Shield };

function Details({ lines, alert }: { lines: string[]; alert: string | null }): ReactNode {
  return (
    <Box className="gap-0.5">
      <Text size="secondary" tone="muted">
        {lines.join('\n')}
      </Text>
      {alert && <Badge label={alert} tint="amber" />}
    </Box>
  );
}

export const MemberRow = memo(function MemberRow({ member }: { member: Member }): ReactNode {
  const { t } = useWording();
  const describeAccess = useDescribeAccess();
  const isMe = useMembership().member.id === member.id;
  return (
    <Row
      leadsOn
      icon={ROLE_ICONS[member.role]}
      title={isMe ? t('manage.you', { name: member.displayName }) : member.displayName}
      subtitle={
        <Details
          lines={[member.email, describeAccess(member)]}
          alert={member.active ? null : t('people.inactive')}
        />
      }
      onPress={() => router.navigate(`/people/${member.id}`)}
    />
  );
});

interface InviteRowProps {
  invite: Invite;
  now: Date;
  onPress(invite: Invite): void;
}

export const InviteRow = memo(function InviteRow({
  invite,
  now,
  onPress,
}: InviteRowProps): ReactNode {
  const { t, formatDay } = useWording();
  const describeAccess = useDescribeAccess();
  const expiry = new Date(invite.expiresAt);
  const hasExpired = expiry <= now;
  const lines = [describeAccess(invite)];
  if (!hasExpired) lines.push(t('people.expires', { day: formatDay(dayOf(expiry)) }));
  return (
    <Row
      leadsOn
      icon={Mail}
      title={invite.email}
      subtitle={<Details lines={lines} alert={hasExpired ? t('people.expired') : null} />}
      onPress={() => onPress(invite)}
    />
  );
});
