import { type ReactNode, useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';
import { common } from '../i18n/common.ts';
import { type ToastAction, ToastHost, type ToastMessage } from './toast-host.tsx';

const listeners = new Set<() => void>();
let latest: ToastMessage | undefined;

export function toast(text: string, action?: ToastAction): void {
  AccessibilityInfo.announceForAccessibility(text);
  latest = { text, action };
  for (const listener of listeners) listener();
}

export function toastFailure(retry: () => unknown, text: string = common.t('actionFailed')): void {
  toast(text, { label: common.t('retry'), run: retry });
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    latest = undefined;
  };
}

/** Empty until the first toast, so that a launch does not wait for the library and its animations. */
export function Toasts(): ReactNode {
  const message = useSyncExternalStore(subscribe, () => latest);
  return message && <ToastHost message={message} />;
}
