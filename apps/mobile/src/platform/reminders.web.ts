import type { Reminders } from './reminders.types.ts';
import { saveFile } from './save-file';

// A closed page cannot raise a notification without a push server, so the reminder goes to the person's own calendar.
export const reminders: Reminders = {
  async set({ id, title, body, day, times }) {
    const { default: ical } = await import('ical-generator');
    const alarms = times.map((at) => ({ trigger: new Date(at) }));
    const start = new Date(`${day}T00:00:00Z`);
    const calendar = ical({ events: [{ id, start, allDay: true, summary: title, description: body, alarms }] });
    await saveFile('deadline.ics', calendar.toString(), 'text/calendar');
    return 'calendar';
  },

  cancel: async () => {},
};
