import { ChevronDown, ChevronUp, MessageCircle } from 'lucide-react';
import { useState } from 'react';

import { createExcerpt } from '../../src/domain/storyPages';
import { formatDayLabel } from '../../src/i18n/journalLabels';
import { IconButton } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { StoryLink } from '../components/StoryLink';
import { t } from '../strings';
import type { Direction, StoryPosition } from './storyNavigation';

const EXCERPT_LENGTH = { withMedia: 130, textOnly: 280 };

interface StoryCaptionProps {
  position: StoryPosition;
  title: string;
  authorName: string | null;
  commentCount: number;
  onMove(direction: Direction): void;
}

export function StoryCaption({
  position: { page, day, previousDay, nextDay },
  title,
  authorName,
  commentCount,
  onMove,
}: StoryCaptionProps) {
  const [isTextOpen, setIsTextOpen] = useState(false);
  const { step, media } = page;
  const excerpt = createExcerpt(
    step.text,
    media ? EXCERPT_LENGTH.withMedia : EXCERPT_LENGTH.textOnly,
  );
  const dayButtons = [
    { direction: 'previousDay', target: previousDay, icon: ChevronUp },
    { direction: 'nextDay', target: nextDay, icon: ChevronDown },
  ] as const;

  return (
    <div className="story-caption" data-text-only={!media}>
      {authorName && <small>{t('story:byAuthor', { name: authorName })}</small>}
      <h2 dir="auto" aria-live="polite">
        {title}
      </h2>
      {excerpt.text && (
        <p dir="auto">
          {excerpt.isTruncated
            ? t('story:excerpt', { text: excerpt.text })
            : excerpt.text}
          {excerpt.isTruncated && (
            <button
              type="button"
              className="inline-button"
              aria-haspopup="dialog"
              onClick={() => setIsTextOpen(true)}
            >
              {t('story:more')}
            </button>
          )}
        </p>
      )}
      <div className="story-caption__actions">
        <StoryLink
          className="story-caption__comments"
          route={{ stepId: step.id, mediaId: page.id, hasComments: true }}
        >
          <MessageCircle size={20} />
          <span>{t('story:commentCount', { count: commentCount })}</span>
        </StoryLink>
        {dayButtons.map(({ direction, target, icon }) => (
          <IconButton
            key={direction}
            icon={icon}
            variant="on-photo"
            label={t(`story:${direction}`, {
              day: formatDayLabel(target ?? day),
            })}
            aria-disabled={!target}
            onClick={() => onMove(direction)}
          />
        ))}
      </div>
      {isTextOpen && (
        <Sheet
          title={title}
          subtitle={formatDayLabel(day)}
          variant="panel"
          onClose={() => setIsTextOpen(false)}
        >
          <p className="prose" dir="auto">
            {step.text}
          </p>
        </Sheet>
      )}
    </div>
  );
}
