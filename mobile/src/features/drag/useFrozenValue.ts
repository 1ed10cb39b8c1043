import { useLayoutEffect, useRef } from 'react';

/** While `isFrozen`, returns the value from before it, so that nothing shifts under the finger. */
export function useFrozenValue<Value>(value: Value, isFrozen: boolean): Value {
  const lastValue = useRef(value);
  useLayoutEffect(() => {
    if (!isFrozen) lastValue.current = value;
  });
  return isFrozen ? lastValue.current : value;
}
