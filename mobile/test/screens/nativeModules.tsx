// Stand-ins for the native modules, written from their types and sources.
import { randomUUID } from 'node:crypto';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import sharp from 'sharp';
import { File, Paths, pathOf } from './fileSystem';

export const freshPhone = () => ({
  isCameraAllowed: true,
  library: [],
  pendingPick: null,
  notifications: { granted: false, canAskAgain: true },
  allowsNotifications: true,
  tray: [],
  lastTap: null,
  tapListeners: new Set(),
});
export const phone = { serverUrl: '', ...freshPhone() };

async function intoCache(image) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  await image.toFile(file.path);
  return { uri: file.uri };
}

/** A photo as a phone's camera saves it: lying on its side, with a tag that says so. */
export const cameraPhoto = () =>
  intoCache(
    sharp({ create: { width: 2400, height: 1800, channels: 3, background: 'teal' } }).withMetadata({
      orientation: 6,
    }),
  );

export const camera = {
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: phone.isCameraAllowed }) },
  CameraView({ ref, onCameraReady, enableTorch }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: cameraPhoto }));
    useEffect(() => onCameraReady(), [onCameraReady]);
    return <View testID={enableTorch ? 'lit-camera' : 'camera'} />;
  },
};

export const imagePicker = {
  launchImageLibraryAsync: async ({ selectionLimit }) => ({
    canceled: false,
    assets: phone.library.slice(0, selectionLimit),
  }),
  async getPendingResultAsync() {
    const result = phone.pendingPick;
    phone.pendingPick = null;
    return result;
  },
};

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri) {
      const image = sharp(pathOf(uri)).autoOrient();
      const context = {
        release() {},
        resize: (size) => image.resize({ ...size, fit: 'fill' }) && context,
        async renderAsync() {
          const { data, info } = await image.clone().toBuffer({ resolveWithObject: true });
          return {
            ...info,
            release() {},
            saveAsync: ({ format }) => intoCache(sharp(data).toFormat(format)),
          };
        },
      };
      return context;
    },
  },
};

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => phone.notifications,
  requestPermissionsAsync: async () =>
    (phone.notifications = { granted: phone.allowsNotifications, canAskAgain: false }),
  scheduleNotificationAsync: async (request) => phone.tray.push(request),
  dismissAllNotificationsAsync: async () => void (phone.tray = []),
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => void (phone.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    phone.tapListeners.add(listener);
    return { remove: () => phone.tapListeners.delete(listener) };
  },
};

export function tapNotification(request) {
  const response = { notification: { request } };
  phone.lastTap = response;
  phone.tapListeners.forEach((listener) => listener(response));
}
