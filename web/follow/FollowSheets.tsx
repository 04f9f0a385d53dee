import './FollowSheets.css';

import type { Follower } from '../data/visitorStore';
import { NameSheet } from './NameSheet';
import { UpdatesSheet } from './UpdatesSheet';

interface FollowSheetsProps {
  follower: Follower | null;
  onClose(): void;
}

/** Giving a name leads straight to the updates, where email is offered. */
export function FollowSheets({ follower, onClose }: FollowSheetsProps) {
  return follower ? (
    <UpdatesSheet follower={follower} onClose={onClose} />
  ) : (
    <NameSheet onClose={onClose} />
  );
}
