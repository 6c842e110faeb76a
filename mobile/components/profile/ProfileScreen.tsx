import { LANGUAGES } from '@janitorial/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Globe from 'lucide-react-native/icons/globe';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import { ConnectionNotice } from '@/components/management/ConnectionNotice';
import { Identity } from '@/components/management/Identity';
import { NameSheet } from '@/components/management/NameSheet';
import { useWhenShown } from '@/components/management/useWhenShown';
import { Group } from '@/components/ui/Card';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Scroller } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/contexts/AccountContext';
import { useMembership } from '@/contexts/MemberContext';
import { useToast } from '@/contexts/ToastContext';
import { useWording } from '@/contexts/WordingContext';
import { LANGUAGE_NAMES } from '@/locales/names';
import { failureCodeOf } from '@/services/api/failure';
import { createProfileSaver, type ProfileChange } from '@/services/management/profile';
import { DeletionRow } from './DeletionRow';
import { LateInvites } from './LateInvites';
import { NotificationGroup } from './NotificationGroup';
import { PermissionHint } from './PermissionHint';
import { SignOutRow } from './SignOutRow';

export function ProfileScreen(): ReactNode {
  const { t, describeFailure } = useWording();
  const account = useAccount();
  const { me, member } = useMembership();
  const showToast = useToast();
  const [save] = useState(() => createProfileSaver(account));
  const [editing, setEditing] = useState<'name' | 'language' | null>(null);
  const close = (): void => setEditing(null);
  useWhenShown(account.refreshMe);

  const saveOrTell = (change: ProfileChange): Promise<void> =>
    save(change).catch((error: unknown) =>
      showToast({
        icon: CircleAlert,
        tone: 'red',
        title: t('profile.notSaved'),
        body: describeFailure(failureCodeOf(error)),
      }),
    );

  return (
    <Screen title={t('tabs.profile')}>
      <Scroller>
        <ConnectionNotice failure={null} message={t('profile.offline')} />
        <Identity member={member}>
          <Text size="secondary" tone="muted">
            {t(`role.${member.role}`)} · {me.organization?.name}
          </Text>
        </Identity>
        <LateInvites />
        <Group>
          <Row
            leadsOn
            icon={User}
            title={t('manage.name')}
            subtitle={member.displayName}
            onPress={() => setEditing('name')}
          />
          <Row
            leadsOn
            icon={Globe}
            title={t('profile.language')}
            subtitle={LANGUAGE_NAMES[member.language]}
            onPress={() => setEditing('language')}
          />
        </Group>
        <NotificationGroup
          saved={member.notifications}
          onSave={(notifications) => saveOrTell({ notifications })}
        />
        <PermissionHint />
        <Group title={t('profile.account')}>
          <SignOutRow />
          <DeletionRow />
        </Group>
      </Scroller>
      {editing === 'name' && (
        <NameSheet
          title={t('profile.yourName')}
          current={{ name: member.displayName }}
          onSave={({ name }) => save({ displayName: name })}
          onClose={close}
        />
      )}
      {editing === 'language' && (
        <ChoiceSheet
          title={t('profile.language')}
          choices={LANGUAGES.map((value) => ({ value, title: LANGUAGE_NAMES[value] }))}
          value={member.language}
          onChoose={(language) => void saveOrTell({ language })}
          onClose={close}
        />
      )}
    </Screen>
  );
}
