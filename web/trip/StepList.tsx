import { ArrowDown, ArrowUp } from 'lucide-react';
import { memo, useEffect, useMemo, useRef, useState } from 'react';

import { getDeviceDate } from '../../src/domain/days';
import { groupBy } from '../../src/domain/groupBy';
import type { TimelineEntry } from '../../src/domain/timeline';
import { getStepAuthorName, getTripPhase } from '../../src/domain/tripSummary';
import type { Step, Trip } from '../../src/domain/types';
import { Button } from '../components/Button';
import { useRouteStore } from '../data/routeStore';
import { useTripStore } from '../data/tripStore';
import { t } from '../strings';
import { StepCard } from './StepCard';
import { useStepVirtualizer } from './useStepVirtualizer';

/** A jump button appears when its target is at least this many cards away. */
const MIN_JUMP_DISTANCE = 3;

interface StepListProps {
  trip: Trip;
  entries: TimelineEntry[];
  onCurrentStepChange(stepId: string | null): void;
}

function isNewStep(step: Step, newSinceMs: number | null): boolean {
  return newSinceMs !== null && Date.parse(step.createdAt) > newSinceMs;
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
  const newSinceMs = useTripStore(state => state.newSinceMs);
  const isComplete = useTripStore(state => state.isComplete);
  const storyStepId = useRouteStore(state => state.story?.stepId);
  const { listRef, virtualizer, listTop, currentIndex } =
    useStepVirtualizer(entries);
  const [visitedStepIds, setVisitedStepIds] = useState(new Set<string>());
  const lastStoryStepId = useRef<string>(undefined);

  const commentsByStepId = useMemo(
    () => groupBy(comments.values(), comment => comment.stepId),
    [comments],
  );
  const newEntries = useMemo(
    () => entries.filter(({ step }) => isNewStep(step, newSinceMs)),
    [entries, newSinceMs],
  );
  const unvisitedEntries = newEntries.filter(
    ({ step }) => !visitedStepIds.has(step.id),
  );
  const currentStepId =
    currentIndex === null ? null : (entries[currentIndex]?.step.id ?? null);
  const { startIndex = 0, endIndex = 0 } = virtualizer.range ?? {};

  useEffect(() => {
    onCurrentStepChange(currentStepId);
  }, [currentStepId, onCurrentStepChange]);

  useEffect(() => {
    const visibleIds = entries
      .slice(startIndex, endIndex + 1)
      .filter(entry => unvisitedEntries.includes(entry))
      .map(({ step }) => step.id);
    if (visibleIds.length > 0) {
      setVisitedStepIds(ids => new Set([...ids, ...visibleIds]));
    }
  }, [entries, startIndex, endIndex, unvisitedEntries]);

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

  const lastIndex = entries.length - 1;
  const canJumpToLast = isComplete && lastIndex - endIndex >= MIN_JUMP_DISTANCE;
  const unvisitedIndex = unvisitedEntries[0]
    ? entries.indexOf(unvisitedEntries[0])
    : null;
  const jumpToIndex = (index: number) =>
    virtualizer.scrollToIndex(index, { align: 'start' });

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
                isNew={isNewStep(entry.step, newSinceMs)}
              />
            </li>
          );
        })}
      </ol>
      <ListEnd trip={trip} />
      <div className="jump-bar">
        <div role="status">
          {unvisitedIndex !== null && (
            <Button
              icon={unvisitedIndex < startIndex ? ArrowUp : ArrowDown}
              onClick={() => jumpToIndex(unvisitedIndex)}
            >
              {t('reader:timeline.newCount', {
                count: unvisitedEntries.length,
              })}
            </Button>
          )}
        </div>
        {unvisitedIndex === null && startIndex >= MIN_JUMP_DISTANCE && (
          <Button
            icon={ArrowUp}
            variant="secondary"
            onClick={() => virtualizer.scrollToOffset(0)}
          >
            {t('reader:timeline.first')}
          </Button>
        )}
        {unvisitedIndex === null && canJumpToLast && (
          <Button
            icon={ArrowDown}
            variant="secondary"
            onClick={() => jumpToIndex(lastIndex)}
          >
            {t('reader:timeline.latest')}
          </Button>
        )}
      </div>
    </>
  );
});
