import { createElement, Fragment, type ReactNode } from 'react';

/** Parts of a text, which never move and so need no keys. */
export function inOrder(parts: ReactNode[]): ReactNode {
  return createElement(Fragment, null, ...parts);
}
