import { useEffect, useState } from 'react';

import { MS_PER_MINUTE } from '../../domain/days';

/** The epoch time, updated once a minute, for labels such as "2 min ago". */
export function useCurrentTimeMs(): number {
  const [nowMs, setNowMs] = useState(() => Date.now());

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), MS_PER_MINUTE);
    return () => clearInterval(timer);
  }, []);

  return nowMs;
}
