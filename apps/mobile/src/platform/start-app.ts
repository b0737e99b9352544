import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';

export function startApp(root: () => ComponentType): void {
  registerRootComponent(root());
}
