import { useEffect, useState } from "react";

const DEFAULT_DELAY_MS = 250;

/** Returns `value` once it has stayed the same for `delayMs`. */
export function useDebouncedValue<Value>(
  value: Value,
  delayMs = DEFAULT_DELAY_MS,
): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);

  return debouncedValue;
}
