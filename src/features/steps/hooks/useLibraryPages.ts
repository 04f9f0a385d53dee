import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { TimeRange } from '../../../domain/libraryAssets';
import { useServices } from '../../../platform/ServicesContext';
import {
  mergeLibraryPage,
  type LibraryDay,
  type LibraryRow,
} from '../libraryRows';

const PAGE_SIZE = 180;

/** Each page carries the days of all earlier pages, so that merging is incremental. */
interface PageState {
  days: LibraryDay[];
  cursor: string | null;
}

const FIRST_PAGE: PageState = { days: [], cursor: null };

export interface LibraryPages {
  status: 'loading' | 'error' | 'ready';
  rows: LibraryRow[];
  /** The rows are valid, but the next page could not be read. */
  hasPageError: boolean;
  loadNextPage(): void;
  reload(): void;
}

interface LibraryPagesOptions {
  range: TimeRange | null;
  isEnabled: boolean;
  /** The pages are read again when this value changes. */
  accessKey: string;
}

export function useLibraryPages(options: LibraryPagesOptions): LibraryPages {
  const { range, isEnabled, accessKey } = options;
  const { photoLibrary } = useServices();
  const query = useInfiniteQuery({
    queryKey: ['libraryPages', range, accessKey],
    queryFn: async ({ pageParam }): Promise<PageState> => {
      const page = await photoLibrary.listAssets({
        ...range,
        limit: PAGE_SIZE,
        cursor: pageParam.cursor ?? undefined,
      });
      const days = mergeLibraryPage(pageParam.days, page.assets);
      return { days, cursor: page.nextCursor };
    },
    initialPageParam: FIRST_PAGE,
    getNextPageParam: page => (page.cursor === null ? undefined : page),
    enabled: isEnabled,
    structuralSharing: false,
    gcTime: 0,
  });

  const days = query.data?.pages.at(-1)?.days;
  const rows = useMemo(() => days?.flatMap(day => day.rows) ?? [], [days]);
  const pendingStatus = query.isError ? 'error' : 'loading';

  return {
    status: days ? 'ready' : pendingStatus,
    rows,
    hasPageError: query.isFetchNextPageError,
    loadNextPage: () => {
      if (query.hasNextPage) {
        void query.fetchNextPage({ cancelRefetch: false });
      }
    },
    reload: () => {
      void query.refetch();
    },
  };
}
