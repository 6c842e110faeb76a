import type { Member } from '@janitorial/domain';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { ConnectionNotice } from '@/components/management/ConnectionNotice';
import { Identity } from '@/components/management/Identity';
import { adminOnly } from '@/components/management/adminOnly';
import { useWhenShown } from '@/components/management/useWhenShown';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Confirmation } from '@/components/ui/Confirmation';
import { EmptyState, Spinner } from '@/components/ui/EmptyState';
import { FailureNotice } from '@/components/ui/Notice';
import { Screen, goBack } from '@/components/ui/Screen';
import { Scroller } from '@/components/ui/Scroller';
import { useWording } from '@/contexts/WordingContext';
import { failureOfQuery } from '@/services/management/failures';
import { lacksSite, type Access } from '@/services/management/people';
import { useMembersQuery } from '@/services/management/queries';
import { AccessFields } from './AccessFields';
import { useMemberChange } from './useMemberChange';

function MemberForm({ member, notice }: { member: Member; notice: ReactNode }): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  // Only what was touched, so that a reload shows other people's changes and keeps these.
  const [edits, setEdits] = useState<Partial<Access>>({});
  const access = { role: member.role, siteIds: member.siteIds, ...edits };
  const { propose, question, confirm, dismiss, isBusy, failure } = useMemberChange(member, () => {
    if (navigation.isFocused()) goBack();
  });
  const isDeactivating = question?.change.active === false;

  function save(): void {
    if (Object.keys(edits).length === 0) goBack();
    else if (!lacksSite(access)) propose(edits);
  }

  return (
    <Screen
      hasBack
      title={t('people.detail')}
      footer={
        <>
          <FailureNotice failure={failure} />
          <Button isMain label={t('common.save')} isBusy={isBusy} onPress={save} />
        </>
      }
    >
      <Scroller>
        {notice}
        <Identity member={member}>
          {!member.active && <Badge label={t('people.inactive')} tint="amber" />}
        </Identity>
        <Card>
          <AccessFields
            showsErrors
            access={access}
            onChange={(change) => setEdits({ ...edits, ...change })}
          />
        </Card>
        {member.active ? (
          <Button
            look="warning"
            label={t('people.deactivate')}
            onPress={() => propose({ active: false })}
          />
        ) : (
          <Button
            label={t('people.reactivate')}
            isDisabled={lacksSite(access)}
            onPress={() => propose({ ...edits, active: true })}
          />
        )}
      </Scroller>
      {question && (
        <Confirmation
          title={
            isDeactivating
              ? t('people.deactivateTitle', { name: member.displayName })
              : t('people.changeTitle')
          }
          body={[
            question.releasedCount > 0
              ? t('people.releases', { count: question.releasedCount })
              : t('people.releasesNone'),
            ...(isDeactivating ? [t('people.deactivateBody')] : []),
          ].join(' ')}
          choices={[
            {
              label: t(isDeactivating ? 'people.deactivate' : 'common.save'),
              look: isDeactivating ? 'destructive' : 'filled',
              isBusy,
              onPress: confirm,
            },
          ]}
          dismissLabel={t('common.cancel')}
          onDismiss={dismiss}
        />
      )}
    </Screen>
  );
}

function MemberDetail(): ReactNode {
  const { t } = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: members, error, isFetching, refetch } = useMembersQuery();
  useWhenShown(refetch);
  const member = members?.find((candidate) => candidate.id === id);
  const notice = <ConnectionNotice failure={failureOfQuery(error)} onRetry={refetch} />;

  if (member) return <MemberForm key={id} member={member} notice={notice} />;
  return (
    <Screen hasBack title={t('people.detail')}>
      <Scroller>
        {notice}
        {isFetching ? (
          <Spinner />
        ) : (
          !error && <EmptyState icon={SearchX} title={t('people.missing')} />
        )}
      </Scroller>
    </Screen>
  );
}

export const MemberScreen = adminOnly(MemberDetail);
