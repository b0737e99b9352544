import type { Notifications } from './notifications.types.ts';

const SUPPORTED = 'Notification' in window && 'serviceWorker' in navigator;

export const notifications: Notifications = {
  askPermission: async () => SUPPORTED && (await Notification.requestPermission()) === 'granted',

  async show({ id, title, body, path }) {
    if (!SUPPORTED || Notification.permission !== 'granted') return;
    // Phone browsers show a notification only through the service worker.
    const registration = await navigator.serviceWorker.getRegistration();
    await registration?.showNotification(title, { body, tag: id, data: path, icon: '/app/icons/icon-192.png' });
  },

  // The service worker opens the page.
  onOpen: () => () => {},
};
