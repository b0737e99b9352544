import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import { openTextFiles } from './text-files.web.ts';

/**
 * react-native-web tries style rules that the browser refuses. If the bundle's own frame is in that error's stack, V8
 * may parse the whole bundle again to find its line, as it does under an inspector. So the app's modules load once that frame has returned.
 */
export function startApp(root: () => ComponentType): void {
  openTextFiles();
  queueMicrotask(() => registerRootComponent(root()));
}
