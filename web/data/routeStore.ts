import { create } from 'zustand';

import { shareUrl } from './pageData';

export interface StoryRoute {
  stepId: string;
  /** Not part of the URL. The step's first medium by default. */
  mediaId?: string;
  hasComments?: boolean;
}

/** Marks a history entry that was pushed here, so that the entry below it is also this page's. */
const PUSHED_STATE = { isPushed: true };
const COMMENTS_QUERY = 'comments';

function parseLocation(): StoryRoute | null {
  const { pathname, search } = window.location;
  const stepId = /\/steps\/([\da-f-]+)$/.exec(pathname)?.[1];
  const hasComments = new URLSearchParams(search).has(COMMENTS_QUERY);
  return stepId ? { stepId, hasComments } : null;
}

export function buildRouteUrl(story: StoryRoute | null): string {
  if (!story) {
    return shareUrl;
  }
  const query = story.hasComments ? `?${COMMENTS_QUERY}` : '';
  return `${shareUrl}/steps/${story.stepId}${query}`;
}

/** `story` is null on the timeline. */
export const useRouteStore = create(() => ({ story: parseLocation() }));

let isGoingBack = false;

// The timeline scrolls to the step at which the story was closed.
window.history.scrollRestoration = 'manual';
window.addEventListener('popstate', () => {
  isGoingBack = false;
  const next = parseLocation();
  useRouteStore.setState(({ story }) => ({
    story: next && story?.stepId === next.stepId ? { ...story, ...next } : next,
  }));
});

export function pushRoute(story: StoryRoute): void {
  window.history.pushState(PUSHED_STATE, '', buildRouteUrl(story));
  useRouteStore.setState({ story });
}

export function replaceRoute(story: StoryRoute | null): void {
  const url = buildRouteUrl(story);
  // Safari throws after 100 history changes in 10 seconds.
  if (url !== window.location.href) {
    window.history.replaceState(window.history.state, '', url);
  }
  useRouteStore.setState({ story });
}

/** Goes back, or to `parent` when the visitor arrived here from another site. */
export function leaveRoute(parent: StoryRoute | null): void {
  if (!window.history.state?.isPushed) {
    replaceRoute(parent);
  } else if (!isGoingBack) {
    isGoingBack = true;
    window.history.back();
  }
}
