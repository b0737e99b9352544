import { type ComponentType, isValidElement, memo, type ReactNode, useLayoutEffect, useRef, useState } from 'react';

type Handler = (...args: unknown[]) => unknown;

const isHandler = (name: string, value: unknown): boolean =>
  typeof value === 'function' && /^(?:on[A-Z]|ref$)/.test(name);

const isData = (value: unknown): value is Record<string, unknown> =>
  Array.isArray(value) || (value?.constructor === Object && !isValidElement(value));

/** Whether two props would draw the same: equal, or lists or plain records of such, as choices and readings are. */
function isSame(a: unknown, b: unknown, depth = 3): boolean {
  if (Object.is(a, b)) return true;
  if (depth === 0 || !isData(a) || !isData(b)) return false;
  const names = Object.keys(a);
  return (
    names.length === Object.keys(b).length && names.every((name) => name in b && isSame(a[name], b[name], depth - 1))
  );
}

/**
 * A control that is not drawn again merely because its handlers or choices were written anew. Without this, one key typed into a
 * long form redraws every control in it. The newest handler is always the one called.
 */
export function steady<Props extends object>(Control: ComponentType<Props>): (props: Props) => ReactNode {
  const Remembered = memo(Control, (before, after) => isSame(before, after)) as unknown as ComponentType<object>;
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
