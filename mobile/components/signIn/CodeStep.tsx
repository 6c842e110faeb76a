import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/EmptyState';
import { FailureNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/contexts/AccountContext';
import { useWording } from '@/contexts/WordingContext';
import { useTask } from '@/hooks/useTask';
import { failureCodeOf } from '@/services/api/failure';
import { CodeCells } from './CodeCells';

export function CodeStep({ email, onBack }: { email: string; onBack(): void }): ReactNode {
  const { t } = useWording();
  const account = useAccount();
  const task = useTask();
  const [lastWork, setLastWork] = useState<() => Promise<void>>();
  const [round, setRound] = useState(0);
  const [wasSentAgain, setWasSentAgain] = useState(false);
  const emptyCells = (): void => setRound((count) => count + 1);

  function attempt(work: () => Promise<void>): void {
    setLastWork(() => work);
    setWasSentAgain(false);
    void task.run(work);
  }

  const verify = (code: string): Promise<void> =>
    account.verifyCode(email, code).catch((error: unknown) => {
      if (failureCodeOf(error) === 'invalid_code') emptyCells();
      throw error;
    });

  async function sendAgain(): Promise<void> {
    await account.requestCode(email);
    emptyCells();
    setWasSentAgain(true);
  }

  return (
    <>
      <Text className="text-center">{t('signIn.sentTo', { email })}</Text>
      <CodeCells key={round} onComplete={(code) => attempt(() => verify(code))} />
      {task.isBusy && <Spinner />}
      <FailureNotice
        failure={task.failure}
        onRetry={task.failure === 'network' && lastWork ? () => attempt(lastWork) : undefined}
      />
      {wasSentAgain && (
        <Text role="status" size="secondary" tone="green" className="text-center">
          {t('signIn.sentAgain')}
        </Text>
      )}
      <Button look="link" label={t('signIn.sendAgain')} onPress={() => attempt(sendAgain)} />
      <Button look="link" label={t('signIn.otherAddress')} onPress={onBack} />
    </>
  );
}
