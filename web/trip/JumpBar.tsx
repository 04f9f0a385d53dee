import { ArrowDown, ArrowUp } from 'lucide-react';

import { Button } from '../components/Button';
import { t } from '../strings';

/** A jump button appears when its target is at least this many cards away. */
const MIN_JUMP_DISTANCE = 3;

interface JumpBarProps {
  /** The indexes of the first and the last card in the viewport. */
  startIndex: number;
  endIndex: number;
  /** Null while the trip is still loading. */
  lastIndex: number | null;
  unseenIndexes: number[];
  onJumpToTop(): void;
  onJumpToIndex(index: number): void;
}

export function JumpBar({
  startIndex,
  endIndex,
  lastIndex,
  unseenIndexes,
  onJumpToTop,
  onJumpToIndex,
}: JumpBarProps) {
  const [firstUnseenIndex] = unseenIndexes;
  const hasUnseen = firstUnseenIndex !== undefined;
  const isFarFromTop = startIndex >= MIN_JUMP_DISTANCE;
  const isFarFromLast =
    lastIndex !== null && lastIndex - endIndex >= MIN_JUMP_DISTANCE;
  return (
    <div className="jump-bar">
      <div role="status">
        {hasUnseen && (
          <Button
            icon={firstUnseenIndex < startIndex ? ArrowUp : ArrowDown}
            onClick={() => onJumpToIndex(firstUnseenIndex)}
          >
            {t('reader:timeline.newCount', { count: unseenIndexes.length })}
          </Button>
        )}
      </div>
      {!hasUnseen && isFarFromTop && (
        <Button icon={ArrowUp} variant="secondary" onClick={onJumpToTop}>
          {t('reader:timeline.first')}
        </Button>
      )}
      {!hasUnseen && isFarFromLast && (
        <Button
          icon={ArrowDown}
          variant="secondary"
          onClick={() => onJumpToIndex(lastIndex)}
        >
          {t('reader:timeline.latest')}
        </Button>
      )}
    </div>
  );
}
