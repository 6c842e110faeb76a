import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '@/contexts/AccountContext';
import { useMembership } from '@/contexts/MemberContext';
import { useToast } from '@/contexts/ToastContext';
import { useWording } from '@/contexts/WordingContext';
import { startLiveUpdates } from '@/services/liveUpdates';
import { createLocalPushService } from '@/services/push/localPushService';
import type { OpenedPush } from '@/services/push/pushService';
import { tray } from '@/services/push/tray';
import { inBackground } from '@/services/tasks';
import { useStableCallback } from './useStableCallback';

// `navigate` keeps a case that is already on top from opening twice.
const openCase = ({ caseId }: OpenedPush): void => router.navigate(`/cases/${caseId}`);

/** Live updates and pushes, for as long as the member is signed in. */
export function useLiveSession(token: string): void {
  const account = useAccount();
  const { workspace } = useMembership();
  const { t } = useWording();
  const showToast = useToast();
  const channelName = useStableCallback(() => t('tabs.cases'));

  useEffect(() => {
    const { socket, stop } = startLiveUpdates(account, workspace, token);
    const pushes = createLocalPushService(account.device, socket, tray, channelName);
    socket.on('connect', () => inBackground(pushes.register().then(workspace.api.savePushToken)));
    const stopOpening = pushes.onOpen(openCase);
    pushes.onReceive((push) => {
      if (AppState.currentState === 'background') return false;
      showToast({ icon: Bell, title: push.title, body: push.body, onPress: () => openCase(push) });
      return true;
    });

    return () => {
      stop();
      stopOpening();
      showToast(null);
      // On a shared phone the next person sees none of it.
      if (account.get().session?.workspace !== workspace) inBackground(tray.clear());
    };
  }, [account, workspace, token, showToast, channelName]);
}
