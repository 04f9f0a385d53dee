export { Landscape } from './Landscape';
export { Pager } from './Pager';
export { reportSaveError } from './saveErrors';
export { SyncSummaryBadge } from './SyncSummaryBadge';
export { useIsNarrow } from './useIsNarrow';
