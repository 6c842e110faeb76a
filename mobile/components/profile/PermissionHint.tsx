import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { useWhenShown } from '@/components/management/useWhenShown';
import { Notice } from '@/components/ui/Notice';
import { useWording } from '@/contexts/WordingContext';
import type { PushPermission } from '@/services/push/pushService';
import { tray } from '@/services/push/tray';
import { inBackground } from '@/services/tasks';

/** Shown while the system keeps notifications from the member. */
export function PermissionHint(): ReactNode {
  const { t } = useWording();
  const [permission, setPermission] = useState<PushPermission>('granted');
  const check = (): Promise<void> => tray.permission().then(setPermission);
  useWhenShown(check);
  if (permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? { label: t('profile.openSettings'), onPress: () => inBackground(Linking.openSettings()) }
      : {
          label: t('profile.allow'),
          onPress: () => inBackground(tray.askPermission().then(check)),
        };
  return (
    <Notice icon={BellOff} tint="amber" message={t(`profile.${permission}`)} action={action} />
  );
}
