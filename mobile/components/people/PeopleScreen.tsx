import type { Invite, Member } from '@janitorial/domain';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, useState, type ReactNode } from 'react';
import { CardList } from '@/components/management/CardList';
import { ConnectionNotice } from '@/components/management/ConnectionNotice';
import { useWhenShown } from '@/components/management/useWhenShown';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { EmptyState, Spinner } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { useToast } from '@/contexts/ToastContext';
import { useWording } from '@/contexts/WordingContext';
import { useNow } from '@/hooks/useNow';
import { failureOfQuery } from '@/services/management/failures';
import { createTextFilter } from '@/services/management/people';
import { useInvitesQuery, useMembersQuery } from '@/services/management/queries';
import { InviteActions } from './InviteActions';
import { InviteSheet } from './InviteSheet';
import { InviteRow, MemberRow } from './PeopleRows';

const LISTS = ['members', 'invites'] as const;

export function PeopleScreen(): ReactNode {
  const { t } = useWording();
  const showToast = useToast();
  const now = useNow();
  const lists = { members: useMembersQuery(), invites: useInvitesQuery() };
  const [shown, setShown] = useState<(typeof LISTS)[number]>('members');
  const [query, setQuery] = useState('');
  const [isInviting, setIsInviting] = useState(false);
  const [opened, setOpened] = useState<Invite | null>(null);
  const refresh = (): void => LISTS.forEach((name) => void lists[name].refetch());
  useWhenShown(refresh);

  const { data: people, error } = lists[shown];
  const filter = useMemo(
    () =>
      createTextFilter<Member | Invite>(people ?? [], (person) =>
        [person.email, t(`role.${person.role}`), 'displayName' in person && person.displayName]
          .filter(Boolean)
          .join(' '),
      ),
    [people, t],
  );

  function confirmSent(email: string): void {
    setShown('invites');
    setQuery('');
    showToast({ icon: MailCheck, tone: 'green', title: t('people.inviteSent', { email }) });
  }

  function renderEmpty(): ReactNode {
    if (!people) return !error && <Spinner />;
    return people.length > 0 ? (
      <EmptyState icon={SearchX} title={t('schedule.noStaff')} />
    ) : (
      <EmptyState icon={Mail} title={t('people.noInvites')} hint={t('people.noInvitesHint')} />
    );
  }

  const header = (
    <>
      <ConnectionNotice failure={failureOfQuery(error)} onRetry={refresh} />
      {(lists.members.data ?? lists.invites.data) && (
        <>
          <SearchField label={t('schedule.searchPeople')} value={query} onChangeText={setQuery} />
          <ChipGroup label={t('plan.view')}>
            {LISTS.map((name) => (
              <Chip
                key={name}
                label={t(`people.${name}`, { total: lists[name].data?.length ?? 0 })}
                isChosen={name === shown}
                onPress={() => setShown(name)}
              />
            ))}
          </ChipGroup>
        </>
      )}
    </>
  );

  return (
    <Screen
      title={t('tabs.people')}
      footer={
        <Button
          isMain
          label={t('people.invite')}
          icon={UserPlus}
          onPress={() => setIsInviting(true)}
        />
      }
    >
      <CardList
        items={filter(query)}
        keyOf={({ id }) => id}
        renderRow={(person) =>
          'displayName' in person ? (
            <MemberRow member={person} />
          ) : (
            <InviteRow invite={person} now={now} onPress={setOpened} />
          )
        }
        header={header}
        empty={renderEmpty()}
      />
      <InviteSheet isOpen={isInviting} onSent={confirmSent} onClose={() => setIsInviting(false)} />
      {opened && (
        <InviteActions invite={opened} onSent={confirmSent} onClose={() => setOpened(null)} />
      )}
    </Screen>
  );
}
