import { useEffect, useEffectEvent, useRef } from 'react';

import { useNetworkState } from '../../../hooks';
import { isConnectionFailure } from '../jobs/failures';
import type { JobState } from '../jobs/Job';

/** Calls `resumeJob` when the phone comes online, if `job` lost its connection. */
export function useResumeOnReconnect(
  job: JobState<unknown>,
  resumeJob: () => void,
): void {
  const { isConnected } = useNetworkState();
  const wasConnected = useRef(isConnected);
  const resumeInterruptedJob = useEffectEvent(() => {
    if (job.status === 'failed' && isConnectionFailure(job.failure)) {
      resumeJob();
    }
  });

  useEffect(() => {
    if (isConnected && !wasConnected.current) {
      resumeInterruptedJob();
    }
    wasConnected.current = isConnected;
  }, [isConnected]);
}
