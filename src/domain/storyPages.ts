import type { Day } from './days';
import { isDisplayable } from './tripSummary';
import type { Media, Step } from './types';

/** The largest share of a photo that may be cropped to fill the screen. */
const MAX_CROPPED_FRACTION = 0.42;

export interface StoryPage {
  /** The medium's id, or the step's id on a text-only page. */
  id: string;
  step: Step;
  media: Media | null;
}

function buildStepPages(step: Step): StoryPage[] {
  const pages = step.media
    .filter(isDisplayable)
    .map(media => ({ id: media.id, step, media }));
  return pages.length > 0 ? pages : [{ id: step.id, step, media: null }];
}

/** Lists all media of `day`, step after step; at least one page per step. */
export function buildStoryPages(day: Day): StoryPage[] {
  return day.steps.flatMap(buildStepPages);
}

/** A medium near the screen's shape fills it; any other is shown whole. */
export function chooseResizeMode(
  media: Pick<Media, 'width' | 'height'>,
  screen: { width: number; height: number },
): 'cover' | 'contain' {
  if (!media.width || !media.height) {
    return 'contain';
  }
  const ratio = media.width / media.height / (screen.width / screen.height);
  const croppedFraction = 1 - Math.min(ratio, 1 / ratio);
  return croppedFraction <= MAX_CROPPED_FRACTION ? 'cover' : 'contain';
}

export interface Excerpt {
  text: string;
  isTruncated: boolean;
}

/** Collapses `text` to one paragraph and cuts it, at a space where one is near. */
export function createExcerpt(text: string, maxCodePoints: number): Excerpt {
  const codePoints = [...text.trim().replace(/\s+/g, ' ')];
  if (codePoints.length <= maxCodePoints) {
    return { text: codePoints.join(''), isTruncated: false };
  }
  const spaceIndex = codePoints.lastIndexOf(' ', maxCodePoints);
  const endIndex = spaceIndex > maxCodePoints / 2 ? spaceIndex : maxCodePoints;
  return {
    text: codePoints
      .slice(0, endIndex)
      .join('')
      .replace(/[.,;:]$/, ''),
    isTruncated: true,
  };
}
