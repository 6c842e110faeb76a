import { LANGUAGES, LIMITS, type Language } from '@janitorial/domain';
import { newOrganizationSchema } from '@janitorial/domain/schemas';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { ConnectionNotice } from '@/components/management/ConnectionNotice';
import { Labelled } from '@/components/management/Labelled';
import { SignOutRow } from '@/components/profile/SignOutRow';
import { Button } from '@/components/ui/Button';
import { Card, Group } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { FailureNotice, Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Scroller } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { Tiles } from '@/components/ui/Tiles';
import { useAccount } from '@/contexts/AccountContext';
import { useWording } from '@/contexts/WordingContext';
import { useTask } from '@/hooks/useTask';
import { useValidation } from '@/hooks/useValidation';
import { LANGUAGE_NAMES } from '@/locales/names';
import type { Session } from '@/services/account/session';
import { saveAndReload } from '@/services/management/failures';
import { CheckAgain } from './CheckAgain';

interface CreateOrganizationProps {
  session: Session;
  /** Goes back to the invites, if there are any. */
  onShowInvites?(): void;
  onSubmit(): void;
}

export function CreateOrganization({
  session,
  onShowInvites,
  onSubmit,
}: CreateOrganizationProps): ReactNode {
  const { t, language: shownLanguage } = useWording();
  const account = useAccount();
  const nameInput = useRef<TextInput>(null);
  const siteInput = useRef<TextInput>(null);
  const [name, setName] = useState('');
  const [siteName, setSiteName] = useState('');
  const [language, setLanguage] = useState(shownLanguage);
  const { errors, check } = useValidation(newOrganizationSchema, { name, siteName, language });
  const { run, isBusy, failure } = useTask();

  function submit(): void {
    const fields = check();
    if (!fields) {
      const isNamed = newOrganizationSchema.shape.name.safeParse(name).success;
      return (isNamed ? siteInput : nameInput).current?.focus();
    }
    onSubmit();
    void run(() => saveAndReload(session.api.createOrganization(fields), account.refreshMe));
  }

  return (
    <Screen
      title={t('welcome.createTitle')}
      footer={
        <>
          <FailureNotice failure={failure} />
          <Button isMain label={t('welcome.create')} isBusy={isBusy} onPress={submit} />
        </>
      }
    >
      <Scroller>
        <ConnectionNotice failure={null} />
        {session.me.expiredInvites.map(({ id, organizationName: organization }) => (
          <Notice
            key={id}
            icon={CalendarX}
            tint="amber"
            message={t('welcome.expired', { organization })}
            detail={t('welcome.expiredHint')}
          />
        ))}
        {onShowInvites ? (
          <Button label={t('welcome.showInvites')} onPress={onShowInvites} />
        ) : (
          <Card title={t('welcome.expectingTitle')}>
            <Text size="secondary" tone="muted">
              {t('welcome.expectingBody')}
            </Text>
            <CheckAgain noNews={t('welcome.noInviteYet')} />
          </Card>
        )}
        <Card>
          <Field
            ref={nameInput}
            label={t('welcome.organizationName')}
            value={name}
            onChangeText={setName}
            error={errors.name}
            limit={LIMITS.name.max}
            autoCapitalize="words"
            enterKeyHint="next"
            onSubmitEditing={() => siteInput.current?.focus()}
          />
          <Field
            ref={siteInput}
            label={t('welcome.siteName')}
            placeholder={t('welcome.siteExample')}
            value={siteName}
            onChangeText={setSiteName}
            error={errors.siteName}
            limit={LIMITS.name.max}
            enterKeyHint="done"
          />
          <Labelled label={t('profile.language')}>
            <Tiles<Language>
              label={t('profile.language')}
              tiles={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
              value={language}
              onChange={setLanguage}
            />
          </Labelled>
          <Text size="secondary" tone="muted">
            {t('welcome.createHint')}
          </Text>
        </Card>
        <Group>
          <SignOutRow />
        </Group>
      </Scroller>
    </Screen>
  );
}
