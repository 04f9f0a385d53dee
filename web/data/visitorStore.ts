import { v4 as createUuid } from 'uuid';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { pageData, tripId } from './pageData';

const STORAGE_KEY = `roampost:${pageData.basePath}:${tripId}`;
const STORAGE_FORMAT_VERSION = 1;

export interface Follower {
  id: string;
  token: string;
  name: string;
  /** The link under which `token` is valid. */
  shareToken: string;
}

interface VisitorState {
  deviceId: string;
  follower: Follower | null;
  /** `createdAt` of the newest step that this browser has loaded; null before its first visit. */
  newestStepMs: number | null;
}

/** What this browser remembers about the trip. */
export const useVisitorStore = create<VisitorState>()(
  persist(
    (): VisitorState => ({
      deviceId: createUuid(),
      follower: null,
      newestStepMs: null,
    }),
    { name: STORAGE_KEY, version: STORAGE_FORMAT_VERSION },
  ),
);

// Stores a new deviceId before a view can be recorded with it.
useVisitorStore.setState({});

// Without this, a write in this tab would undo a follow in another.
window.addEventListener('storage', event => {
  if (event.key === STORAGE_KEY) {
    void useVisitorStore.persist.rehydrate();
  }
});

/** Returns null for the follower of an earlier link, until `resumeFollowing` has run. */
export function selectFollower({ follower }: VisitorState): Follower | null {
  return follower?.shareToken === pageData.shareToken ? follower : null;
}

export function getFollower(): Follower | null {
  return selectFollower(useVisitorStore.getState());
}
