import './StepCard.css';

import { MessageCircle } from 'lucide-react';
import { memo } from 'react';

import { formatDate } from '../../src/domain/formats';
import type { TimelineEntry } from '../../src/domain/timeline';
import {
  formatDayLabel,
  formatStepTitle,
  joinLabels,
} from '../../src/i18n/journalLabels';
import { StoryLink } from '../components/StoryLink';
import { t } from '../strings';
import { ExpandableText } from './ExpandableText';
import { MediaGrid } from './MediaGrid';

const EXCERPT_LENGTH = 260;

interface StepCardProps {
  entry: TimelineEntry;
  authorName: string | null;
  commentCount: number;
  isNew: boolean;
}

export const StepCard = memo(function StepCardContent({
  entry: { step, day },
  authorName,
  commentCount,
  isNew,
}: StepCardProps) {
  const title = formatStepTitle(step, day);
  return (
    <article className="card step-card" aria-label={title}>
      <div className="step-card__body">
        <p className="step-card__meta">
          {day.dayNumber !== null && title !== formatDayLabel(day) && (
            <span className="badge">{formatDayLabel(day)}</span>
          )}
          <span className="step-card__date">
            {joinLabels(formatDate(day.date, 'longWeekday'), authorName)}
          </span>
          {isNew && (
            <span className="badge badge--success">
              {t('reader:timeline.new')}
            </span>
          )}
        </p>
        <h2 dir="auto">
          <StoryLink route={{ stepId: step.id }}>{title}</StoryLink>
        </h2>
        {step.text && (
          <ExpandableText
            className="step-card__text"
            text={step.text}
            maxLength={EXCERPT_LENGTH}
          />
        )}
      </div>
      {step.media.length > 0 && <MediaGrid step={step} title={title} />}
      <StoryLink
        className="step-card__comments"
        route={{ stepId: step.id, hasComments: true }}
      >
        <MessageCircle size={20} />
        {commentCount > 0
          ? t('story:commentCount', { count: commentCount })
          : t('reader:timeline.noComments')}{' '}
        <b>{t('comments:placeholder')}</b>
      </StoryLink>
    </article>
  );
});
