import { Play } from 'lucide-react';

import { formatDuration } from '../../src/domain/formats';
import type { Step } from '../../src/domain/types';
import { StoryLink } from '../components/StoryLink';
import { buildMediaUrl } from '../data/pageData';
import { t } from '../strings';

const MAX_TILE_COUNT = 3;

export function MediaGrid({ step, title }: { step: Step; title: string }) {
  const tiles = step.media.slice(0, MAX_TILE_COUNT);
  const hiddenCount = step.media.length - tiles.length;
  return (
    <div className={`media-grid media-grid--${tiles.length}`}>
      {tiles.map((media, index) => {
        const thumbnailUrl = buildMediaUrl(media.id, 'thumbnail');
        const previewUrl = buildMediaUrl(media.id, 'preview');
        return (
          <StoryLink
            key={media.id}
            route={{ stepId: step.id, mediaId: media.id }}
            style={{ backgroundColor: media.dominantColor ?? undefined }}
            aria-label={t('reader:timeline.openMedia', {
              label: t(`story:${media.kind}`, { title }),
              position: t('story:position', {
                current: index + 1,
                total: step.media.length,
              }),
            })}
          >
            <picture>
              {index === 0 && (
                <source
                  media="(min-width: 900px)"
                  srcSet={`${thumbnailUrl}, ${previewUrl} 2x`}
                />
              )}
              <img src={thumbnailUrl} alt="" loading="lazy" decoding="async" />
            </picture>
            {media.kind === 'video' && (
              <span className="badge badge--on-photo">
                <Play size={12} />
                {formatDuration(media.durationSec ?? 0)}
              </span>
            )}
            {hiddenCount > 0 && index === MAX_TILE_COUNT - 1 && (
              <span className="media-grid__more">
                {t('reader:timeline.moreMedia', { count: hiddenCount })}
              </span>
            )}
          </StoryLink>
        );
      })}
    </div>
  );
}
