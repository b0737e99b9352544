import { type ComponentType, memo, type ReactNode, useLayoutEffect, useRef, useState } from 'react';

type Handler = (...args: unknown[]) => unknown;

const isHandler = (name: string, value: unknown): boolean =>
  typeof value === 'function' && /^(?:on[A-Z]|ref$)/.test(name);

/**
 * A control that is not drawn again merely because its handlers were written anew. Without this, one key typed into a
 * long form redraws every control in it. The newest handler is always the one called.
 */
export function steady<Props extends object>(Control: ComponentType<Props>): (props: Props) => ReactNode {
  const Remembered = memo(Control) as unknown as ComponentType<object>;
  return function Steady(props) {
    const newest = useRef(props as Record<string, Handler | undefined>);
    const [relays] = useState<Record<string, Handler>>({});
    useLayoutEffect(() => {
      newest.current = props as Record<string, Handler | undefined>;
    });
    const relayed = { ...props } as Record<string, unknown>;
    for (const name in relayed) {
      if (!isHandler(name, relayed[name])) continue;
      relays[name] ??= (...args) => newest.current[name]?.(...args);
      relayed[name] = relays[name];
    }
    return <Remembered {...relayed} />;
  };
}
