import { lazy } from 'react';

// The first screen needs none of these, so they stay out of the entry chunk.

const importStory = () => import('./story/Story');
const importFollowSheets = () => import('./follow/FollowSheets');

export const RouteMap = lazy(async () => ({
  default: (await import('./map/RouteMap')).RouteMap,
}));
export const Story = lazy(async () => ({
  default: (await importStory()).Story,
}));
export const FollowSheets = lazy(async () => ({
  default: (await importFollowSheets()).FollowSheets,
}));

/** Lets the dialogs open at once, also after the connection has dropped. */
export async function preloadDialogs(): Promise<void> {
  await Promise.all([importStory(), importFollowSheets()]);
}
