import { Component, type ComponentType, createElement, type ReactNode, useEffect, useState } from 'react';
import { ErrorState, LoadingState } from '../ui/states.tsx';

export interface ScreenLoader {
  load(): Promise<ComponentType<never>>;
  loaded?: ComponentType<never>;
}

/** One screen's failure leaves the others usable. */
export class FailureBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    return this.state.failed ? <ErrorState onRetry={() => this.setState({ failed: false })} /> : this.props.children;
  }
}

/** React.lazy remembers a failed download for good, and here a retry must download again. */
export function LazyScreen({ loader, route }: { loader: ScreenLoader; route: unknown }): ReactNode {
  const [state, setState] = useState<'loading' | 'failed' | 'ready'>(loader.loaded ? 'ready' : 'loading');
  useEffect(() => {
    if (state !== 'loading') return;
    loader.load().then(
      (screen) => {
        loader.loaded = screen;
        setState('ready');
      },
      () => setState('failed'),
    );
  }, [loader, state]);

  if (state === 'failed') return <ErrorState onRetry={() => setState('loading')} />;
  if (!loader.loaded) return <LoadingState />;
  return (
    <FailureBoundary>{createElement(loader.loaded as ComponentType<{ route: unknown }>, { route })}</FailureBoundary>
  );
}
