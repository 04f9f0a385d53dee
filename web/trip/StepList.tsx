import { memo, useEffect, useMemo, useRef } from 'react';

import { getDeviceDate } from '../../src/domain/days';
import { groupBy } from '../../src/domain/groupBy';
import type { TimelineEntry } from '../../src/domain/timeline';
import { getStepAuthorName, getTripPhase } from '../../src/domain/tripSummary';
import type { Trip } from '../../src/domain/types';
import { useRouteStore } from '../data/routeStore';
import { useTripStore } from '../data/tripStore';
import { t } from '../strings';
import { JumpBar } from './JumpBar';
import { StepCard } from './StepCard';
import { useNewSteps } from './useNewSteps';
import { useStepVirtualizer } from './useStepVirtualizer';

interface StepListProps {
  trip: Trip;
  entries: TimelineEntry[];
  onCurrentStepChange(stepId: string | null): void;
}

function ListEnd({ trip }: { trip: Trip }) {
  const isComplete = useTripStore(state => state.isComplete);
  const hasFailed = useTripStore(state => state.syncError !== null);
  if (!isComplete) {
    return hasFailed ? null : (
      <p className="list-end" role="status">
        <span className="spinner" />
        {t('reader:timeline.loading')}
      </p>
    );
  }
  return (
    <p className="list-end">
      {getTripPhase(trip, getDeviceDate()) === 'finished'
        ? t('reader:timeline.endFinished')
        : t('reader:timeline.endRunning')}
    </p>
  );
}

export const StepList = memo(function StepListContent({
  trip,
  entries,
  onCurrentStepChange,
}: StepListProps) {
  const comments = useTripStore(state => state.content.comments);
  const isComplete = useTripStore(state => state.isComplete);
  const storyStepId = useRouteStore(state => state.story?.stepId);
  const { listRef, virtualizer, listTop, currentIndex } =
    useStepVirtualizer(entries);
  const { startIndex = 0, endIndex = 0 } = virtualizer.range ?? {};
  const { newIndexes, unseenIndexes } = useNewSteps(
    entries,
    startIndex,
    endIndex,
  );
  const lastStoryStepId = useRef<string>(undefined);

  const commentsByStepId = useMemo(
    () => groupBy(comments.values(), comment => comment.stepId),
    [comments],
  );
  const currentStepId =
    currentIndex === null ? null : (entries[currentIndex]?.step.id ?? null);

  useEffect(() => {
    onCurrentStepChange(currentStepId);
  }, [currentStepId, onCurrentStepChange]);

  // Closing the story returns to the card of the step that it showed last.
  useEffect(() => {
    lastStoryStepId.current = storyStepId ?? lastStoryStepId.current;
    if (!storyStepId && lastStoryStepId.current && isComplete) {
      const index = entries.findIndex(
        ({ step }) => step.id === lastStoryStepId.current,
      );
      lastStoryStepId.current = undefined;
      if (index !== -1 && index !== (currentIndex ?? 0)) {
        virtualizer.scrollToIndex(index, { align: 'start' });
      }
    }
  }, [storyStepId, isComplete, entries, currentIndex, virtualizer]);

  return (
    <>
      <ol
        ref={listRef}
        className="step-list"
        aria-label={t('trips:view.steps')}
        style={{ height: virtualizer.getTotalSize() }}
      >
        {virtualizer.getVirtualItems().map(({ key, index, start }) => {
          const entry = entries[index]!;
          return (
            <li
              key={key}
              ref={virtualizer.measureElement}
              data-index={index}
              aria-posinset={index + 1}
              aria-setsize={entries.length}
              style={{ transform: `translateY(${start - listTop}px)` }}
            >
              <StepCard
                entry={entry}
                authorName={getStepAuthorName(trip, entry.step)}
                commentCount={commentsByStepId.get(entry.step.id)?.length ?? 0}
                isNew={newIndexes.includes(index)}
              />
            </li>
          );
        })}
      </ol>
      <ListEnd trip={trip} />
      <JumpBar
        startIndex={startIndex}
        endIndex={endIndex}
        lastIndex={isComplete ? entries.length - 1 : null}
        unseenIndexes={unseenIndexes}
        onJumpToTop={() => virtualizer.scrollToOffset(0)}
        onJumpToIndex={index =>
          virtualizer.scrollToIndex(index, { align: 'start' })
        }
      />
    </>
  );
});
