import * as System from 'expo-notifications';
import { Platform } from 'react-native';
import { deviceLanguage } from './device-language.ts';
import { CHANNEL_ID, type Notifications } from './notifications.types.ts';

System.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

const CHANNEL_NAME = { ko: '리콜, 기한과 신청 소식', en: 'Recalls, deadlines and your requests' };

/** Android 13 asks for no permission until a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await System.setNotificationChannelAsync(CHANNEL_ID, {
    name: CHANNEL_NAME[deviceLanguage()],
    importance: System.AndroidImportance.HIGH,
  });
}

export const notifications: Notifications = {
  async askPermission() {
    await createChannel();
    return (await System.requestPermissionsAsync()).granted;
  },

  async show({ id, title, body, path }) {
    if (!(await System.getPermissionsAsync()).granted) return;
    await createChannel();
    await System.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path } },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  onOpen(listener) {
    function open(response: System.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      System.clearLastNotificationResponse();
      listener(path);
    }
    // A tap that launched the app came before anyone was listening.
    open(System.getLastNotificationResponse());
    const subscription = System.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
