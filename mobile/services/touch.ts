import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { inBackground } from './tasks';

/** Lets someone in gloves feel that a tap was taken. */
export function confirmByTouch(): void {
  inBackground(notificationAsync(NotificationFeedbackType.Success));
}
