import * as System from 'expo-notifications';
import { notifications } from './notifications';
import { CHANNEL_ID } from './notifications.types.ts';
import type { Reminders } from './reminders.types.ts';

export const reminders: Reminders = {
  async set({ id, title, body, path, times }) {
    if (!(await notifications.askPermission())) return 'refused';
    for (const date of times)
      await System.scheduleNotificationAsync({
        identifier: `${id}/${date}`,
        content: { title, body, data: { path } },
        trigger: { type: System.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
      });
    return 'notification';
  },

  async cancel(id) {
    for (const { identifier } of await System.getAllScheduledNotificationsAsync())
      if (identifier.startsWith(`${id}/`)) await System.cancelScheduledNotificationAsync(identifier);
  },
};
