import { useEffect, useState } from 'react';

export const WRITING_PAUSE_MS = 700;

/** `value`, once it has stopped changing for a moment. */
export function useSettled<T>(value: T, delay: number): T {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delay);
    return () => clearTimeout(timer);
  }, [value, delay]);
  return settled;
}
