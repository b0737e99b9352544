/** Makes the result for each value once. Give a WeakMap where the values must not be kept alive. */
export function perValue<Value, Made>(
  make: (value: Value) => Made,
  made: {
    has(value: Value): boolean;
    get(value: Value): Made | undefined;
    set(value: Value, result: Made): unknown;
  } = new Map(),
): (value: Value) => Made {
  return (value) => {
    if (!made.has(value)) made.set(value, make(value));
    return made.get(value) as Made;
  };
}
