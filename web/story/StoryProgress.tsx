import { t } from '../strings';

const MAX_SEGMENT_COUNT = 30;

interface StoryProgressProps {
  current: number;
  total: number;
}

export function StoryProgress({ current, total }: StoryProgressProps) {
  const segmentCount = Math.min(total, MAX_SEGMENT_COUNT);
  const filledCount = Math.ceil((current / total) * segmentCount);
  return (
    <div
      className="story-progress"
      role="img"
      aria-label={t('story:position', { current, total })}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <span key={index} data-filled={index < filledCount} />
      ))}
    </div>
  );
}
