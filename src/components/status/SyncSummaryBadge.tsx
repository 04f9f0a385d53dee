import type { SyncSummary } from '../../sync';
import { SyncBadge } from './SyncBadge';

interface SyncSummaryBadgeProps {
  sync: SyncSummary;
  isOnPhoto?: boolean;
  onPress(): void;
}

/** The sync badge of a whole trip or step. */
export function SyncSummaryBadge({ sync, ...props }: SyncSummaryBadgeProps) {
  const { state, needsLocation, uploadedMediaCount, totalMediaCount } = sync;
  const current = Math.min(uploadedMediaCount + 1, totalMediaCount);
  return (
    <SyncBadge
      {...props}
      state={needsLocation && state === 'local' ? 'needsLocation' : state}
      progress={current > 0 ? { current, total: totalMediaCount } : undefined}
    />
  );
}
