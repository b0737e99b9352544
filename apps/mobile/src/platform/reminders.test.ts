import * as System from 'expo-notifications';
import { Platform } from 'react-native';
import { reminders } from './reminders.ts';

test('a reminder is scheduled at each of its times, and cancelling it leaves the others', async () => {
  const notice = { id: 'a', title: 'T', body: 'B', path: 'deadline?reminder=a', day: '2030-01-02' };
  expect(await reminders.set({ ...notice, times: [1000, 2000] })).toBe('notification');
  const scheduled = System.scheduleNotificationAsync.mock.calls.map(([request]) => request);
  expect(scheduled).toMatchObject(
    [1000, 2000].map((date) => ({ trigger: { type: 'date', date }, content: { data: { path: notice.path } } })),
  );
  const channels = System.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channels).toEqual(Platform.OS === 'android' ? [scheduled[0].trigger.channelId] : []);

  System.getAllScheduledNotificationsAsync.mockResolvedValue([...scheduled, { identifier: 'ab/1000' }]);
  await reminders.cancel('a');
  expect(System.cancelScheduledNotificationAsync.mock.calls).toEqual([['a/1000'], ['a/2000']]);
});
