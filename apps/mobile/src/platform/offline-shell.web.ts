export const IS_SECURE_CONTEXT: boolean = window.isSecureContext;

export async function installOfflineShell(): Promise<void> {
  if (__DEV__ || !IS_SECURE_CONTEXT) return;
  await navigator.serviceWorker.register('/app/service-worker.js');
}
