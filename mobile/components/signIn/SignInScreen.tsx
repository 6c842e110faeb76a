import { requestCodeSchema } from '@janitorial/domain/schemas';
import { Image } from 'expo-image';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EMAIL_INPUT, Field } from '@/components/ui/Field';
import { FailureNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Scroller } from '@/components/ui/Scroller';
import { Text } from '@/components/ui/Text';
import { useAccount, useAccountState } from '@/contexts/AccountContext';
import { useWording } from '@/contexts/WordingContext';
import { useTask } from '@/hooks/useTask';
import { useValidation } from '@/hooks/useValidation';
import { CodeStep } from './CodeStep';

export function SignInScreen(): ReactNode {
  const { t } = useWording();
  const account = useAccount();
  const { session, hasExpired } = useAccountState();
  const [email, setEmail] = useState('');
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { errors, check } = useValidation(requestCodeSchema, { email });
  const request = useTask();

  if (session) return <Redirect href={session.workspace ? '/' : '/welcome'} />;

  function sendCode(): void {
    const address = check()?.email;
    if (address)
      void request.run(() => account.requestCode(address).then(() => setSentTo(address)));
  }

  return (
    <Screen>
      <Scroller>
        <Box className="w-full max-w-dialog grow justify-center gap-3 self-center py-6">
          <Box className="mb-6 items-center gap-2">
            <Box className="mb-2 rounded-sheet bg-action">
              <Image
                source={require('@/assets/mark.png')}
                alt=""
                accessibilityLabel=""
                style={{ width: 88, height: 88 }}
              />
            </Box>
            <Text role="heading" aria-level={1} size="title" tone="blue">
              {t('common.appName')}
            </Text>
            <Text tone="muted" className="text-center">
              {t('signIn.tagline')}
            </Text>
          </Box>
          {sentTo ? (
            <CodeStep email={sentTo} onBack={() => setSentTo(null)} />
          ) : (
            <Card>
              {hasExpired && <FailureNotice failure="unauthenticated" />}
              <Field
                {...EMAIL_INPUT}
                label={t('signIn.email')}
                value={email}
                onChangeText={setEmail}
                error={errors.email}
                autoComplete="email"
                enterKeyHint="send"
                onSubmitEditing={sendCode}
              />
              <FailureNotice failure={request.failure} onRetry={sendCode} />
              <Button
                isMain
                label={t('signIn.sendCode')}
                isBusy={request.isBusy}
                onPress={sendCode}
              />
            </Card>
          )}
        </Box>
      </Scroller>
    </Screen>
  );
}
