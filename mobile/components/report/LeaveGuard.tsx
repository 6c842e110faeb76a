import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode, type RefObject } from 'react';
import { Confirmation } from '@/components/ui/Confirmation';
import { useWording } from '@/contexts/WordingContext';
import type { FailureCode } from '@/services/api/failure';

interface LeaveGuardProps {
  hasContent: boolean;
  isSubmitted: RefObject<boolean>;
  saveFailure: FailureCode | null;
  onDiscard(): void;
}

/** Asks what to do with a draft, whichever way the user leaves: button, gesture or back key. */
export function LeaveGuard({
  hasContent,
  isSubmitted,
  saveFailure,
  onDiscard,
}: LeaveGuardProps): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction | null>(null);

  usePreventRemove(hasContent, ({ data: { action } }) =>
    isSubmitted.current ? navigation.dispatch(action) : setExit(action),
  );
  if (!exit) return null;

  const leave = (): void => {
    setExit(null);
    navigation.dispatch(exit);
  };
  const discard = (): void => {
    onDiscard();
    leave();
  };

  return (
    <Confirmation
      title={t('report.leaveTitle')}
      body={t('report.leaveBody')}
      failure={saveFailure}
      choices={[
        { label: t('report.keepDraft'), look: 'filled', onPress: leave },
        { label: t('report.discardDraft'), look: 'warning', onPress: discard },
      ]}
      dismissLabel={t('report.keepEditing')}
      onDismiss={() => setExit(null)}
    />
  );
}
