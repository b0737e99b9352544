import * as System from 'expo-notifications';
import type { Notifications } from './notifications.types.ts';

System.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const notifications: Notifications = {
  askPermission: async () => (await System.requestPermissionsAsync()).granted,

  async show({ id, title, body, path }) {
    if (!(await System.getPermissionsAsync()).granted) return;
    await System.scheduleNotificationAsync({ identifier: id, content: { title, body, data: { path } }, trigger: null });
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
