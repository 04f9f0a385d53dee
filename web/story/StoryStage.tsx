import type { StoryPage } from '../../src/domain/storyPages';
import { Landscape } from '../components/Landscape';
import { t } from '../strings';
import { type Playback, StoryMedia } from './StoryMedia';
import type { Direction, StoryPosition } from './storyNavigation';
import { useSwipe } from './useSwipe';

/** Where a neighbour waits, in percent of the stage. */
const SLOT_OFFSETS: Record<Direction | 'current', { x: number; y: number }> = {
  current: { x: 0, y: 0 },
  previous: { x: -100, y: 0 },
  next: { x: 100, y: 0 },
  previousDay: { x: 0, y: -100 },
  nextDay: { x: 0, y: 100 },
};
const EDGE_RESISTANCE = 0.25;

interface StoryStageProps {
  position: StoryPosition;
  title: string;
  playback: Playback;
  onMove(direction: Direction): void;
  onCenterTap(): void;
}

/** Mounts the current page and its neighbours. A page slides when its slot changes. */
export function StoryStage({
  position: { page: currentPage, neighbors },
  title,
  playback,
  onMove,
  onCenterTap,
}: StoryStageProps) {
  const { drag, pointerHandlers } = useSwipe(onMove, onCenterTap);
  const dragScale = drag && !neighbors[drag.direction] ? EDGE_RESISTANCE : 1;
  const dragX = (drag?.x ?? 0) * dragScale;
  const dragY = (drag?.y ?? 0) * dragScale;

  // One page can be both `next` and `nextDay`; the dragged direction then wins.
  const slots = new Map<StoryPage, keyof typeof SLOT_OFFSETS>();
  const directions: Direction[] = ['previous', 'next'];
  for (const direction of drag ? [...directions, drag.direction] : directions) {
    const page = neighbors[direction];
    if (page) {
      slots.set(page, direction);
    }
  }
  slots.set(currentPage, 'current');
  // A constant order keeps React from moving elements, which would cancel their transitions.
  const slides = [...slots].sort(([first], [second]) =>
    first.id < second.id ? -1 : 1,
  );

  return (
    <div
      className="story-stage"
      data-dragging={drag !== null}
      {...pointerHandlers}
    >
      {slides.map(([{ id, media }, slot]) => {
        const { x, y } = SLOT_OFFSETS[slot];
        const isCurrent = slot === 'current';
        return (
          <div
            key={id}
            className="story-stage__slide"
            aria-hidden={!isCurrent}
            style={{
              transform: `translate(calc(${x}% + ${dragX}px), calc(${y}% + ${dragY}px))`,
            }}
          >
            {media ? (
              <StoryMedia
                media={media}
                label={t(`story:${media.kind}`, { title })}
                playback={isCurrent ? playback : undefined}
              />
            ) : (
              <Landscape />
            )}
          </div>
        );
      })}
    </div>
  );
}
