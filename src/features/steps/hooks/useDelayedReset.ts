import { useEffect, useState } from 'react';

/** True while `isSet` is, and for `delayMs` afterwards. */
export function useDelayedReset(isSet: boolean, delayMs: number): boolean {
  const [wasSet, setWasSet] = useState(isSet);

  useEffect(() => {
    if (isSet) {
      setWasSet(true);
      return;
    }
    const timer = setTimeout(() => setWasSet(false), delayMs);
    return () => clearTimeout(timer);
  }, [isSet, delayMs]);

  return isSet || wasSet;
}
