import { isRunningInExpoGo } from 'expo';
import type * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushPermission, Tray } from './pushService';

const CHANNEL = 'cases';

// Importing expo-notifications throws in Expo Go on Android.
const library: typeof Notifications | null =
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  Platform.OS === 'android' && isRunningInExpoGo() ? null : require('expo-notifications');

// Without a handler, a notification stays hidden while the app is open.
library?.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function permission(): Promise<PushPermission> {
  const answer = await library?.getPermissionsAsync();
  if (answer?.granted) return 'granted';
  return answer?.canAskAgain ? 'undetermined' : 'denied';
}

export const tray: Tray = {
  permission,
  async askPermission() {
    if ((await permission()) === 'undetermined') await library?.requestPermissionsAsync();
  },
  async show({ id, caseId, title, body }, channelName) {
    if (!library || (await permission()) !== 'granted') return false;
    const isAndroid = Platform.OS === 'android';
    if (isAndroid) {
      await library.setNotificationChannelAsync(CHANNEL, {
        name: channelName,
        importance: library.AndroidImportance.HIGH,
      });
    }
    await library.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { caseId }, sound: true },
      trigger: isAndroid ? { channelId: CHANNEL } : null,
    });
    return true;
  },
  onTap(handler) {
    if (!library) return () => undefined;
    function open(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      library?.clearLastNotificationResponse();
      const { identifier, content } = response.notification.request;
      const caseId = content.data?.caseId;
      if (typeof caseId === 'string') handler({ id: identifier, caseId });
    }
    const subscription = library.addNotificationResponseReceivedListener(open);
    // The tap that started the app, or that came while nobody was signed in.
    open(library.getLastNotificationResponse());
    return () => subscription.remove();
  },
  clear: async () => library?.dismissAllNotificationsAsync(),
};
